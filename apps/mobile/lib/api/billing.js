import { defineOperation } from './operations';

const RECENT_DELIVERY_COUNT = 20;

/** The delivery of one booking, or null. Staff only. */
export function getDeliveryQuery(bookingId) {
  return { collectionPath: 'billingDeliveries', id: bookingId };
}

/** The deliveries that have no attempt left. */
export function getStoppedDeliveriesQuery() {
  return { collectionPath: 'billingDeliveries', filters: [['state', '==', 'stopped']] };
}

/** The deliveries that changed most recently. */
export function getRecentDeliveriesQuery() {
  return { collectionPath: 'billingDeliveries', order: ['updatedAt', 'desc'], maxCount: RECENT_DELIVERY_COUNT };
}

/** Returns { isEnabled, url, hasToken }. */
export const getBillingLink = defineOperation('getBillingLink');

/** Saves the link and returns it as getBillingLink does. */
export const saveBillingLink = defineOperation('saveBillingLink');

/** Queues a stopped delivery again. */
export const retryBilling = defineOperation('retryBilling');
