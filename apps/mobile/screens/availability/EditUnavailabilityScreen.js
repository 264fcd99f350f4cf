import {
  addDaysToDate,
  getInstant,
  getLocalDate,
  getUnavailabilityFormValues,
  getWeekdayIndex,
  isStaff,
} from '@ramplight/domain';
import { saveUnavailabilitySchema } from '@ramplight/domain/schemas';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet';
import { ChoiceField, DateField, FormScreen, IntervalFields, TextField } from '../../components/form';
import { Card, SwitchRow } from '../../components/ui';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubmitWithReview } from '../../hooks/useSubmitWithReview';
import { saveUnavailability } from '../../lib/api/availability';
import { WEEKDAY_LABELS } from '../../lib/text/availabilityText';

const WEEKDAY_OPTIONS = WEEKDAY_LABELS.map((label, value) => ({ value, label }));
const DEFAULT_MINUTES = { start: 9 * 60, end: 17 * 60 };

const MECHANIC_REVIEW_PROPS = {
  isAnonymous: true,
  canKeep: true,
  canCancel: false,
  subtitle: 'The front desk is told, and moves or cancels them.',
};

function getNewValues(today, timeZone) {
  const tomorrow = addDaysToDate(today, 1);
  return {
    label: null,
    startAt: getInstant(tomorrow, DEFAULT_MINUTES.start, timeZone),
    endAt: getInstant(tomorrow, DEFAULT_MINUTES.end, timeZone),
    recurrence: null,
  };
}

export function EditUnavailabilityScreen({ navigation, route }) {
  const { memberId, aircraftId, unavailability } = route.params;
  const { member, timeZone } = useSession();
  const today = useToday();
  const form = useEditForm(
    saveUnavailabilitySchema,
    unavailability && getUnavailabilityFormValues(unavailability, timeZone),
    {
      memberId,
      aircraftId,
      unavailabilityId: unavailability?.id ?? null,
      ...(!unavailability && getNewValues(today, timeZone)),
    },
  );
  const [startAt, recurrence] = useWatch({ control: form.control, name: ['startAt', 'recurrence'] });
  const startDate = getLocalDate(startAt, timeZone);
  const submission = useSubmitWithReview(saveUnavailability, {
    successMessage: 'Time blocked',
    onSuccess: () => navigation.goBack(),
  });

  /** The weekday follows the start date until other days are chosen. */
  function handleStartDateChange(date) {
    if (isEqual(recurrence?.weekdays, [getWeekdayIndex(startDate)])) {
      form.setValue('recurrence.weekdays', [getWeekdayIndex(date)]);
    }
  }

  function handleRepeatChange(isWeekly) {
    form.setValue('recurrence', isWeekly ? { weekdays: [getWeekdayIndex(startDate)], untilDate: null } : null, {
      shouldDirty: true,
    });
  }

  return (
    <FormScreen title="Unavailable time" form={form} submission={submission} submitLabel="Save">
      {aircraftId && (
        <TextField form={form} name="label" label="Reason (optional)" hint="Everyone sees this on the grid." />
      )}
      <IntervalFields form={form} onStartDateChange={handleStartDateChange} />
      <Card isList>
        <SwitchRow label="Repeat every week" value={Boolean(recurrence)} onChange={handleRepeatChange} />
      </Card>
      {recurrence && (
        <>
          <ChoiceField form={form} name="recurrence.weekdays" label="On" options={WEEKDAY_OPTIONS} isMultiple />
          <DateField
            form={form}
            name="recurrence.untilDate"
            label="Until"
            minDate={startDate > today ? startDate : today}
            clearLabel="No end date"
          />
        </>
      )}
      {submission.review && (
        <AffectedBookingsSheet
          submission={submission}
          replacementParams={isStaff(member) && { aircraftId, instructorId: memberId }}
          {...(aircraftId && !isStaff(member) && MECHANIC_REVIEW_PROPS)}
        />
      )}
    </FormScreen>
  );
}
