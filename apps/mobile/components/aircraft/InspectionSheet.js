import { formatDecimal, INSPECTION_PRESETS, saveInspectionSchema } from '@ramplight/domain';
import { mapValues, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveInspection } from '../../lib/api/aircraft';
import { joinParts, toOptions } from '../../lib/text/commonText';
import { ChoiceField, DateField, FormSheet, NumberField, SwitchField, TextField } from '../form';
import { Card } from '../ui';

const KIND_OPTIONS = toOptions({ ...mapValues(INSPECTION_PRESETS, ({ label }) => label), custom: 'Other' });
const BASIS_OPTIONS = toOptions({ calendar: 'Calendar months', tach: 'Tach hours' });
const CUSTOM_PRESET = { label: '', basis: 'tach', interval: 50 };
const NEW_INSPECTION = {
  kind: 'annual',
  ...INSPECTION_PRESETS.annual,
  lastDate: null,
  lastInspectionHours: null,
  isRequired: true,
};

/** Adds an inspection, edits one, or with `isNewSignOff` records that it was done again. */
export function InspectionSheet({ aircraft, inspection, isNewSignOff, onClose }) {
  const today = useToday();
  const form = useEditForm(saveInspectionSchema, inspection && pick(inspection, Object.keys(NEW_INSPECTION)), {
    ...(!inspection && NEW_INSPECTION),
    ...(isNewSignOff && { lastDate: today, lastInspectionHours: aircraft.tach }),
    aircraftId: aircraft.id,
    inspectionId: inspection?.id ?? null,
    isNewSignOff,
  });
  const [kind, basis] = useWatch({ control: form.control, name: ['kind', 'basis'] });
  const submission = useSubmit(saveInspection, { successMessage: 'Inspection saved', onSuccess: onClose });

  function applyPreset(nextKind) {
    Object.entries(INSPECTION_PRESETS[nextKind] ?? CUSTOM_PRESET).forEach(([name, value]) =>
      form.setValue(name, value),
    );
  }

  return (
    <FormSheet
      title={inspection?.label ?? 'Add an inspection'}
      subtitle={joinParts(aircraft.registration, `tach ${formatDecimal(aircraft.tach)}`)}
      form={form}
      submission={submission}
      submitLabel={isNewSignOff ? 'Sign off' : 'Save'}
      onClose={onClose}
    >
      {!inspection && (
        <ChoiceField form={form} name="kind" label="Inspection" options={KIND_OPTIONS} onValueChange={applyPreset} />
      )}
      {kind === 'custom' && !isNewSignOff && (
        <>
          <TextField form={form} name="label" label="Name" nextName="interval" />
          <ChoiceField form={form} name="basis" label="Due by" options={BASIS_OPTIONS} />
          <NumberField
            form={form}
            name="interval"
            label={basis === 'tach' ? 'Every (hours)' : 'Every (months)'}
            isInteger
          />
        </>
      )}
      {basis === 'calendar' ? (
        <DateField form={form} name="lastDate" label="Done on" maxDate={today} />
      ) : (
        <NumberField form={form} name="lastInspectionHours" label="Done at tach" />
      )}
      {!isNewSignOff && (
        <Card isList>
          <SwitchField form={form} name="isRequired" label="Required to fly" detail="Blocks check-out when overdue." />
        </Card>
      )}
    </FormSheet>
  );
}
