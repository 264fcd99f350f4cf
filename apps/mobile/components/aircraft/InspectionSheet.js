import { formatDecimal, INSPECTION_PRESETS, sumHours } from '@ramplight/domain';
import { saveInspectionSchema } from '@ramplight/domain/schemas';
import { difference, mapValues, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveInspection } from '../../lib/api/aircraft';
import { joinParts, toOptions } from '../../lib/text/commonText';
import { ChoiceField, DateField, FormSheet, NumberField, SwitchField, TextField } from '../form';
import { Card } from '../ui';

const KIND_LABELS = { ...mapValues(INSPECTION_PRESETS, ({ label }) => label), custom: 'Other' };
const BASIS_OPTIONS = toOptions({ calendar: 'Calendar months', days: 'Days', tach: 'Tach hours' });
const INTERVAL_LABELS = { calendar: 'Every (months)', days: 'Every (days)', tach: 'Every (hours)' };
const CUSTOM_PRESET = { label: '', basis: 'tach', interval: 50 };
const STORED_FIELDS = ['kind', 'label', 'basis', 'interval', 'lastDate', 'lastInspectionHours', 'isRequired'];

/** A VOR check is needed only under instrument flight rules, so by default it does not ground the aircraft. */
function getPresetValues(kind) {
  return { ...(INSPECTION_PRESETS[kind] ?? CUSTOM_PRESET), isRequired: kind !== 'vor' };
}

/** Adds an inspection, edits one, or with `isNewSignOff` records that it was done again. */
export function InspectionSheet({ aircraft, inspection, isNewSignOff, onClose }) {
  const today = useToday();
  const addableKinds = [
    ...difference(
      Object.keys(INSPECTION_PRESETS),
      aircraft.inspections.map(({ kind }) => kind),
    ),
    'custom',
  ];
  const canEditDueHours = inspection?.kind === 'hundred_hour' && !isNewSignOff;
  const storedValues = inspection && pick(inspection, canEditDueHours ? [...STORED_FIELDS, 'dueHours'] : STORED_FIELDS);
  const form = useEditForm(saveInspectionSchema, storedValues, {
    ...(!inspection && {
      kind: addableKinds[0],
      ...getPresetValues(addableKinds[0]),
      lastDate: null,
      lastInspectionHours: null,
    }),
    ...(isNewSignOff && { lastDate: today, lastInspectionHours: aircraft.tach }),
    aircraftId: aircraft.id,
    inspectionId: inspection?.id ?? null,
    isNewSignOff,
  });
  const [kind, basis] = useWatch({ control: form.control, name: ['kind', 'basis'] });
  const submission = useSubmit(saveInspection, { successMessage: 'Inspection saved', onSuccess: onClose });
  const isSigned = inspection?.lastInspectionHours < 0;

  function applyPreset(nextKind) {
    Object.entries(getPresetValues(nextKind)).forEach(([name, value]) => form.setValue(name, value));
  }

  /** The hours that were carried over stay the same. */
  function moveDueHours(lastInspectionHours) {
    if (canEditDueHours && Number.isFinite(lastInspectionHours)) {
      form.setValue('dueHours', sumHours([lastInspectionHours, inspection.dueHours, -inspection.lastInspectionHours]));
    }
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
        <ChoiceField
          form={form}
          name="kind"
          label="Inspection"
          options={toOptions(KIND_LABELS, addableKinds)}
          onValueChange={applyPreset}
        />
      )}
      {kind === 'custom' && !isNewSignOff && (
        <>
          <TextField form={form} name="label" label="Name" nextName="interval" />
          <ChoiceField form={form} name="basis" label="Due by" options={BASIS_OPTIONS} />
          <NumberField form={form} name="interval" label={INTERVAL_LABELS[basis]} isInteger />
        </>
      )}
      {basis === 'tach' ? (
        <NumberField
          form={form}
          name="lastInspectionHours"
          label="Done at tach"
          hint={isSigned && !isNewSignOff ? 'Below zero means before the tach was replaced.' : undefined}
          isSigned={isSigned}
          onValueChange={moveDueHours}
        />
      ) : (
        <DateField form={form} name="lastDate" label="Done on" maxDate={today} />
      )}
      {canEditDueHours && (
        <NumberField
          form={form}
          name="dueHours"
          label="Due at tach"
          hint="Up to 10 hours flown past the last one come off the 100."
          isSigned={isSigned}
        />
      )}
      {!isNewSignOff && (
        <Card isList>
          <SwitchField
            form={form}
            name="isRequired"
            label="Required to fly"
            detail="Blocks booking and check-out when overdue."
          />
        </Card>
      )}
    </FormSheet>
  );
}
