import { countDaysBetween } from '../time/calendarDate.js';

export const DUE_SOON_DAYS = 30;

/** The expiry date of an item that never expires. It sorts after every real date. */
export const NO_EXPIRY = '9999-12-31';

/** An item is valid through `expiresAt`. Null means that nothing sufficient is recorded. */
export function getExpiryStatus({ expiresAt, today }) {
  if (expiresAt === null) {
    return { expiresAt, status: 'expired', daysRemaining: null };
  }
  const daysRemaining = countDaysBetween(today, expiresAt);
  if (daysRemaining < 0) {
    return { expiresAt, status: 'expired', daysRemaining };
  }
  return { expiresAt, status: daysRemaining <= DUE_SOON_DAYS ? 'due_soon' : 'current', daysRemaining };
}

export function getLatestDate(dates) {
  return [...dates].sort().at(-1) ?? null;
}
