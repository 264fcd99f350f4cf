import { getAircraftTypeKey, listAircraftTypes } from '../aircraft/identity.js';
import { getEndorsementCurrency, isSoloEndorsed } from './endorsement.js';
import { getExpiryStatus, NO_EXPIRY } from './expiry.js';
import { getFlightReviewCurrency } from './flightReview.js';
import { CURRENCY_KIND_LABELS } from './items.js';
import { getLandingCurrency } from './landings.js';
import { getMedicalCurrency } from './medical.js';

// A currency status is { key, kind, label, blocksSolo, status, expiresAt, daysRemaining } for one requirement.

function buildStatus(kind, fields) {
  return { key: kind, kind, label: CURRENCY_KIND_LABELS[kind], ...fields };
}

function getMedicalStatus({ currency }, today) {
  const medical = { medicalClass: currency.medicalClass, expiresAt: currency.medicalExpiresAt };
  return buildStatus('medical', { blocksSolo: true, ...medical, ...getMedicalCurrency({ ...medical, today }) });
}

/** A student needs no flight review and carries no passengers, so these statuses do not apply to students. */
function listCertificateStatuses({ role, currency }, today) {
  if (role === 'student') {
    return [];
  }
  const flightReview = getFlightReviewCurrency({ lastDate: currency.flightReviewDate, today });
  const landings = getLandingCurrency({ entries: currency.landingEntries, today });
  return [
    buildStatus('flight_review', { blocksSolo: true, ...flightReview }),
    buildStatus('day_landings', { blocksSolo: false, ...landings.day }),
    buildStatus('night_landings', { blocksSolo: false, ...landings.night }),
  ];
}

function getCustomStatus({ currency }, definition, today) {
  const item = currency.customItems.find(({ definitionId }) => definitionId === definition.id);
  return buildStatus('custom', {
    key: `custom:${definition.id}`,
    label: definition.label,
    definitionId: definition.id,
    blocksSolo: definition.blocksSolo,
    ...getExpiryStatus({ expiresAt: item?.expiresAt ?? null, today }),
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

/** Returns the statuses that apply whichever aircraft is flown. */
export function listGeneralStatuses({ profile, currencyDefinitions, today }) {
  return [
    getMedicalStatus(profile, today),
    ...listCertificateStatuses(profile, today),
    ...currencyDefinitions.map((definition) => getCustomStatus(profile, definition, today)),
  ];
}

/** True when a status deserves a warning. An optional item that was never recorded does not. */
export function isCurrencyWarning({ status, expiresAt, blocksSolo }) {
  return status !== 'current' && (expiresAt !== null || blocksSolo);
}

function compareByUrgency(first, second) {
  const getBlockingRank = ({ status, blocksSolo }) => (status === 'expired' && blocksSolo ? 0 : 1);
  const getSortDate = ({ expiresAt }) => expiresAt ?? NO_EXPIRY;
  return getBlockingRank(first) - getBlockingRank(second) || getSortDate(first).localeCompare(getSortDate(second));
}

/** Returns every status of a member profile on `today`, most urgent first. */
export function listCurrencyStatuses({ profile, currencyDefinitions, today }) {
  const endorsedTypes = listAircraftTypes(profile.currency.endorsements.map(({ aircraftType }) => aircraftType));
  return [
    ...listGeneralStatuses({ profile, currencyDefinitions, today }),
    ...endorsedTypes.map((aircraftType) => getEndorsementStatus(profile, aircraftType, today)),
  ].sort(compareByUrgency);
}

/** Returns what the member may do without an instructor on `today`. */
export function getPrivileges({ profile, currencyDefinitions, today }) {
  const statuses = listGeneralStatuses({ profile, currencyDefinitions, today });
  const isValid = (kind) => statuses.some((item) => item.kind === kind && item.status !== 'expired');
  const isBlocked = statuses.some((item) => item.blocksSolo && item.status === 'expired');
  const canFlySolo = !isBlocked && (profile.role !== 'student' || isSoloEndorsed(profile, today));
  return {
    canFlySolo,
    canCarryDayPassengers: canFlySolo && isValid('day_landings'),
    canCarryNightPassengers: canFlySolo && isValid('night_landings'),
  };
}
