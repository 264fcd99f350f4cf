import { deburr } from 'es-toolkit';
import { getLandingClass } from '../aircraft/classes.js';
import { DomainError } from '../errors.js';
import { addDaysToDate, getCalendarMonthEnd } from '../time/calendarDate.js';
import { getFlightReviewExpiry } from './flightReview.js';
import { LANDING_KINDS } from './landings.js';
import { getLatestMedicalExpiry } from './medical.js';

/** The kinds of CurrencyItem that are not landing entries. */
export const DOCUMENT_KINDS = ['medical', 'flight_review', 'custom'];

export const CURRENCY_KIND_LABELS = {
  medical: 'Medical',
  flight_review: 'Flight review',
  day_landings: 'Day landings',
  night_landings: 'Night landings',
};

/** Returns the input fields that an item requires. `definition` is the CurrencyDefinition of a custom item. */
export function listRequiredItemFields({ kind, medicalClass }, definition) {
  if (kind === 'medical') {
    return medicalClass === 'not_required' ? ['medicalClass'] : ['medicalClass', 'expiresAt'];
  }
  if (LANDING_KINDS.includes(kind)) {
    return ['lastDate', 'count', 'aircraftClass', 'hasTailwheel'];
  }
  return definition?.validity === 'date' ? ['expiresAt'] : ['lastDate'];
}

/** Returns the last valid date of an item, or null when it has none of its own. */
function getItemExpiry({ kind, lastDate, expiresAt }, definition) {
  if (kind === 'flight_review') {
    return getFlightReviewExpiry(lastDate);
  }
  if (definition?.validity === 'days') {
    return addDaysToDate(lastDate, definition.validityLength);
  }
  if (definition?.validity === 'months') {
    return getCalendarMonthEnd(lastDate, definition.validityLength);
  }
  return expiresAt;
}

export function assertDateNotInFuture(date, today) {
  if (date !== null && date > today) {
    throw new DomainError('date_in_future', 'Date is after today', { date, today });
  }
}

/** Returns the kind-dependent fields of a CurrencyItem. Input that does not apply to the kind becomes null. */
export function buildCurrencyItemFields(input, definition = null) {
  const fields = {
    kind: input.kind,
    lastDate: null,
    expiresAt: null,
    count: null,
    medicalClass: null,
    aircraftClass: null,
  };
  for (const field of listRequiredItemFields(input, definition)) {
    fields[field] = input[field];
  }
  return {
    ...fields,
    ...getLandingClass(fields),
    expiresAt: getItemExpiry(fields, definition),
    label: definition?.label ?? CURRENCY_KIND_LABELS[input.kind],
    definitionId: definition?.id ?? null,
  };
}

export function assertMedicalExpiryPossible({ kind, medicalClass, expiresAt }, today) {
  const latestDate = getLatestMedicalExpiry(medicalClass, today);
  if (kind === 'medical' && expiresAt !== null && expiresAt > latestDate) {
    throw new DomainError('medical_too_long', 'expiresAt is beyond the longest validity', { expiresAt, latestDate });
  }
}

/** Returns the form in which the names of items compare: without case, accents, spaces or punctuation. */
function getLabelKey(label) {
  return deburr(label)
    .toLowerCase()
    .replace(/[\s'’‘`.,-]/g, '');
}

/** True when `definition` has the name of a standard item or of another of `definitions`. */
export function isDuplicateDefinition(definitions, { id, label }) {
  const otherLabels = definitions.filter((other) => other.id !== id).map((other) => other.label);
  return [...Object.values(CURRENCY_KIND_LABELS), ...otherLabels].map(getLabelKey).includes(getLabelKey(label));
}

/** Landings without a class are taken as single-engine land, as the stored ones are. */
export function listMissingItemFields(input, definition) {
  return listRequiredItemFields(input, definition).filter(
    (field) => field !== 'aircraftClass' && input[field] === null,
  );
}
