import { DOCUMENT_KINDS, getLandingWindowStart, LANDING_KINDS } from '@ramplight/domain';
import { getProfileQuery } from './members';
import { defineOperation } from './operations';

/** The items that the organization tracks besides the standard ones. */
export function getCurrencyDefinitionsQuery() {
  return { collectionPath: 'currencyDefinitions', order: ['label'], storageKey: 'all' };
}

/** A member's medicals, flight reviews and custom items. */
function getCurrencyDocumentsQuery(memberId) {
  return {
    collectionPath: 'currencyItems',
    filters: [
      ['memberId', '==', memberId],
      ['kind', 'in', DOCUMENT_KINDS],
    ],
    ownerId: memberId,
    storageKey: 'documents',
  };
}

/** A member's landing entries that count on `today`, newest first. */
export function getRecentLandingsQuery(memberId, today) {
  return {
    collectionPath: 'currencyItems',
    filters: [
      ['memberId', '==', memberId],
      ['kind', 'in', LANDING_KINDS],
      ['lastDate', '>=', getLandingWindowStart(today)],
    ],
    order: ['lastDate', 'desc'],
    ownerId: memberId,
    storageKey: 'landings',
  };
}

/** A member's landing entries that no longer count on `today`, newest first. */
export function getOlderLandingsQuery(memberId, today, maxCount) {
  return {
    collectionPath: 'currencyItems',
    filters: [
      ['memberId', '==', memberId],
      ['kind', 'in', LANDING_KINDS],
      ['lastDate', '<', getLandingWindowStart(today)],
    ],
    order: ['lastDate', 'desc'],
    maxCount,
  };
}

/** A member's endorsements, including revoked ones. */
function getEndorsementsQuery(memberId) {
  return {
    collectionPath: 'endorsements',
    filters: [['memberId', '==', memberId]],
    ownerId: memberId,
    storageKey: 'own',
  };
}

/** The named queries of a member's Currency screen. */
export function getCurrencyRecordQueries(memberId, today) {
  return {
    profile: getProfileQuery(memberId),
    documents: getCurrencyDocumentsQuery(memberId),
    landings: getRecentLandingsQuery(memberId, today),
    endorsements: getEndorsementsQuery(memberId),
  };
}

/** Adds or edits a medical, flight review, landing entry or custom item. */
export const saveCurrencyItem = defineOperation('saveCurrencyItem');

/** Deletes an item. */
export const deleteCurrencyItem = defineOperation('deleteCurrencyItem');

/** Marks another member's item as verified. */
export const verifyCurrencyItem = defineOperation('verifyCurrencyItem');

/** Endorses a member for an aircraft type. */
export const recordEndorsement = defineOperation('recordEndorsement');

/** Revokes a member's endorsement for an aircraft type. Can fail with `bookings_affected`. */
export const revokeEndorsement = defineOperation('revokeEndorsement');

/** Adds or edits one of the organization's own items. */
export const saveCurrencyDefinition = defineOperation('saveCurrencyDefinition');

/** Sets or removes the recent experience that an aircraft type requires. */
export const saveRecentExperienceRule = defineOperation('saveRecentExperienceRule');

/** Stops tracking one of the organization's own items. */
export const deleteCurrencyDefinition = defineOperation('deleteCurrencyDefinition');
