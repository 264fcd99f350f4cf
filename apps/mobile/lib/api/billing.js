import { LIMITS } from '@ramplight/domain';
import { chunk } from 'es-toolkit';
import { defineOperation } from './operations';

const RECENT_DELIVERY_COUNT = 20;

/** The delivery of one booking, or null. Staff only. */
export function getDeliveryQuery(bookingId) {
  return { collectionPath: 'billingDeliveries', id: bookingId };
}

/** The deliveries that have no attempt left, or whose flight was corrected afterwards. */
export function getUnsettledDeliveriesQuery() {
  return {
    collectionPath: 'billingDeliveries',
    anyOf: [[['state', '==', 'stopped']], [['hasDifference', '==', true]]],
  };
}

/** The deliveries that changed most recently. */
export function getRecentDeliveriesQuery() {
  return { collectionPath: 'billingDeliveries', order: ['updatedAt', 'desc'], maxCount: RECENT_DELIVERY_COUNT };
}

/** The flights that were checked in while the link was off, latest first. */
export function getUnsentFlightsQuery(maxCount) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['billingSyncState', '==', 'none'],
      ['status', '==', 'completed'],
    ],
    order: ['startAt', 'desc'],
    maxCount,
  };
}

const sendUnsentFlightBatch = defineOperation('sendUnsentFlights', { isBulk: true });

/** Queues any number of unsent flights in batches. Returns { queuedCount }. */
export async function sendUnsentFlights(client, { bookingIds }) {
  let queuedCount = 0;
  for (const [batchIndex, batch] of chunk(bookingIds, LIMITS.unsentFlightsPerRequest).entries()) {
    queuedCount += (await sendUnsentFlightBatch(client, { bookingIds: batch }, batchIndex)).queuedCount;
  }
  return { queuedCount };
}

/** Records that a stopped delivery was entered in the billing system by hand. */
export const settleDelivery = defineOperation('settleDelivery');

/** Returns { isEnabled, url, hasToken, guestAccountNo }. */
export const getBillingLink = defineOperation('getBillingLink');

/** Saves the link and returns it as getBillingLink does. */
export const saveBillingLink = defineOperation('saveBillingLink');

/** Queues a stopped delivery again. */
export const retryBilling = defineOperation('retryBilling');
