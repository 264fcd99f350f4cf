import {
  getEndorsementStatus,
  getLandingCurrency,
  listAircraftTypes,
  listEndorsementsOfType,
  listItemsOfKind,
  NO_EXPIRY,
  toLandingEntry,
} from '@ramplight/domain';
import { partition } from 'es-toolkit';

/** Returns the items or endorsements behind a currency status that is not about landings. The first one counts. */
export function listStatusRecords(status, { documents, endorsements }) {
  if (status.kind === 'recent_experience') {
    return [];
  }
  if (status.kind !== 'endorsement') {
    return listItemsOfKind(documents, status);
  }
  return partition(listEndorsementsOfType(endorsements, status.aircraftType), ({ revokedAt }) => !revokedAt).flat();
}

/** Returns a landing status from every recent entry. The profile holds too few entries to count them all. */
export function getLandingStatus({ kind, landingClass }, landings, today) {
  const { day, night } = getLandingCurrency({ entries: landings.map(toLandingEntry), aircraft: landingClass, today });
  return { kind, landingClass, ...(kind === 'day_landings' ? day : night) };
}

/** Returns a status, with `revokedAt`, for each type whose endorsements have all been revoked. */
export function listRevokedStatuses({ profile, endorsements }, today) {
  return listAircraftTypes(endorsements.map(({ aircraftType }) => aircraftType))
    .map((aircraftType) => ({ aircraftType, records: listEndorsementsOfType(endorsements, aircraftType) }))
    .filter(({ records }) => records.every(({ revokedAt }) => revokedAt))
    .map(({ aircraftType, records }) => ({
      ...getEndorsementStatus(profile, aircraftType, today),
      revokedAt: records[0].revokedAt,
    }));
}

/** Returns { profile, item } for each valid item that `member` can verify. */
export function listUnverifiedItems(profiles, { member, definitionsById }, today) {
  const isRelevant = ({ definitionId, expiresAt }) =>
    (!definitionId || definitionsById.has(definitionId)) && (expiresAt ?? NO_EXPIRY) >= today;
  return profiles
    .filter(({ id, active }) => active && id !== member.id)
    .flatMap((profile) => profile.currency.unverifiedItems.filter(isRelevant).map((item) => ({ profile, item })));
}
