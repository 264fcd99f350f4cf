import { compact, groupBy, pick, uniq } from 'es-toolkit';
import { getLandingClassKey } from '../aircraft/classes.js';
import { listAircraftTypes } from '../aircraft/identity.js';
import { listEndorsementsOfType } from './endorsement.js';
import { NO_EXPIRY } from './expiry.js';
import { LANDING_KINDS, REQUIRED_LANDING_COUNT, toLandingEntry } from './landings.js';

function compareByRecency(first, second) {
  // A new medical can expire before the one that it replaces, so items without `lastDate` are ordered by entry time.
  const dateOrder = first.lastDate && second.lastDate ? second.lastDate.localeCompare(first.lastDate) : 0;
  return dateOrder || second.createdAt - first.createdAt;
}

/** Returns the items of one kind (and definition), newest first. The first one counts. */
export function listItemsOfKind(items, { kind, definitionId = null }) {
  return items.filter((item) => item.kind === kind && item.definitionId === definitionId).sort(compareByRecency);
}

/** Only the three newest entries of each kind and class can decide a status. */
function summarizeLandings(items) {
  return LANDING_KINDS.flatMap((kind) => {
    const entriesByClass = groupBy(listItemsOfKind(items, { kind }).map(toLandingEntry), getLandingClassKey);
    return Object.values(entriesByClass).flatMap((entries) => entries.slice(0, REQUIRED_LANDING_COUNT));
  });
}

function summarizeEndorsements(endorsements) {
  const unrevoked = endorsements.filter(({ revokedAt }) => !revokedAt);
  return listAircraftTypes(unrevoked.map(({ aircraftType }) => aircraftType)).map((aircraftType) =>
    pick(listEndorsementsOfType(unrevoked, aircraftType)[0], ['aircraftType', 'date', 'expiresAt']),
  );
}

/** A renewal that waits for verification leaves the verified item before it in force. */
function getVerifiedExpiry(items, kind) {
  const item = listItemsOfKind(items, { kind }).find(({ verified }) => verified);
  return item ? (item.expiresAt ?? NO_EXPIRY) : null;
}

/** Reduces a member's records to the dates that eligibility needs. The size does not grow with the flight count. */
export function summarizeCurrency({ items = [], endorsements = [], flownTypes = [] } = {}) {
  const [medical] = listItemsOfKind(items, { kind: 'medical' });
  const [flightReview] = listItemsOfKind(items, { kind: 'flight_review' });
  const definitionIds = uniq(compact(items.map((item) => item.definitionId)));
  const customItems = definitionIds.map((definitionId) => listItemsOfKind(items, { kind: 'custom', definitionId })[0]);
  return {
    medicalClass: medical?.medicalClass ?? null,
    medicalExpiresAt: medical?.expiresAt ?? null,
    flightReviewDate: flightReview?.lastDate ?? null,
    verifiedMedicalExpiresAt: getVerifiedExpiry(items, 'medical'),
    verifiedFlightReviewExpiresAt: getVerifiedExpiry(items, 'flight_review'),
    unverifiedItems: compact([medical, flightReview, ...customItems])
      .filter(({ verified }) => !verified)
      .map((item) => pick(item, ['id', 'kind', 'definitionId', 'medicalClass', 'lastDate', 'expiresAt'])),
    landingEntries: summarizeLandings(items),
    flownTypes,
    endorsements: summarizeEndorsements(endorsements),
    customItems: customItems.map(({ definitionId, expiresAt }) => ({
      definitionId,
      expiresAt: expiresAt ?? NO_EXPIRY,
    })),
  };
}
