import { formatDecimal, listDecreasedMeters, listMeterFields } from '@ramplight/domain';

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
