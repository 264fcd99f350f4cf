import { defineOperation } from './operations';

/** By date, the query for that local date's busy times, without names. Its result is null when nothing is booked. */
export function getFreeBusyQueries(dates) {
  return Object.fromEntries(dates.map((date) => [date, { collectionPath: 'freeBusy', id: date }]));
}

/** The blocks and closures that have an occurrence after `fromAt`. */
export function getUnavailabilitiesQuery(fromAt) {
  return { collectionPath: 'unavailabilities', filters: [['lastEndAt', '>', fromAt]] };
}

/** Adds or edits a block. Can fail with `bookings_affected`. */
export const saveUnavailability = defineOperation('saveUnavailability');

/** Deletes a block or a closure. */
export const deleteUnavailability = defineOperation('deleteUnavailability');

/** Frees one date of a weekly block. */
export const skipOccurrence = defineOperation('skipOccurrence');

/** Cancels the flights in a range. Returns { cancelledCount }. */
export const closeForWeather = defineOperation('closeForWeather', { isBulk: true });
