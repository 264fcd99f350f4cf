import { isSameAircraftType, listAircraftTypes, omitRetired, teachesIn } from '@ramplight/domain';
import { saveTeachingTypesSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveTeachingTypes } from '../../lib/api/instruction';
import { FormSheet } from '../form';
import { Card, CheckboxRow, Hint, SwitchRow } from '../ui';

export function TeachingTypesSheet({ instructor, onClose }) {
  const { fleet } = useSession();
  const form = useEditForm(saveTeachingTypesSchema, pick(instructor, ['teachingTypes']), { memberId: instructor.id });
  const teachingTypes = useWatch({ control: form.control, name: 'teachingTypes' });
  const submission = useSubmit(saveTeachingTypes, { successMessage: 'Types saved', onSuccess: onClose });
  const types = listAircraftTypes([...(instructor.teachingTypes ?? []), ...omitRetired(fleet).map(({ type }) => type)]);
  const setTypes = (value) => form.setValue('teachingTypes', value, { shouldDirty: true });

  function renderType(type) {
    const otherTypes = teachingTypes.filter((taughtType) => !isSameAircraftType(taughtType, type));
    return (
      <CheckboxRow
        key={type}
        title={type}
        isChecked={teachesIn({ teachingTypes }, { type })}
        onChange={(isChecked) => setTypes(isChecked ? [...otherTypes, type] : otherTypes)}
      />
    );
  }

  return (
    <FormSheet
      title="Teaches in"
      subtitle={instructor.fullName}
      form={form}
      submission={submission}
      submitLabel="Save"
      onClose={onClose}
    >
      <Card isList>
        <SwitchRow
          label="Every type"
          detail="Including those that are added later."
          value={!teachingTypes}
          onChange={(isOn) => setTypes(isOn ? null : types)}
        />
        {teachingTypes && types.map(renderType)}
      </Card>
      <Hint isCentered>Lessons that are already booked stay.</Hint>
    </FormSheet>
  );
}
