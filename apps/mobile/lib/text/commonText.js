import { formatDecimal } from '@ramplight/domain';

export const OFFLINE_MESSAGE = 'You are offline';

export const ROLE_LABELS = {
  pilot: 'Pilot',
  student: 'Student',
  instructor: 'Instructor',
  dispatcher: 'Dispatcher',
  admin: 'Admin',
};

/** Converts { value: label } to the options of a picker. */
export function toOptions(labels, values = Object.keys(labels)) {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** Returns "1 booking" or "1,200 bookings". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatHours(hours) {
  return `${formatDecimal(hours)} h`;
}
