import { defineOperation } from './operations';

/** By date, the query for that local date's busy times, without names. Its result is null when nothing is booked. */
export function getFreeBusyQueries(dates) {
  return Object.fromEntries(dates.map((date) => [date, { collectionPath: 'freeBusy', id: date }]));
}

/** The busy times of those of the consecutive `dates` on which anything is booked. */
export function getFreeBusyRangeQuery(dates) {
  return {
    collectionPath: 'freeBusy',
    filters: [
      ['__name__', '>=', dates[0]],
      ['__name__', '<=', dates.at(-1)],
    ],
  };
}

/** The unavailabilities, including closures, that have an occurrence after `fromAt`. */
export function getUnavailabilitiesQuery(fromAt) {
  return { collectionPath: 'unavailabilities', filters: [['lastEndAt', '>', fromAt]] };
}

/** Adds or edits an unavailability. Can fail with `bookings_affected`. */
export const saveUnavailability = defineOperation('saveUnavailability');

/** Deletes an unavailability or a closure. */
export const deleteUnavailability = defineOperation('deleteUnavailability');

/** Frees one date of a weekly unavailability, or blocks it again. */
export const skipOccurrence = defineOperation('skipOccurrence');

/** Converts, keeps or cancels the flights in a range. Returns { cancelledCount }. */
export const closeForWeather = defineOperation('closeForWeather', { isBulk: true });

/** Keeps a part of a closure and reopens the rest. */
export const shortenClosure = defineOperation('shortenClosure');
