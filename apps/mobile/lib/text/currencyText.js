import { formatExpiryHeadline, LANDING_KINDS, MEDICAL_CLASS_LABELS, NO_EXPIRY } from '@ramplight/domain';
import { formatCount, formatShortDate } from './commonText';

export const CURRENCY_ICONS = {
  medical: 'medical-bag',
  flight_review: 'certificate',
  day_landings: 'white-balance-sunny',
  night_landings: 'weather-night',
  endorsement: 'signature-freehand',
  custom: 'file-document-outline',
};

export const CERTIFICATE_CLASSES = ['first', 'second', 'third'];

export const TONE_BY_STATUS = { current: 'success', due_soon: 'warning', expired: 'error' };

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
  return `Add ${kind === 'custom' ? label : label.toLowerCase()}`;
}

/** Returns the { label, tone } of a currency status's chip. */
export function getCurrencyChip({ status, expiresAt, daysRemaining, blocksSolo, landingCount }) {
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
    return 'Nothing recorded';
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
export function describeRemedy({ kind, blocksSolo, missingLandingCount }) {
  const remedies = {
    medical: () => 'No solo flights until a valid medical is added',
    flight_review: () => 'No solo flights until a flight review is recorded',
    day_landings: () => `${formatCount(missingLandingCount, 'more landing')} to carry passengers`,
    night_landings: () => `${formatCount(missingLandingCount, 'more full-stop night landing')} to carry passengers`,
    endorsement: () => 'No solo flights in this type until an instructor signs it off',
    custom: () =>
      blocksSolo ? 'No solo flights until this is up to date' : "Doesn't stop solo flights. Add it to keep it on file",
  };
  return remedies[kind]();
}

/** Returns a warning's headline, such as "Medical expires in 22 days" or "Medical not on file". */
export function getWarningTitle(currencyStatus) {
  return currencyStatus.expiresAt === null
    ? `${currencyStatus.label} not on file`
    : formatExpiryHeadline(currencyStatus);
}
