import {
  countDaysBetween,
  formatDate,
  formatTimeRange,
  getInitialStatus,
  getLastBookableDate,
  getLocalDate,
} from '@ramplight/domain';
import { useForm, useWatch } from 'react-hook-form';
import { StepperField } from '../../components/form';
import {
  Card,
  DateTile,
  ErrorNotice,
  Hint,
  IconTile,
  ListRow,
  PendingContent,
  Screen,
  StatusChip,
  SubmitButton,
} from '../../components/ui';
import { useFinishBooking } from '../../hooks/useFinishBooking';
import { useMemberName } from '../../hooks/useMemberName';
import { useRequest } from '../../hooks/useRequest';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { createSeries, previewSeries } from '../../lib/api/bookings';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { describeKnownConflict } from '../../lib/text/errorMessages';

const DEFAULT_WEEK_COUNT = 4;

const REFUSAL_CHIPS = {
  slot_taken: { label: 'Taken', tone: 'neutral' },
  not_eligible: { label: 'Not eligible', tone: 'error' },
  member_on_hold: { label: 'On hold', tone: 'error' },
  booking_limit: { label: 'Over the limit', tone: 'warning' },
};

function getOccurrenceChip(error) {
  if (!error) {
    return { label: 'Free', tone: 'success' };
  }
  return REFUSAL_CHIPS[error.code] ?? { label: 'Not available', tone: 'neutral' };
}

function describeOutcome({ results }, participle) {
  const bookedCount = results.filter(({ error }) => !error).length;
  return bookedCount === results.length
    ? `${formatCount(bookedCount, 'week')} ${participle}`
    : `${bookedCount} of ${results.length} weeks ${participle}. The rest were just taken.`;
}

/** Previews `params.draft` on the following weeks and books the free ones. */
export function WeeklySeriesScreen({ route }) {
  const { draft } = route.params;
  const { organization, member, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const isRequest = getInitialStatus(draft, ruleContext) === 'requested';
  const finishBooking = useFinishBooking();
  const instructorName = useMemberName(draft.instructorId);
  const otherPilotName = useMemberName(draft.memberId === member.id ? null : draft.memberId);
  const firstDate = getLocalDate(draft.startAt, timeZone);
  const maxWeekCount = Math.max(1, Math.floor(countDaysBetween(firstDate, getLastBookableDate(ruleContext)) / 7) + 1);

  const form = useForm({ defaultValues: { weekCount: Math.min(DEFAULT_WEEK_COUNT, maxWeekCount) } });
  const weekCount = useWatch({ control: form.control, name: 'weekCount' });
  const preview = useRequest(previewSeries, { ...draft, weekCount: maxWeekCount });
  const occurrences = preview.data?.occurrences.slice(0, weekCount);
  const weekIndexes = occurrences?.filter(({ error }) => !error).map(({ weekIndex }) => weekIndex) ?? [];

  function handleSuccess({ results }) {
    const firstBooked = results.find(({ error }) => !error);
    return firstBooked ? finishBooking(firstBooked) : preview.retry();
  }

  const submission = useSubmit(createSeries, {
    successMessage: (result) => describeOutcome(result, isRequest ? 'requested' : 'booked'),
    onSuccess: handleSuccess,
  });
  const footer = occurrences && (
    <>
      <ErrorNotice error={submission.error} />
      <SubmitButton
        submission={submission}
        label={`${isRequest ? 'Request' : 'Book'} ${formatCount(weekIndexes.length, 'week')}`}
        disabledReason={weekIndexes.length === 0 ? 'No week is free' : null}
        onPress={() => submission.submit({ ...draft, weekIndexes })}
      />
    </>
  );

  return (
    <Screen title="Repeat weekly" footer={footer}>
      <Card isList>
        <ListRow
          leading={<IconTile icon="repeat" />}
          title={`${formatDate(firstDate, 'EEEE')}s, ${formatTimeRange(draft, timeZone)}`}
          detail={joinParts(otherPilotName, formatAircraftName(draft, aircraftById), instructorName ?? 'Solo')}
        />
      </Card>
      <StepperField form={form} name="weekCount" label="Weeks" minimum={1} maximum={maxWeekCount} />
      <Hint>
        You can book up to {formatCount(organization.maxDaysAhead, 'day')} ahead. Weeks that aren't free are left out.
      </Hint>
      {occurrences ? (
        <Card isList>
          {occurrences.map(({ weekIndex, startAt, error }) => {
            const date = getLocalDate(startAt, timeZone);
            return (
              <ListRow
                key={weekIndex}
                leading={<DateTile date={date} tone={error ? 'neutral' : 'primary'} />}
                title={formatDate(date, 'MMMM d')}
                detail={error && describeKnownConflict(error, otherPilotName).title}
                status={<StatusChip {...getOccurrenceChip(error)} />}
              />
            );
          })}
        </Card>
      ) : (
        <PendingContent source={preview} isCompact />
      )}
    </Screen>
  );
}
