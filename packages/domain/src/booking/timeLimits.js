import { getBookedInterval } from '../aircraft/meters.js';
import { LIMITS } from '../limits.js';
import { isStaff } from '../roles.js';
import { addDaysToDate } from '../time/calendarDate.js';
import { HOUR_MS } from '../time/duration.js';
import { getNextSlotStart, getSlotStart } from '../time/slots.js';
import { getLocalDate } from '../time/timeZone.js';

/** Returns the first slot that `member` can book. For staff that is the slot in progress, so a walk-in can fly. */
export function getEarliestStart({ organization, member, now }) {
  return (isStaff(member) ? getSlotStart : getNextSlotStart)(now, organization.timezone);
}

/** The length limit counts from the booked start. Staff can exceed it, by the longest possible booking at a time. */
export function findExtensionViolation(booking, endAt, { organization, member }) {
  const addedTime = { startAt: booking.endAt, endAt };
  const code = findLengthViolation(addedTime, { ...organization, maxBookingHours: LIMITS.maxBookingHours });
  if (code || isStaff(member)) {
    return code;
  }
  return findLengthViolation({ ...getBookedInterval(booking), endAt }, organization);
}

export function getLastBookableDate({ organization, now }) {
  return addDaysToDate(getLocalDate(now, organization.timezone), organization.maxDaysAhead);
}

/** Returns the error code for an interval that is empty, off the slot boundaries or too long, or null. */
export function findLengthViolation({ startAt, endAt }, { timezone, maxBookingHours }) {
  if (endAt <= startAt) {
    return 'invalid_time_range';
  }
  if (getSlotStart(startAt, timezone) !== startAt || getSlotStart(endAt, timezone) !== endAt) {
    return 'time_not_on_slot';
  }
  return endAt - startAt > maxBookingHours * HOUR_MS ? 'booking_too_long' : null;
}

function findStartViolation({ startAt }, { organization, member, now }) {
  if (startAt < getEarliestStart({ organization, member, now })) {
    return 'start_in_past';
  }
  const startDate = getLocalDate(startAt, organization.timezone);
  return startDate > getLastBookableDate({ organization, now }) ? 'too_far_ahead' : null;
}

/** Returns the error code of the first booking limit that `interval` breaks when `member` books it, or null. */
export function findTimeViolation(interval, { organization, member, now }) {
  return findLengthViolation(interval, organization) ?? findStartViolation(interval, { organization, member, now });
}
