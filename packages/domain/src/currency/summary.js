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

/** Reduces a member's records to the dates that eligibility needs. The size does not grow with the flight count. */
export function summarizeCurrency({ items = [], endorsements = [] } = {}) {
  const [medical] = listItemsOfKind(items, { kind: 'medical' });
  const [flightReview] = listItemsOfKind(items, { kind: 'flight_review' });
  const landings = LANDING_KINDS.flatMap((kind) => listItemsOfKind(items, { kind }).slice(0, REQUIRED_LANDING_COUNT));
  const definitionIds = new Set(items.map((item) => item.definitionId).filter(Boolean));

  return {
    medicalClass: medical?.medicalClass ?? null,
    medicalExpiresAt: medical?.expiresAt ?? null,
    flightReviewDate: flightReview?.lastDate ?? null,
    landingEntries: landings.map(toLandingEntry),
    endorsements: endorsements
      .filter((endorsement) => !endorsement.revokedAt)
      .map(({ aircraftType, date, expiresAt }) => ({ aircraftType, date, expiresAt })),
    customItems: [...definitionIds].map((definitionId) => {
      const [item] = listItemsOfKind(items, { kind: 'custom', definitionId });
      return { definitionId, expiresAt: item.expiresAt ?? NO_EXPIRY };
    }),
  };
}
