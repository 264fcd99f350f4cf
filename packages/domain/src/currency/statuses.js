import { compact, pick } from 'es-toolkit';
import { canFly, omitRetired } from '../aircraft/classes.js';
import { getAircraftTypeKey, listAircraftTypes } from '../aircraft/identity.js';
import { getEndorsementCurrency, requiresEndorsement } from './endorsement.js';
import { getExpiryStatus, NO_EXPIRY } from './expiry.js';
import { getFlightReviewCurrency } from './flightReview.js';
import { CURRENCY_KIND_LABELS } from './items.js';
import { listLandingStatuses } from './landingStatuses.js';
import { getMedicalCurrency } from './medical.js';
import { findRecentExperienceRule, getRecentExperienceStatus } from './recentExperience.js';

// A currency status is { key, kind, label, blocksSolo, status, expiresAt, daysRemaining } for one requirement. With
// `isUnverified`, it is valid and still blocks solo flight.

// Long after its last flight, a type is no longer one that the member flies.
const MAX_LAPSED_EXPERIENCE_DAYS = 90;

function buildStatus(kind, fields) {
  return { key: kind, kind, label: CURRENCY_KIND_LABELS[kind], ...fields };
}

function buildDocumentStatus(kind, expiryStatus, verifiedExpiresAt, { organization, today }) {
  const isVerified = verifiedExpiresAt !== null && verifiedExpiresAt >= today;
  const isUnverified = organization.requiresVerification && expiryStatus.status !== 'expired' && !isVerified;
  return buildStatus(kind, { blocksSolo: true, isUnverified, ...expiryStatus });
}

/** Returns the statuses of the medical and, unless the member is a student, of the flight review. */
export function listDocumentStatuses(input) {
  const {
    profile: { role, currency },
    today,
  } = input;
  const { medicalClass, medicalExpiresAt, flightReviewDate } = currency;
  const medical = { medicalClass, ...getMedicalCurrency({ medicalClass, expiresAt: medicalExpiresAt, today }) };
  const flightReview = getFlightReviewCurrency({ lastDate: flightReviewDate, today });
  return compact([
    buildDocumentStatus('medical', medical, currency.verifiedMedicalExpiresAt, input),
    role !== 'student' &&
      buildDocumentStatus('flight_review', flightReview, currency.verifiedFlightReviewExpiresAt, input),
  ]);
}

export function listCustomStatuses({ profile, currencyDefinitions, today }) {
  return currencyDefinitions.map(({ id, label, blocksSolo }) => {
    const item = profile.currency.customItems.find(({ definitionId }) => definitionId === id);
    const expiryStatus = getExpiryStatus({ expiresAt: item?.expiresAt ?? null, today });
    return buildStatus('custom', { key: `custom:${id}`, label, definitionId: id, blocksSolo, ...expiryStatus });
  });
}

export function getEndorsementStatus(profile, aircraftType, today) {
  return buildStatus('endorsement', {
    key: `endorsement:${getAircraftTypeKey(aircraftType)}`,
    label: `${aircraftType} endorsement`,
    aircraftType,
    blocksSolo: true,
    ...getEndorsementCurrency({ profile, aircraftType, today }),
  });
}

function listTypeStatuses({ profile, organization, today }) {
  const endorsedTypes = listAircraftTypes(profile.currency.endorsements.map(({ aircraftType }) => aircraftType));
  return [
    ...endorsedTypes.map((aircraftType) => getEndorsementStatus(profile, aircraftType, today)),
    ...organization.recentExperienceRules
      .map((rule) => getRecentExperienceStatus(profile, rule, today))
      .filter(({ daysRemaining }) => daysRemaining !== null && daysRemaining >= -MAX_LAPSED_EXPERIENCE_DAYS),
  ];
}

export function isUnmet({ status, isUnverified }) {
  return status === 'expired' || Boolean(isUnverified);
}

/** True when a status deserves a warning. An optional item that was never recorded does not. */
export function isCurrencyWarning({ status, expiresAt, blocksSolo, isUnverified, isIncomplete }) {
  return Boolean(isUnverified) || (status !== 'current' && !isIncomplete && (expiresAt !== null || blocksSolo));
}

function compareByUrgency(first, second) {
  const getBlockingRank = (status) => (status.blocksSolo && isUnmet(status) ? 0 : 1);
  const getSortDate = ({ expiresAt }) => expiresAt ?? NO_EXPIRY;
  return getBlockingRank(first) - getBlockingRank(second) || getSortDate(first).localeCompare(getSortDate(second));
}

/**
 * Returns every status of a member on `today`, most urgent first.
 * @param {{ profile: MemberProfile, organization: Organization, fleet: Aircraft[], currencyDefinitions: CurrencyDefinition[], today: string }} input
 */
export function listCurrencyStatuses(input) {
  return [listDocumentStatuses, listLandingStatuses, listCustomStatuses, listTypeStatuses]
    .flatMap((listStatuses) => listStatuses(input))
    .sort(compareByUrgency);
}

/** As listCurrencyStatuses, for those that solo flight depends on. */
export function listSoloStatuses(input) {
  return [listDocumentStatuses, listCustomStatuses, listTypeStatuses]
    .flatMap((listStatuses) => listStatuses(input))
    .filter(({ blocksSolo }) => blocksSolo)
    .sort(compareByUrgency);
}

/** True when the member meets the endorsement and recent experience that at least one aircraft of the fleet requires. */
function hasSoloAircraft({ profile, organization, fleet, today }) {
  const isAllowed = (aircraft) => !listAircraftStatuses({ profile, organization, today }, aircraft).some(isUnmet);
  const aircraftList = omitRetired(fleet).filter(canFly);
  return aircraftList.length === 0 ? profile.role !== 'student' : aircraftList.some(isAllowed);
}

/** Returns what a member may do without an instructor: `canFlySolo`, and in `passengers` one { kind, className, isAllowed } for each landing status. */
export function getPrivileges(input) {
  const isBlocked = [...listDocumentStatuses(input), ...listCustomStatuses(input)].some(
    (status) => status.blocksSolo && isUnmet(status),
  );
  const canFlySolo = !isBlocked && hasSoloAircraft(input);
  const passengers = listLandingStatuses(input).map((status) => ({
    ...pick(status, ['kind', 'className']),
    isAllowed: canFlySolo && !isUnmet(status),
  }));
  return { canFlySolo, passengers };
}

/** False when the recorded medical or flight review of an instructor has expired. */
export function isInstructorCurrent(profile, today) {
  const statuses = listDocumentStatuses({ profile, organization: { requiresVerification: false }, today });
  return statuses.every(({ status, expiresAt }) => status !== 'expired' || expiresAt === null);
}

/** Returns the statuses of the endorsement and the recent experience that solo in `aircraft` requires. */
export function listAircraftStatuses({ profile, organization, today }, aircraft) {
  const rule = findRecentExperienceRule(organization, aircraft.type);
  return compact([
    requiresEndorsement(profile, aircraft) && getEndorsementStatus(profile, aircraft.type, today),
    rule && getRecentExperienceStatus(profile, rule, today),
  ]);
}
