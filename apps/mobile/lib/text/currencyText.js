import {
  CURRENCY_KIND_LABELS,
  formatExpiryHeadline,
  formatLandingClass,
  isClassAssumed,
  isUnmet,
  LANDING_KINDS,
  MEDICAL_CLASS_LABELS,
  NO_EXPIRY,
} from '@ramplight/domain';
import { upperFirst } from 'es-toolkit';
import { formatCount, joinParts } from './commonText';
import { formatShortDate } from './timeText';

export const CURRENCY_ICONS = {
  medical: 'medical-bag',
  flight_review: 'certificate',
  day_landings: 'white-balance-sunny',
  night_landings: 'weather-night',
  endorsement: 'signature-freehand',
  recent_experience: 'history',
  custom: 'file-document-outline',
};

export const CERTIFICATE_CLASSES = ['first', 'second', 'third'];

export const TONE_BY_STATUS = { current: 'success', due_soon: 'warning', expired: 'error' };

/** Returns the key of TONE_BY_STATUS for a currency status. An unverified item blocks solo as an expired one does. */
export function getSeverity(currencyStatus) {
  return isUnmet(currencyStatus) ? 'expired' : currencyStatus.status;
}

export function isLandingStatus({ kind }) {
  return LANDING_KINDS.includes(kind);
}

/** Returns "Third class medical" when the class is known, and otherwise the label. */
export function getCurrencyTitle({ label, medicalClass }) {
  if (CERTIFICATE_CLASSES.includes(medicalClass)) {
    return `${MEDICAL_CLASS_LABELS[medicalClass]} medical`;
  }
  return medicalClass === 'basic_med' ? MEDICAL_CLASS_LABELS.basic_med : label;
}

export function getAddItemLabel({ kind, label }) {
  return `Add ${kind === 'custom' ? label : CURRENCY_KIND_LABELS[kind].toLowerCase()}`;
}

/** Returns the { label, tone } of a currency status's chip. */
export function getCurrencyChip({
  status,
  expiresAt,
  daysRemaining,
  blocksSolo,
  landingCount,
  isUnverified,
  revokedAt,
}) {
  if (isUnverified || revokedAt) {
    return { label: revokedAt ? 'Revoked' : 'Not verified', tone: 'error' };
  }
  if (expiresAt === null) {
    return { label: landingCount > 0 ? 'Not current' : 'Not recorded', tone: blocksSolo ? 'error' : 'neutral' };
  }
  const dueSoonLabel = daysRemaining === 0 ? 'Last day' : formatCount(daysRemaining, 'day');
  return {
    label: { current: 'Current', due_soon: dueSoonLabel, expired: 'Expired' }[status],
    tone: TONE_BY_STATUS[status],
  };
}

/** Returns the date line of a status, such as "Valid through Mar 31". */
export function describeValidity(currencyStatus, today) {
  const { status, expiresAt, medicalClass } = currencyStatus;
  if (expiresAt === null) {
    return currencyStatus.revokedAt ? 'No longer valid' : 'Nothing recorded';
  }
  if (expiresAt === NO_EXPIRY) {
    return medicalClass === 'not_required' ? 'Not required' : 'No expiry';
  }
  const date = formatShortDate(expiresAt, today);
  if (status === 'expired') {
    return `Expired ${date}`;
  }
  return isLandingStatus(currencyStatus) ? `Current through ${date}` : `Valid through ${date}`;
}

/** Returns the consequence of an unmet status and what restores it. */
export function describeRemedy({ kind, blocksSolo, isUnverified, missingLandingCount, landingClass }) {
  if (isUnverified) {
    return 'No solo flights until an instructor or the front desk has verified it';
  }
  const dayLanding = landingClass?.hasTailwheel ? 'more full-stop tailwheel landing' : 'more landing';
  const remedies = {
    medical: () => 'No solo flights until a valid medical is added',
    flight_review: () => 'No solo flights until a flight review is recorded',
    day_landings: () => `${formatCount(missingLandingCount, dayLanding)} to carry passengers`,
    night_landings: () =>
      missingLandingCount > 0
        ? `${formatCount(missingLandingCount, 'more full-stop night landing')} to carry passengers`
        : 'Night passengers need tailwheel day currency too',
    recent_experience: () => 'No solo flights in this type until you fly it with an instructor',
    endorsement: () => 'No solo flights in this type until an instructor signs it off',
    custom: () =>
      blocksSolo ? 'No solo flights until this is up to date' : "Doesn't stop solo flights. Add it to keep it on file",
  };
  return remedies[kind]();
}

/** Returns a warning's headline, such as "Medical expires in 22 days" or "Medical not on file". */
export function getWarningTitle(currencyStatus) {
  if (currencyStatus.isUnverified) {
    return `${currencyStatus.label} not verified`;
  }
  return currencyStatus.expiresAt === null
    ? `${currencyStatus.label} not on file`
    : formatExpiryHeadline(currencyStatus);
}

/** Returns the dates of a currency item or endorsement, such as "Dated Mar 3 · through Jun 1". */
export function getRecordTitle({ kind, date, lastDate = date, expiresAt, count, medicalClass }, today) {
  if (LANDING_KINDS.includes(kind)) {
    return joinParts(
      formatShortDate(lastDate, today),
      formatCount(count, kind === 'night_landings' ? 'night landing' : 'day landing'),
    );
  }
  const expiryText = expiresAt && `Through ${formatShortDate(expiresAt, today)}`;
  if (lastDate) {
    return joinParts(`Dated ${formatShortDate(lastDate, today)}`, expiryText ?? 'No expiry');
  }
  return joinParts(MEDICAL_CLASS_LABELS[medicalClass], expiryText);
}

/** Returns the class of a landing entry in words. */
export function describeEntryClass(item) {
  if (isClassAssumed(item)) {
    return 'No class recorded, so counted as single-engine land';
  }
  return item.aircraftClass ? upperFirst(formatLandingClass(item)) : "Counts once its aircraft's class is set";
}
