import {
  checkOutFormSchema,
  findAircraftDispatchError,
  formatDecimal,
  isOverridable,
  isStaff,
  subtractHours,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useFlightReadiness } from '../../hooks/useFlightReadiness';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { useStableValue } from '../../hooks/useStableValue';
import { useSubmit } from '../../hooks/useSubmit';
import { getBookingReference } from '../../lib/api/bookings';
import { checkOutBooking } from '../../lib/api/dispatch';
import { findMissingReadings } from '../../lib/readingErrors';
import { formatHours, formatRelativeTime } from '../../lib/text/commonText';
import { SquawkSection } from '../aircraft/SquawkSection';
import { CheckRow } from '../booking/CheckRow';
import { FormSheet, NumberField, TextField } from '../form';
import { Card, ErrorNotice, Notice, Row } from '../ui';
import { AccountNoNotice } from './AccountNoNotice';

function describeGap(reading, lastReading) {
  if (!Number.isFinite(reading) || reading === lastReading) {
    return null;
  }
  const gapHours = subtractHours(reading, lastReading);
  return `${formatHours(Math.abs(gapHours))} ${gapHours > 0 ? 'above' : 'below'} its last reading, ${formatDecimal(lastReading)}`;
}

function findFieldErrors(values, { aircraft, requiresOverride }) {
  return {
    ...(aircraft && findMissingReadings(values, ['hobbsOut', 'tachOut'])),
    ...(requiresOverride && !values.overrideReason.trim() && { overrideReason: 'Give a reason for the override.' }),
  };
}

export function CheckOutSheet({ booking, change, onClose }) {
  const { member, timeZone, aircraftById } = useSession();
  const today = useToday();
  const isEarly = useNow() < booking.startAt;
  const summary = useBookingSummary(booking);
  const { eligibility, pilot } = useFlightReadiness(booking);
  const aircraft = aircraftById.get(booking.aircraftId);
  const aircraftError =
    aircraft && aircraft.openBookingId !== booking.id ? findAircraftDispatchError(aircraft, today) : null;
  const isIneligible = eligibility?.isEligible === false;
  const requiresOverride = isIneligible && isStaff(member) && isOverridable(eligibility);
  const problems =
    eligibility?.checks.filter(
      ({ result, kind }) => result === 'failed' || (result === 'warning' && kind !== 'night_landings'),
    ) ?? [];

  const defaultValues = { hobbsOut: aircraft?.hobbs ?? null, tachOut: aircraft?.tach ?? null, overrideReason: '' };
  const form = useSchemaForm(checkOutFormSchema, defaultValues, (values) =>
    findFieldErrors(values, { aircraft, requiresOverride }),
  );
  // The prefill follows the meters, which change when the previous flight is checked in or the aircraft is replaced.
  const meters = useStableValue({ aircraftId: aircraft?.id, ...pick(defaultValues, ['hobbsOut', 'tachOut']) });
  useEffect(() => {
    form.resetField('hobbsOut', { defaultValue: meters.hobbsOut });
    form.resetField('tachOut', { defaultValue: meters.tachOut });
  }, [form, meters]);
  const [hobbsOut, tachOut] = useWatch({ control: form.control, name: ['hobbsOut', 'tachOut'] });
  const gaps = aircraft
    ? Object.entries({ Hobbs: describeGap(hobbsOut, aircraft.hobbs), Tach: describeGap(tachOut, aircraft.tach) })
    : [];
  const submission = useSubmit(checkOutBooking, { successMessage: 'Checked out', onSuccess: onClose });
  const routineLabel = isEarly ? 'Check out early' : 'Check out';

  return (
    <FormSheet
      title={`Check out ${aircraft?.registration ?? 'ground lesson'}`}
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel={requiresOverride ? 'Override and check out' : routineLabel}
      disabledReason={aircraftError || (isIneligible && !requiresOverride) ? "Can't be checked out yet" : null}
      onSubmit={(values) =>
        submission.submit({
          ...getBookingReference(booking),
          ...values,
          isEarlyConfirmed: isEarly || submission.error?.code === 'early_check_out_unconfirmed',
        })
      }
      change={change}
      onClose={onClose}
    >
      <ErrorNotice error={aircraftError} />
      {problems.length > 0 && (
        <Card isList>
          {problems.map((check) => (
            <CheckRow key={check.key} check={check} />
          ))}
        </Card>
      )}
      {requiresOverride && (
        <TextField
          form={form}
          name="overrideReason"
          label="Reason for the override"
          hint="It goes into the booking's history."
        />
      )}
      {aircraft && (
        <Row isEven gap={12}>
          <NumberField form={form} name="hobbsOut" label="Hobbs out" nextName="tachOut" />
          <NumberField form={form} name="tachOut" label="Tach out" />
        </Row>
      )}
      {gaps.map(
        ([meter, gap]) =>
          gap && <Notice key={meter} tone="warning" icon="counter" title={`${meter} gap`} detail={`This is ${gap}.`} />,
      )}
      <AccountNoNotice pilot={pilot} />
      <SquawkSection aircraftId={booking.aircraftId} />
      {isEarly && (
        <Notice
          tone="primary"
          icon="clock-outline"
          title={`This booking starts ${formatRelativeTime(booking.startAt, today, timeZone)}`}
        />
      )}
    </FormSheet>
  );
}
