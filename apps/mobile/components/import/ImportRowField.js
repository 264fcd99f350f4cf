import { IMPORT_FIELD_LABELS } from '@ramplight/domain';
import { Fragment } from 'react';
import { useSession, useToday } from '../../hooks/useSession';
import { listFieldOptions } from '../../lib/importFixes';
import { ROW_FIELD_LABELS } from '../../lib/text/importProblemText';
import { PilotField } from '../booking/PilotField';
import { ChoiceField, DateField, EmailField, IntervalFields, NumberField, SelectField, TextField } from '../form';

function EndorsementFields({ form, row }) {
  const today = useToday();
  return row.endorsements.map((_, index) => (
    <Fragment key={index}>
      <TextField form={form} name={`endorsements.${index}.aircraftType`} label="Endorsed type" />
      <DateField
        form={form}
        name={`endorsements.${index}.date`}
        label={IMPORT_FIELD_LABELS.people.endorsementDate}
        maxDate={today}
        clearLabel="None"
      />
      <DateField
        form={form}
        name={`endorsements.${index}.expiresAt`}
        label={IMPORT_FIELD_LABELS.people.endorsementExpiresAt}
        clearLabel="None"
      />
    </Fragment>
  ));
}

function CustomItemFields({ form, row }) {
  const { definitionsById } = useSession();
  return row.customItems.map(({ definitionId }, index) => (
    <DateField
      key={definitionId}
      form={form}
      name={`customItems.${index}.date`}
      label={definitionsById.get(definitionId)?.label ?? 'Removed item'}
      clearLabel="None"
    />
  ));
}

const GROUP_COMPONENTS = {
  endorsements: EndorsementFields,
  customItems: CustomItemFields,
  memberId: PilotField,
  startAt: IntervalFields,
};
const METER_FIELDS = ['hobbs', 'tach', 'hundredHourTach'];
const DATE_FIELDS = [
  'medicalExpiresAt',
  'flightReviewLastDate',
  'annualDate',
  'transponderDate',
  'staticDate',
  'eltDate',
];
const SELECT_FIELDS = ['aircraftClass', 'aircraftId', 'instructorId'];

/** The input for the field `name` of an import row of any kind. */
export function ImportRowField({ form, name, row }) {
  const options = listFieldOptions(name, useSession());
  const fieldProps = { form, name, label: ROW_FIELD_LABELS[name] };
  const GroupComponent = GROUP_COMPONENTS[name];

  if (GroupComponent) {
    return <GroupComponent row={row} {...fieldProps} />;
  }
  if (options) {
    return SELECT_FIELDS.includes(name) ? (
      <SelectField options={options} {...fieldProps} />
    ) : (
      <ChoiceField options={options} {...fieldProps} />
    );
  }
  if (DATE_FIELDS.includes(name)) {
    return <DateField clearLabel="None" {...fieldProps} />;
  }
  if (METER_FIELDS.includes(name)) {
    return <NumberField {...fieldProps} />;
  }
  return name === 'email' ? (
    <EmailField autoComplete="off" {...fieldProps} />
  ) : (
    <TextField autoCorrect={false} {...fieldProps} />
  );
}
