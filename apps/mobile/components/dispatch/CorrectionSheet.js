import { formatDecimal, getFlightInstructionTime, getInheritedCorrections, METERS } from '@ramplight/domain';
import { correctionFormSchema, READING_FIELDS } from '@ramplight/domain/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact, pick, pickBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useMemberName } from '../../hooks/useMemberName';
import { useReadingsForm } from '../../hooks/useReadingsForm';
import { useSession } from '../../hooks/useSession';
import { useStableValue } from '../../hooks/useStableValue';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingReference, getNextFlightQuery } from '../../lib/api/bookings';
import { correctReadings } from '../../lib/api/dispatch';
import { METER_LABELS } from '../../lib/text/aircraftText';
import { LowReadingNotice } from '../aircraft/LowReadingNotice';
import { FormSheet, SwitchField } from '../form';
import { Card, Hint } from '../ui';
import { OutMeterFields } from './OutMeterFields';
import { ReadingsFields } from './ReadingsFields';

const BILLED_STATES = ['pending', 'sent'];

function describeNextFlight(nextFlight, corrections, pilotName) {
  const changes = METERS.filter((meter) => `${meter}Out` in corrections).map(
    (meter) =>
      `${METER_LABELS[meter]} out ${formatDecimal(nextFlight[`${meter}Out`])} becomes ${formatDecimal(corrections[`${meter}Out`])}.`,
  );
  const isBilled = 'hobbsOut' in corrections && BILLED_STATES.includes(nextFlight.billingSyncState);
  return compact([
    `${pilotName ?? 'The next pilot'} left with this flight's readings.`,
    ...changes,
    isBilled && 'That flight is billed, so adjust it in your billing system too.',
  ]).join(' ');
}

export function CorrectionSheet({ booking, change, onClose }) {
  const navigation = useNavigation();
  const aircraft = useSession().aircraftById.get(booking.aircraftId);
  const summary = useBookingSummary(booking);
  const storedReadings = useStableValue({
    ...pick(booking, READING_FIELDS),
    ...(aircraft && { instructorTime: getFlightInstructionTime(booking) }),
  });
  const { form, flight, buildInput, disabledReason } = useReadingsForm(correctionFormSchema, booking, {
    ...storedReadings,
    isLowReadingConfirmed: false,
    shouldCorrectNextFlight: true,
  });
  const nextFlight = useSubscription({ flights: booking.aircraftId && getNextFlightQuery(booking) }).data?.flights?.[0];
  const nextPilotName = useMemberName(nextFlight?.memberId);
  const corrections = nextFlight
    ? pickBy(getInheritedCorrections({ flight: booking, correctedFlight: flight, nextFlight }), Number.isFinite)
    : {};
  const isInherited = Object.keys(corrections).length > 0;
  // After someone else's correction is loaded, the fields that this user has not edited follow it.
  useEffect(
    () => form.reset({ ...form.formState.defaultValues, ...storedReadings }, { keepDirtyValues: true }),
    [form, storedReadings],
  );
  const submission = useSubmit(correctReadings, {
    successMessage: 'Readings corrected',
    onSuccess() {
      onClose();
      navigation.navigate('BookingDetail', { bookingId: booking.id });
    },
  });

  return (
    <FormSheet
      title="Correct readings"
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel="Save correction"
      disabledReason={disabledReason}
      onSubmit={({ shouldCorrectNextFlight, ...values }) =>
        submission.submit({
          ...getBookingReference(booking),
          ...buildInput(values),
          nextFlight: isInherited && shouldCorrectNextFlight ? getBookingReference(nextFlight) : null,
        })
      }
      change={change}
      onClose={onClose}
    >
      {aircraft && <OutMeterFields form={form} aircraft={aircraft} nextName="hobbsIn" />}
      <LowReadingNotice
        decreases={submission.error?.code === 'low_reading_unconfirmed' ? [submission.error.details] : []}
        isConfirmed={flight.isLowReadingConfirmed}
        onChange={(value) => form.setValue('isLowReadingConfirmed', value)}
      />
      <ReadingsFields form={form} flight={flight} />
      {isInherited && (
        <Card isList>
          <SwitchField
            form={form}
            name="shouldCorrectNextFlight"
            label="Also correct the next flight"
            detail={describeNextFlight(nextFlight, corrections, nextPilotName)}
          />
        </Card>
      )}
      {BILLED_STATES.includes(booking.billingSyncState) && (
        <Hint>A correction isn't sent to billing. The booking will show the difference to adjust there.</Hint>
      )}
    </FormSheet>
  );
}
