import { getExpiryStatus } from '../currency/expiry.js';
import { getCalendarMonthEnd } from '../time/calendarDate.js';
import { getLocalDate } from '../time/timeZone.js';
import { getBookedHours, subtractHours, sumHours } from './meters.js';

const DUE_SOON_HOURS = 10;

/** The standard inspections, per 14 CFR 91.409, 91.413, 91.411 and 91.207. `interval` is in months or tach hours. */
export const INSPECTION_PRESETS = {
  annual: { label: 'Annual', basis: 'calendar', interval: 12 },
  hundred_hour: { label: '100-hour', basis: 'tach', interval: 100 },
  transponder: { label: 'Transponder', basis: 'calendar', interval: 24 },
  static: { label: 'Static system', basis: 'calendar', interval: 24 },
  elt: { label: 'ELT', basis: 'calendar', interval: 12 },
};

export function getCalendarInspectionStatus({ intervalMonths, lastDate, today }) {
  return getExpiryStatus({ expiresAt: getCalendarMonthEnd(lastDate, intervalMonths), today });
}

/** Hours flown past the previous due time count against the next interval, per 14 CFR 91.409(b). */
export function getHundredHourStatus({ previousDueHours, lastInspectionHours, currentHours, intervalHours = 100 }) {
  const intervalStartHours = Math.min(lastInspectionHours, previousDueHours ?? lastInspectionHours);
  const dueHours = sumHours([intervalStartHours, intervalHours]);
  const remainingHours = subtractHours(dueHours, currentHours);
  if (remainingHours <= 0) {
    return { dueHours, remainingHours, status: 'expired' };
  }
  return { dueHours, remainingHours, status: remainingHours <= DUE_SOON_HOURS ? 'due_soon' : 'current' };
}

/** Returns each inspection of the aircraft merged with its status on `today`. */
export function listInspectionStatuses(aircraft, today) {
  return aircraft.inspections.map((inspection) => ({
    ...inspection,
    ...(inspection.basis === 'calendar'
      ? getCalendarInspectionStatus({ intervalMonths: inspection.interval, lastDate: inspection.lastDate, today })
      : getHundredHourStatus({ ...inspection, intervalHours: inspection.interval, currentHours: aircraft.tach })),
  }));
}

/** Returns the overdue required inspection that blocks check-out, or undefined. */
export function findBlockingInspection(aircraft, today) {
  return listInspectionStatuses(aircraft, today).find(({ isRequired, status }) => isRequired && status === 'expired');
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
