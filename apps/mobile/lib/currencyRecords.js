import { getLandingCurrency, isSameAircraftType, listItemsOfKind, NO_EXPIRY, toLandingEntry } from '@ramplight/domain';
import { orderBy } from 'es-toolkit';

/** Returns the items or endorsements that determine a currency status that is not about landings. The first one counts. */
export function listStatusRecords(status, { documents, endorsements }) {
  if (status.kind !== 'endorsement') {
    return listItemsOfKind(documents, status);
  }
  const matching = endorsements.filter(
    ({ aircraftType, revokedAt }) => !revokedAt && isSameAircraftType(aircraftType, status.aircraftType),
  );
  return orderBy(matching, [({ expiresAt }) => expiresAt ?? NO_EXPIRY], ['desc']);
}

/** Returns the day or night status from every recent entry. The profile holds too few entries to count them all. */
export function getLandingStatus(kind, landings, today) {
  const { day, night } = getLandingCurrency({ entries: landings.map(toLandingEntry), today });
  return { kind, ...(kind === 'day_landings' ? day : night) };
}
