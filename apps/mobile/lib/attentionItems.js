import {
  checkBookingEligibility,
  findAircraftProblem,
  findCommandCheck,
  findNotCurrentCheck,
  isExpiredRequest,
  isInService,
  isOverdue,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { groupBy } from 'es-toolkit';
import { listInspectionForecasts } from './inspectionForecasts';

// An attention item is { key, kind } and the records that its card shows.

export function listNotCurrentItems(scheduled, recordLookup) {
  return scheduled
    .filter((booking) => recordLookup.profilesById.has(booking.memberId))
    .map((booking) => {
      const eligibility = checkBookingEligibility(booking, recordLookup);
      const check = findCommandCheck(eligibility) ?? findNotCurrentCheck(eligibility);
      return { key: `notCurrent:${booking.id}`, kind: 'notCurrent', booking, check };
    })
    .filter(({ check }) => check?.result === 'failed');
}

function listAircraftItems(aircraft, { upcomingByAircraft, squawks, today, recordLookup }) {
  const bookings = upcomingByAircraft[aircraft.id] ?? [];
  const openSquawkCount = squawks.filter(
    ({ id, aircraftId, state }) =>
      aircraftId === aircraft.id && state === 'open' && !aircraft.unsafeSquawkIds.includes(id),
  ).length;
  const inspections =
    aircraft.status === 'retired'
      ? []
      : listInspectionForecasts(aircraft, { bookings, today, timeZone: recordLookup.timeZone });
  return [
    !isInService(aircraft, today) &&
      bookings.length > 0 && {
        key: `grounded:${aircraft.id}`,
        kind: 'grounded',
        aircraft,
        bookingCount: bookings.length,
      },
    ...(aircraft.status === 'retired' ? [] : aircraft.meterDecreases).map((decrease, index) => ({
      key: `meterDecrease:${aircraft.id}:${index}`,
      kind: 'meterDecrease',
      aircraft,
      decrease,
    })),
    ...aircraft.hobbsGaps.map((gap) => ({ key: `hobbsGap:${gap.id}`, kind: 'hobbsGap', aircraft, gap })),
    ...inspections
      .filter(({ status, forecastDate }) => status !== 'current' || forecastDate)
      .map((inspection) => ({ key: inspection.id, kind: 'inspection', aircraft, inspection })),
    aircraft.status !== 'retired' &&
      openSquawkCount > 0 && { key: `squawks:${aircraft.id}`, kind: 'squawks', aircraft, openSquawkCount },
  ];
}

function listUnsafeItems({ squawks, recordLookup }) {
  return squawks
    .map((squawk) => ({
      key: `unsafe:${squawk.id}`,
      kind: 'unsafe',
      squawk,
      aircraft: recordLookup.aircraftById.get(squawk.aircraftId),
    }))
    .filter(({ squawk, aircraft }) => aircraft?.unsafeSquawkIds.includes(squawk.id));
}

function listBlockedItems({ blockedBookings, recordLookup, now }) {
  return blockedBookings
    .map(({ block, bookings }) => ({
      key: `blocked:${block.id}`,
      kind: 'blocked',
      block,
      aircraft: recordLookup.aircraftById.get(block.aircraftId),
      bookingIds: bookings
        .filter(({ status, endAt }) => SCHEDULED_STATUSES.includes(status) && endAt > now)
        .map(({ id }) => id),
    }))
    .filter(({ bookingIds }) => bookingIds.length > 0);
}

/** A queued delivery cannot be settled yet. */
function listBillingItems(deliveries) {
  return deliveries
    .filter(({ state }) => state !== 'queued')
    .map((delivery) => ({
      key: `billing:${delivery.id}`,
      kind: delivery.state === 'stopped' ? 'billing' : 'billingDifference',
      delivery,
    }));
}

/** Returns the first booking that an overdue flight is keeping from its aircraft. */
function findWaitingBooking(flight, { scheduled, recordLookup, now }) {
  const context = { organization: recordLookup.organization, now };
  const aircraft = recordLookup.aircraftById.get(flight.aircraftId);
  return scheduled.find(
    (booking) =>
      booking.aircraftId === flight.aircraftId && findAircraftProblem(booking, aircraft, context) === 'not_back',
  );
}

/** Groups the free/busy entries that have not ended by aircraft id. */
export function groupUpcomingByAircraft(freeBusyDays, now) {
  const entriesByBookingId = Object.assign({}, ...freeBusyDays.map((freeBusyDay) => freeBusyDay?.bookings));
  return groupBy(
    Object.values(entriesByBookingId).filter(({ endAt, isCompleted }) => endAt > now && !isCompleted),
    ({ aircraftId }) => aircraftId,
  );
}

/** Returns what staff need to act on, most urgent kind first. */
export function listAttentionItems(sources) {
  const { checkedOut, leftOpen, notCurrentItems, deliveries, fleet, unverifiedCount, now } = sources;
  const requested = sources.requested.filter((booking) => !isExpiredRequest(booking, now));
  return [
    ...checkedOut
      .filter((booking) => isOverdue(booking, now))
      .map((booking) => ({
        key: `overdue:${booking.id}`,
        kind: 'overdue',
        booking,
        waitingBooking: findWaitingBooking(booking, sources),
      })),
    ...listUnsafeItems(sources),
    ...notCurrentItems.filter(({ booking }) => booking.endAt > now),
    ...listBlockedItems(sources),
    leftOpen.length > 0 && { key: 'leftOpen', kind: 'leftOpen', bookings: leftOpen },
    ...listBillingItems(deliveries),
    requested.length > 0 && { key: 'requests', kind: 'requests', requested },
    unverifiedCount > 0 && { key: 'unverified', kind: 'unverified', unverifiedCount },
    ...fleet.flatMap((aircraft) => listAircraftItems(aircraft, sources)),
  ].filter(Boolean);
}
