import { hash } from 'node:crypto';
import {
  addFullBriefing,
  findActionViolation,
  findAircraftProblem,
  findBookingViolation,
  getEarliestStart,
  getParticipantInterval,
  hasOverlap,
  isBlockedBy,
  isHoldingSlots,
  listFreeIntervals,
} from '@ramplight/domain';
import { compact, isEqual } from 'es-toolkit';
import { readBookingFacts } from '../bookings/bookingChecks.js';
import {
  findRecords,
  getCollection,
  loadOrganizationContext,
  queryRecords,
  readRecord,
  runTransaction,
  updateRecord,
} from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildStandbyText } from '../text/notificationText.js';

// A release is { id, at, isRelevant(standbyRequest) }: one change that may have freed the time that a member waits for.

/** Returns the pilot's one scheduled booking that conflicts with their standby time and that they may move, or null. */
async function readSwappableBooking(context, violation) {
  const booking = violation?.code === 'pilot_busy' ? await readRecord(context, 'bookings', violation.bookingId) : null;
  return booking?.memberId === context.member.id && !findActionViolation('reschedule', booking, context)
    ? booking
    : null;
}

/** Returns { aircraft, isSwap } when the member can book `draft`, or move a booking of theirs to it, and otherwise null. */
async function readOffer(context, draft) {
  const facts = await readBookingFacts(context, [draft]);
  const violation = findBookingViolation(draft, facts, context);
  const storedBooking = await readSwappableBooking(context, violation);
  const isSwap = Boolean(storedBooking);
  const remainingViolation = isSwap
    ? findBookingViolation({ ...draft, id: storedBooking.id }, { ...facts, storedBooking }, context)
    : violation;
  return remainingViolation ? null : { aircraft: facts.aircraft, isSwap };
}

async function notifyIfBookable(transactionContext, standbyId, release) {
  const notificationId = hash('sha256', `${standbyId}:${release.id}`);
  const [standby, earlierNotification] = await findRecords(transactionContext, [
    ['standbyRequests', standbyId],
    ['notifications', notificationId],
  ]);
  // An offer that was made after the release has already taken it into account.
  if (!standby || earlierNotification || standby.offeredAt > release.at) {
    return;
  }
  const { memberId, aircraftId, instructorId, endAt } = standby;
  const memberContext = { ...transactionContext, member: await readRecord(transactionContext, 'members', memberId) };
  // A no-show or an early check-in frees an interval that has begun. Its remainder is still worth offering.
  const placement = {
    aircraftId,
    instructorId,
    startAt: Math.max(standby.startAt, getEarliestStart(memberContext)),
    endAt,
  };
  const offer = await readOffer(memberContext, { ...placement, memberId });
  if (offer) {
    updateRecord(transactionContext, 'standbyRequests', { id: standbyId, offeredAt: transactionContext.now });
    writeNotification(transactionContext, {
      id: notificationId,
      memberId,
      category: 'standby',
      ...buildStandbyText(offer.aircraft, placement, {
        timeZone: transactionContext.organization.timezone,
        isSwap: offer.isSwap,
      }),
      target: { type: 'confirm', ...placement },
    });
  }
}

async function notifyAfterRelease(services, orgId, release) {
  const context = await loadOrganizationContext(services, orgId);
  const requests = await queryRecords(
    context,
    getCollection(context, 'standbyRequests').where('endAt', '>', context.now),
  );
  for (const { id } of requests.filter((request) => release.isRelevant(request, context.organization))) {
    await runTransaction(context, (transactionContext) => notifyIfBookable(transactionContext, id, release));
  }
}

/** Returns { resourceId, startAt, endAt } for the aircraft and instructor time that a booking held and no longer holds. */
function listReleasedTimes(before, after) {
  const heldIds = isHoldingSlots(after) ? [after.aircraftId, ...after.participantIds] : [];
  const resourceIds = isHoldingSlots(before) ? compact([before.aircraftId, ...before.participantIds]) : [];
  const getHeldTime = (booking, resourceId) =>
    resourceId === booking.aircraftId ? booking : getParticipantInterval(booking);
  return resourceIds.flatMap((resourceId) =>
    listFreeIntervals(
      getHeldTime(before, resourceId),
      heldIds.includes(resourceId) ? [getHeldTime(after, resourceId)] : [],
    ).map((interval) => ({
      ...interval,
      resourceId,
    })),
  );
}

/** Notifies the members who wait for time that a booking change released. */
export async function notifyStandbyMembers(services, { orgId, before, after }) {
  const releasedTimes = after.isReleasedTimeClosed ? [] : listReleasedTimes(before, after);
  const isRelevant = (request, organization) =>
    releasedTimes.some(
      (time) =>
        (time.resourceId === request.aircraftId && hasOverlap(time, request)) ||
        (time.resourceId === request.instructorId &&
          hasOverlap(time, getParticipantInterval(addFullBriefing(request, organization)))),
    );
  if (releasedTimes.length > 0) {
    await notifyAfterRelease(services, orgId, {
      id: `${after.id}:${after.revision}`,
      at: after.updatedAt,
      isRelevant,
    });
  }
}

/** Notifies the members who wait for an aircraft that was out of service, or not back, and no longer is. */
export async function notifyStandbyAfterReturnToService(services, { orgId, eventId, eventAt, before, after }) {
  const hasReturned = before.status !== 'available' && after.status === 'available';
  const isOverdueFlightClosed =
    Boolean(before.openFlightDueAt) && before.openFlightDueAt < services.now && !after.openBookingId;
  const hasInspectionChange = !isEqual(before.inspections, after.inspections);
  if (!hasReturned && !isOverdueFlightClosed && !hasInspectionChange) {
    return;
  }
  function isRelevant(request, organization) {
    const context = { now: services.now, organization };
    return (
      request.aircraftId === after.id &&
      findAircraftProblem({ ...request, status: 'requested' }, before, context) !== null
    );
  }
  await notifyAfterRelease(services, orgId, { id: eventId, at: eventAt, isRelevant });
}

/** Notifies the members who wait for time that an edited or deleted unavailability no longer blocks. */
export async function notifyStandbyAfterUnavailabilityChange(services, { orgId, eventId, eventAt, before }) {
  if (before) {
    const isRelevant = (request, { timezone }) => isBlockedBy(request, before, timezone);
    await notifyAfterRelease(services, orgId, { id: eventId, at: eventAt, isRelevant });
  }
}
