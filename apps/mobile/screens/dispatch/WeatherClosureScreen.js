import {
  CLOSURE_REASON_LABELS,
  getClosureSearchRange,
  getHeldInterval,
  getInstant,
  getKeptLessonHours,
  getSlotStart,
  HOUR_MS,
  isBlockedBy,
  planClosure,
  UNAVAILABILITY_DEFAULTS,
} from '@ramplight/domain';
import { closeForWeatherSchema } from '@ramplight/domain/schemas';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { BookingList } from '../../components/booking/BookingList';
import { CancellationProgress } from '../../components/booking/CancellationProgress';
import { ActiveClosures } from '../../components/dispatch/ActiveClosures';
import { ClosurePlan } from '../../components/dispatch/ClosurePlan';
import { ChoiceField, FormScreen, IntervalFields, SwitchField, TextField } from '../../components/form';
import { Card, Hint, Notice, PendingContent, Section } from '../../components/ui';
import { usePendingBookings } from '../../hooks/usePendingBookings';
import { useReplacementData } from '../../hooks/useReplacementData';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { closeForWeather } from '../../lib/api/availability';
import { getBookingReference, getScheduledBookingsQuery } from '../../lib/api/bookings';
import { describeKeptLessons, getClosureLabel } from '../../lib/text/closureText';
import { formatCount, toOptions } from '../../lib/text/commonText';

const SCOPE_OPTIONS = toOptions({ all_flights: 'All flights', solo_flights: 'Solo only' });

/** From now, or from opening on a later date, until closing. */
function getDefaultInterval(date, { organization, now }) {
  const { timezone, openingMinute, closingMinute } = organization;
  const startAt = Math.max(getSlotStart(now, timezone), getInstant(date, openingMinute, timezone));
  return { startAt, endAt: Math.max(startAt + HOUR_MS, getInstant(date, closingMinute, timezone)) };
}

export function WeatherClosureScreen({ navigation, route }) {
  const { timeZone, aircraftById } = useSession();
  const today = useToday();
  const ruleContext = useRuleContext();
  const defaultInterval = getDefaultInterval(route.params?.date ?? today, ruleContext);
  const form = useSchemaForm(closeForWeatherSchema, {
    ...defaultInterval,
    scope: 'all_flights',
    reason: 'weather',
    shouldBlock: true,
    note: '',
  });
  const { startAt, endAt, scope, shouldBlock } = useWatch({ control: form.control });
  const [decisionsById, setDecisionsById] = useState({});
  const closure = { ...UNAVAILABILITY_DEFAULTS, resourceId: scope, startAt, endAt };
  const subscription = useSubscription({
    candidates: getScheduledBookingsQuery(getClosureSearchRange(closure)),
  });
  const openFlights = (usePendingBookings().data?.checkedOut ?? []).filter((booking) =>
    isBlockedBy({ ...booking, ...getHeldInterval(booking, ruleContext) }, closure, timeZone, aircraftById),
  );
  const bookings = subscription.data?.candidates.filter((booking) =>
    isBlockedBy(booking, closure, timeZone, aircraftById),
  );
  const factSource = useReplacementData(bookings ?? []);
  const plan = bookings && factSource.data && planClosure({ bookings, decisionsById, ...factSource.data }, ruleContext);
  const submission = useSubmit(closeForWeather, {
    successMessage: 'Closure saved',
    onSuccess: () => navigation.goBack(),
  });
  const keptHours = getKeptLessonHours(plan ?? []);
  const hasNoEffect = bookings?.length === 0 && !shouldBlock;
  const pendingSource = bookings ? factSource : subscription;
  const pendingReason = pendingSource.error ? "The flights didn't load" : 'Finding the flights…';

  function submitClosure(values) {
    const [cancelled, others] = partition(plan, ({ choice }) => choice === 'cancel');
    submission.submit({
      ...values,
      decisions: others.map(({ booking, choice, aircraftId }) => ({
        ...getBookingReference(booking),
        choice,
        aircraftId,
      })),
      affectedBookings: { bookingIds: cancelled.map(({ booking }) => booking.id), shouldCancel: true },
    });
  }

  return (
    <FormScreen
      title="Weather closure"
      form={form}
      submission={submission}
      footerContent={
        <>
          <CancellationProgress />
          {submission.error?.code === 'bookings_affected' && (
            <Notice
              tone="warning"
              title="The closure isn't in place yet"
              detail="Lessons that have left the list were already changed, and their pilots told."
            />
          )}
        </>
      }
      submitVariant="destructive"
      submitLabel={getClosureLabel(plan ?? [])}
      disabledReason={(!plan && pendingReason) || (hasNoEffect && 'No flights to cancel') || null}
      onSubmit={submitClosure}
    >
      <ActiveClosures />
      {keptHours > 0 && (
        <Notice
          tone="success"
          icon="school-outline"
          title={`Keeps ${formatCount(keptHours, 'lesson hour')}`}
          detail={describeKeptLessons(plan)}
        />
      )}
      <IntervalFields form={form} />
      <ChoiceField form={form} name="scope" label="Close for" options={SCOPE_OPTIONS} />
      <ChoiceField form={form} name="reason" label="Reason" options={toOptions(CLOSURE_REASON_LABELS)} />
      <Card isList>
        <SwitchField form={form} name="shouldBlock" label="Block new bookings in this time" />
      </Card>
      <TextField
        form={form}
        name="note"
        label="Note for pilots (optional)"
        hint="It goes into their notification and e-mail."
      />
      {openFlights.length > 0 && (
        <Section title="In the air now">
          <BookingList bookings={openFlights} />
          <Hint>These aren't cancelled or told. Open one to reach its pilot.</Hint>
        </Section>
      )}
      <Section title={plan?.length > 0 ? formatCount(plan.length, 'flight') : 'Flights'}>
        {!plan && <PendingContent source={pendingSource} shape="rows" isCompact />}
        {plan?.length === 0 && <Hint>No flights are booked in this time.</Hint>}
        {plan?.length > 0 && (
          <ClosurePlan
            plan={plan}
            isLocked={submission.isUnresolved}
            facts={factSource.data}
            onDecision={(bookingId, decision) => setDecisionsById({ ...decisionsById, [bookingId]: decision })}
          />
        )}
      </Section>
    </FormScreen>
  );
}
