import { clamp } from 'es-toolkit';
import { getExpiryStatus } from '../currency/expiry.js';
import { addDaysToDate, getCalendarMonthEnd } from '../time/calendarDate.js';
import { getLocalDate } from '../time/timeZone.js';
import { getInspectionTach } from './meterDecreases.js';
import { getBookedHours, subtractHours, sumHours } from './meters.js';

const DUE_SOON_HOURS = 10;
// An inspection that runs in days would otherwise be due soon for most of its interval.
const DUE_SOON_FRACTION = 0.25;

/** The most by which a 100-hour limit may be exceeded, per 14 CFR 91.409(b). */
export const MAX_CARRY_OVER_HOURS = 10;

/** The standard inspections, per 14 CFR 91.409, 91.413, 91.411, 91.207 and 91.171. */
export const INSPECTION_PRESETS = {
  annual: { label: 'Annual', basis: 'calendar', interval: 12 },
  hundred_hour: { label: '100-hour', basis: 'tach', interval: 100 },
  transponder: { label: 'Transponder', basis: 'calendar', interval: 24 },
  static: { label: 'Static system', basis: 'calendar', interval: 24 },
  elt: { label: 'ELT', basis: 'calendar', interval: 12 },
  vor: { label: 'VOR check', basis: 'days', interval: 30 },
};

export function getCalendarInspectionStatus({ intervalMonths, lastDate, today }) {
  return getExpiryStatus({ expiresAt: getCalendarMonthEnd(lastDate, intervalMonths), today });
}

function getDayInspectionStatus({ interval, lastDate }, today) {
  const expiryStatus = getExpiryStatus({ expiresAt: addDaysToDate(lastDate, interval), today });
  return expiryStatus.daysRemaining > interval * DUE_SOON_FRACTION
    ? { ...expiryStatus, status: 'current' }
    : expiryStatus;
}

/** Up to 10 hours flown past the previous due time count against the next interval, per 14 CFR 91.409(b). */
export function getHundredHourStatus({ previousDueHours, lastInspectionHours, currentHours, intervalHours = 100 }) {
  const intervalStartHours = clamp(
    previousDueHours ?? lastInspectionHours,
    lastInspectionHours - MAX_CARRY_OVER_HOURS,
    lastInspectionHours,
  );
  const dueHours = sumHours([intervalStartHours, intervalHours]);
  const remainingHours = subtractHours(dueHours, currentHours);
  if (remainingHours <= 0) {
    return { dueHours, remainingHours, status: 'expired' };
  }
  return { dueHours, remainingHours, status: remainingHours <= DUE_SOON_HOURS ? 'due_soon' : 'current' };
}

function getInspectionStatus(inspection, currentHours, today) {
  const { basis, interval, lastDate } = inspection;
  if (basis === 'tach') {
    return getHundredHourStatus({ ...inspection, intervalHours: interval, currentHours });
  }
  return basis === 'days'
    ? getDayInspectionStatus(inspection, today)
    : getCalendarInspectionStatus({ intervalMonths: interval, lastDate, today });
}

/** Returns each inspection of the aircraft merged with its status on `today`. */
export function listInspectionStatuses(aircraft, today) {
  const currentHours = getInspectionTach(aircraft);
  return aircraft.inspections.map((inspection) => ({
    ...inspection,
    ...getInspectionStatus(inspection, currentHours, today),
  }));
}

/** True when `inspection` repeats another of the aircraft: the same standard kind, or the same name. */
export function isDuplicateInspection({ inspections }, { id, kind, label }) {
  return inspections.some(
    (other) =>
      other.id !== id &&
      ((kind !== 'custom' && other.kind === kind) || other.label.toLowerCase() === label.toLowerCase()),
  );
}

/** Returns the overdue required inspection that blocks check-out, or undefined. */
export function findBlockingInspection(aircraft, today) {
  return listInspectionStatuses(aircraft, today).find(({ isRequired, status }) => isRequired && status === 'expired');
}

/** Returns the required inspection that runs out before `flightDate` or within `plannedHours` of flying, or undefined. */
export function findInspectionDueBefore(aircraft, { flightDate, plannedHours }) {
  return listInspectionStatuses(aircraft, flightDate).find(
    ({ isRequired, status, remainingHours }) => isRequired && (status === 'expired' || remainingHours < plannedHours),
  );
}

/** Returns the local date of the booking that uses up `remainingHours`, or null when the bookings do not reach it. */
export function forecastDueDate({ remainingHours, bookings, timeZone }) {
  let bookedHours = 0;
  for (const booking of [...bookings].sort((first, second) => first.startAt - second.startAt)) {
    bookedHours += getBookedHours(booking);
    if (bookedHours >= remainingHours) {
      return getLocalDate(booking.startAt, timeZone);
    }
  }
  return null;
}
