import { isEqual, pick } from 'es-toolkit';
import { DomainError } from '../errors.js';

/**
 * Combines a form's values with the changes that others stored while it was open. A field that the user left alone
 * keeps its stored value. Fails with `record_changed`, and the values that others stored, when both changed a field or
 * when the combination breaks `schema`.
 * @param {object} input The form's values. `input.openedValues` holds the stored values that the form opened with.
 */
export function mergeEdit({ openedValues, ...editedValues }, storedValues, schema) {
  const changedFields = Object.keys(editedValues).filter(
    (field) => field in openedValues && field in storedValues && !isEqual(openedValues[field], storedValues[field]),
  );
  const conflictingFields = changedFields.filter(
    (field) => !isEqual(editedValues[field], openedValues[field]) && !isEqual(editedValues[field], storedValues[field]),
  );
  const mergedValues = { ...editedValues, ...pick(storedValues, changedFields) };
  const isValid = changedFields.length === 0 || schema.safeParse(mergedValues).success;
  if (conflictingFields.length > 0 || !isValid) {
    throw new DomainError('record_changed', 'Record changed while the form was open', {
      storedValues: pick(storedValues, isValid ? conflictingFields : changedFields),
    });
  }
  return mergedValues;
}
