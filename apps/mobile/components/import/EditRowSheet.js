import { IMPORT_FIELD_LABELS, IMPORT_ROLES, importRowSchema, MEDICAL_CLASS_LABELS } from '@ramplight/domain';
import { isEqual, omit, pickBy, union } from 'es-toolkit';
import { Fragment } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useSession';
import { ROLE_LABELS, toOptions } from '../../lib/text/commonText';
import { describeRowError } from '../../lib/text/importText';
import { ChoiceField, DateField, EmailField, FormSheet, TextField } from '../form';
import { Notice } from '../ui';

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
const MEDICAL_CLASS_OPTIONS = [...toOptions(MEDICAL_CLASS_LABELS), { value: null, label: 'None' }];
const BASIC_FIELDS = ['fullName', 'email', 'billingAccountNo', 'role'];

/** Edits the basic fields of an import row, and each other field that has an error. */
export function EditRowSheet({ row, onSave, onClose }) {
  const today = useToday();
  const form = useSchemaForm(importRowSchema, omit(row, ['errors', 'errorCodes']));
  const errorFields = row.errors.flatMap(({ field }) =>
    field === 'medicalExpiresAt' ? [field, 'medicalClass'] : [field],
  );

  function handleSubmit(values) {
    onSave(pickBy(values, (value, field) => field in row && !isEqual(value, row[field])));
    onClose();
  }

  function renderEndorsement(endorsement, index) {
    return (
      <Fragment key={index}>
        <TextField form={form} name={`endorsements.${index}.aircraftType`} label="Endorsed type" />
        <DateField
          form={form}
          name={`endorsements.${index}.date`}
          label={IMPORT_FIELD_LABELS.endorsementDate}
          maxDate={today}
          clearLabel="None"
        />
        <DateField
          form={form}
          name={`endorsements.${index}.expiresAt`}
          label={IMPORT_FIELD_LABELS.endorsementExpiresAt}
          clearLabel="None"
        />
      </Fragment>
    );
  }

  function renderField(name) {
    const fieldProps = { form, name, label: IMPORT_FIELD_LABELS[name] };
    const options = {
      role: toOptions(ROLE_LABELS, IMPORT_ROLES),
      active: BOOLEAN_OPTIONS,
      canInstruct: BOOLEAN_OPTIONS,
      medicalClass: MEDICAL_CLASS_OPTIONS,
    }[name];
    if (options) {
      return <ChoiceField key={name} options={options} {...fieldProps} />;
    }
    if (name === 'medicalExpiresAt' || name === 'flightReviewLastDate') {
      return <DateField key={name} clearLabel="None" {...fieldProps} />;
    }
    if (name === 'endorsements') {
      return row.endorsements.map(renderEndorsement);
    }
    return name === 'email' ? (
      <EmailField key={name} autoComplete="off" {...fieldProps} />
    ) : (
      <TextField key={name} autoCorrect={false} {...fieldProps} />
    );
  }

  return (
    <FormSheet
      title={`Row ${row.rowNumber}`}
      form={form}
      submitLabel="Save row"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {row.errors.map((error, index) => (
        <Notice key={index} tone="error" title={describeRowError(error)} />
      ))}
      {union(errorFields, BASIC_FIELDS).map(renderField)}
    </FormSheet>
  );
}
