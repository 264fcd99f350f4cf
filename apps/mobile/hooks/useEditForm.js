import { useState } from 'react';
import { useSchemaForm } from './useSchemaForm';

/**
 * useSchemaForm for a form that edits a record. `storedValues` are the record's editable fields, or null for a new
 * record, and `initialValues` are the form's other values and its prefills.
 */
export function useEditForm(schema, storedValues, initialValues, findFieldErrors) {
  const [openedValues, setOpenedValues] = useState(storedValues ?? undefined);
  const form = useSchemaForm(schema, { ...storedValues, ...initialValues }, findFieldErrors);
  return { ...form, openedValues, acknowledgeValues: (values) => setOpenedValues({ ...openedValues, ...values }) };
}
