import { formatDecimal, listDecreasedMeters, listMeterDecreases, listMeterFields } from '@ramplight/domain';

/** Returns a form error for each of `fields` that is empty. */
export function findMissingReadings(values, fields) {
  return Object.fromEntries(
    fields.filter((field) => values[field] === null).map((field) => [field, 'Enter the reading.']),
  );
}

/** Returns the form errors of a check-in or correction. `flight` is the booking with the form's values applied. */
export function findReadingErrors(flight, aircraft) {
  if (!aircraft) {
    return {};
  }
  const decreasedMeters = listDecreasedMeters(flight).map(({ field, minimum }) => [
    field,
    `Enter ${formatDecimal(minimum)} or more.`,
  ]);
  return {
    ...Object.fromEntries(decreasedMeters),
    ...findMissingReadings(flight, listMeterFields(aircraft, 'Out', 'In')),
  };
}

/** Returns why a form's out readings cannot be saved yet, or null. */
export function findUnconfirmedReason({ hobbsOut, tachOut, isLowReadingConfirmed }, aircraft) {
  const hasLowReading = aircraft && listMeterDecreases(aircraft, { hobbs: hobbsOut, tach: tachOut }).length > 0;
  return hasLowReading && !isLowReadingConfirmed ? 'Confirm the readings first' : null;
}
