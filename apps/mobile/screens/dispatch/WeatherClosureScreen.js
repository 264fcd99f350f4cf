import {
  closeForWeatherSchema,
  getClosureSearchRange,
  getHeldInterval,
  getInstant,
  getSlotStart,
  HOUR_MS,
  isBlockedBy,
} from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { BookingList } from '../../components/booking/BookingList';
import { CancellationProgress } from '../../components/booking/CancellationProgress';
import { ActiveClosures } from '../../components/dispatch/ActiveClosures';
import { ChoiceField, FormScreen, IntervalFields, SwitchField, TextField } from '../../components/form';
import { Card, Hint, PendingContent, Section } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { closeForWeather } from '../../lib/api/availability';
import { getBookingsByStatusQuery, getScheduledBookingsQuery } from '../../lib/api/bookings';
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
    shouldBlock: true,
    note: '',
  });
  const { startAt, endAt, scope, shouldBlock } = useWatch({ control: form.control });
  const closure = { resourceId: scope, startAt, endAt };
  const subscription = useSubscription({
    candidates: getScheduledBookingsQuery(getClosureSearchRange(closure)),
    checkedOut: getBookingsByStatusQuery('checked_out'),
  });
  const openFlights = (subscription.partialData.checkedOut ?? []).filter((booking) =>
    isBlockedBy({ ...booking, ...getHeldInterval(booking, ruleContext) }, closure, timeZone, aircraftById),
  );
  const bookings = subscription.data?.candidates.filter((booking) =>
    isBlockedBy(booking, closure, timeZone, aircraftById),
  );
  const submission = useSubmit(closeForWeather, {
    successMessage: 'Closed for weather',
    onSuccess: () => navigation.goBack(),
  });
  const hasNoEffect = bookings?.length === 0 && !shouldBlock;
  const pendingReason = subscription.error ? "The flights didn't load" : 'Finding the flights…';

  return (
    <FormScreen
      title="Weather closure"
      form={form}
      submission={submission}
      footerContent={<CancellationProgress />}
      submitVariant="destructive"
      submitLabel={bookings?.length > 0 ? `Cancel ${formatCount(bookings.length, 'flight')}` : 'Block this time'}
      disabledReason={(!bookings && pendingReason) || (hasNoEffect && 'No flights to cancel') || null}
      onSubmit={(values) =>
        submission.submit({
          ...values,
          affectedBookings: { bookingIds: bookings.map(({ id }) => id), shouldCancel: true },
        })
      }
    >
      <ActiveClosures />
      <IntervalFields form={form} />
      <ChoiceField form={form} name="scope" label="Close for" options={SCOPE_OPTIONS} />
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
      <Section title="Flights to cancel">
        {!bookings && <PendingContent source={subscription} shape="rows" isCompact />}
        {bookings?.length > 0 && <BookingList bookings={bookings} onSelect={null} />}
        {bookings && (
          <Hint>
            {bookings.length > 0
              ? 'Late cancellations are waived. Each pilot is told and offered the next free times.'
              : 'No flights are booked in this time.'}
          </Hint>
        )}
      </Section>
    </FormScreen>
  );
}
