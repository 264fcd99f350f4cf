import {
  addFlownType,
  buildCurrencyItemFields,
  getInstant,
  getLandingClass,
  getLocalDate,
  LANDING_KINDS,
} from '@ramplight/domain';
import { compact, isEqual, partition } from 'es-toolkit';
import { findRecords } from '../firestore/records.js';
import { writeFlownTypes } from '../members/memberDocuments.js';

/** A flight counts for the day on which it began, so that a trip or a late check-in never prolongs currency. */
export function getFlownDate({ startAt }, timeZone) {
  return getLocalDate(startAt, timeZone);
}

/** Until it is migrated, a flight of format 1 has entries under its own id. */
function getLandingEntryId(booking, kind) {
  return `${booking.landingEntryId ?? booking.id}_${kind}`;
}

export async function readLandingEntries(context, bookings) {
  const keys = bookings.flatMap((booking) =>
    LANDING_KINDS.map((kind) => ['currencyItems', getLandingEntryId(booking, kind)]),
  );
  return compact(await findRecords(context, keys));
}

/** Returns the fields of a landing entry from a check-in. An author or a time of day would identify its flight. */
export function getAnonymousFields({ lastDate }, timeZone) {
  return {
    isFromFlight: true,
    enteredBy: null,
    isEnteredByInstructor: false,
    createdAt: getInstant(lastDate, 0, timeZone),
  };
}

/** Returns the changes that make the pilot's landing entries for a completed booking equal its landing counts. */
export function buildLandingChanges({ organization, member }, booking, landingClass) {
  const lastDate = getFlownDate(booking, organization.timezone);
  const counts = { day_landings: booking.dayLandingCount, night_landings: booking.nightLandingCount };
  const items = Object.entries(counts).map(([kind, count]) => ({
    ...buildCurrencyItemFields({ kind, lastDate, count, ...getLandingClass(landingClass) }),
    ...getAnonymousFields({ lastDate }, organization.timezone),
    id: getLandingEntryId(booking, kind),
    memberId: booking.memberId,
    verified: member.id !== booking.memberId,
  }));
  const [savedItems, emptyItems] = partition(items, ({ count }) => count > 0);
  return { savedItems, deletedItemIds: emptyItems.map(({ id }) => id) };
}

/** Records { aircraftType, date } as recent experience, unless `profile` is null. */
export function writeFlownType(transactionContext, profile, flownType) {
  const flownTypes = profile && addFlownType(profile.currency.flownTypes, flownType);
  if (profile && !isEqual(flownTypes, profile.currency.flownTypes)) {
    writeFlownTypes(transactionContext, profile, flownTypes);
  }
}
