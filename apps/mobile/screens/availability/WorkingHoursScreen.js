import { saveWorkingHoursSchema } from '@ramplight/domain/schemas';
import { sortBy, without } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { WorkingDaySheet } from '../../components/availability/WorkingDaySheet';
import { FormScreen } from '../../components/form';
import { Card, CheckboxRow, Hint, SwitchRow, TextButton } from '../../components/ui';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveWorkingHours } from '../../lib/api/instruction';
import { formatWorkingDay, WEEKDAY_LABELS } from '../../lib/text/availabilityText';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const USUAL_WEEKDAYS = [0, 1, 2, 3, 4];

export function WorkingHoursScreen({ navigation, route }) {
  const { memberId } = route.params;
  const { organization, instructors } = useSession();
  const storedHours = instructors.find(({ id }) => id === memberId)?.workingHours ?? null;
  const form = useEditForm(saveWorkingHoursSchema, { workingHours: storedHours }, { memberId });
  const workingHours = useWatch({ control: form.control, name: 'workingHours' });
  const [editedDay, setEditedDay] = useState(null);
  const submission = useSubmit(saveWorkingHours, {
    successMessage: 'Working hours saved',
    onSuccess: () => navigation.goBack(),
  });

  const setDays = (days) => form.setValue('workingHours', days && sortBy(days, ['weekday']), { shouldDirty: true });
  const buildDay = (weekday) => ({
    startMinute: organization.openingMinute,
    endMinute: organization.closingMinute,
    ...workingHours?.[0],
    weekday,
  });

  function handleHoursSelect(hours, isForAllDays) {
    setDays(
      workingHours.map((day) => (isForAllDays || day.weekday === editedDay.weekday ? { ...day, ...hours } : day)),
    );
  }

  function renderDay(name, weekday) {
    const day = workingHours.find((candidate) => candidate.weekday === weekday);
    return (
      <View key={name} style={styles.day}>
        <View style={styles.name}>
          <CheckboxRow
            title={WEEKDAY_LABELS[weekday]}
            aria-label={name}
            isChecked={Boolean(day)}
            onChange={(isChecked) =>
              setDays(isChecked ? [...workingHours, buildDay(weekday)] : without(workingHours, day))
            }
          />
        </View>
        {day ? (
          <TextButton
            label={formatWorkingDay(day)}
            accessibilityLabel={`${name}: ${formatWorkingDay(day)}`}
            onPress={() => setEditedDay(day)}
          />
        ) : (
          <Hint>Off</Hint>
        )}
      </View>
    );
  }

  return (
    <FormScreen
      title="Working hours"
      form={form}
      submission={submission}
      submitLabel="Save hours"
      disabledReason={workingHours?.length === 0 ? 'Choose at least one day' : null}
    >
      <Card isList>
        <SwitchRow
          label="Set working hours"
          detail="Outside them, only the instructor and the front desk can book."
          value={Boolean(workingHours)}
          onChange={(isOn) => setDays(isOn ? (storedHours ?? USUAL_WEEKDAYS.map(buildDay)) : null)}
        />
      </Card>
      {workingHours && <Card isList>{WEEKDAY_NAMES.map(renderDay)}</Card>}
      <Hint isCentered>Lessons that are already booked stay.</Hint>
      {editedDay && (
        <WorkingDaySheet
          title={WEEKDAY_NAMES[editedDay.weekday]}
          day={editedDay}
          onSelect={handleHoursSelect}
          onClose={() => setEditedDay(null)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, minWidth: 88 },
});
