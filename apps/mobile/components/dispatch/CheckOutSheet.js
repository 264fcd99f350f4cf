import {
  checkOutFormSchema,
  findAircraftDispatchError,
  findDepartureConflict,
  hasCoordinates,
  isOverridable,
  isStaff,
  listMeterDecreases,
  listMeterFields,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useFlightReadiness } from '../../hooks/useFlightReadiness';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRuleContext, useSession, useSessionStart, useToday } from '../../hooks/useSession';
import { useStableValue } from '../../hooks/useStableValue';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getUnavailabilitiesQuery } from '../../lib/api/availability';
import { getBookingReference } from '../../lib/api/bookings';
import { checkOutBooking } from '../../lib/api/dispatch';
import { findMissingReadings } from '../../lib/readingErrors';
import { formatNearTime, formatRelativeTime } from '../../lib/text/commonText';
import { SquawkSection } from '../aircraft/SquawkSection';
import { CheckRow } from '../booking/CheckRow';
import { FormSheet, TextField } from '../form';
import { Card, ErrorNotice, Notice } from '../ui';
import { AccountNoNotice } from './AccountNoNotice';
import { OutReadingFields } from './OutReadingFields';

function findFieldErrors(values, { aircraft, requiresOverride }) {
  return {
    ...(aircraft && findMissingReadings(values, listMeterFields(aircraft, 'Out'))),
    ...(requiresOverride && !values.overrideReason.trim() && { overrideReason: 'Give a reason for the override.' }),
  };
}

export function CheckOutSheet({ booking, change, onClose }) {
  const { member, timeZone, aircraftById } = useSession();
  const today = useToday();
  const ruleContext = useRuleContext();
  const isEarly = ruleContext.now < booking.startAt;
  const unavailabilities = useSubscription({ list: getUnavailabilitiesQuery(useSessionStart()) }).data?.list ?? [];
  const summary = useBookingSummary(booking);
  const { eligibility, pilot } = useFlightReadiness(booking);
  const aircraft = aircraftById.get(booking.aircraftId);
  const isIneligible = eligibility?.isEligible === false;
  const requiresOverride = isIneligible && isStaff(member) && isOverridable(eligibility);
  const problems =
    eligibility?.checks.filter(
      ({ result, kind }) =>
        result === 'failed' ||
        (result === 'warning' && (kind !== 'night_landings' || hasCoordinates(ruleContext.organization))),
    ) ?? [];

  const defaultValues = {
    hobbsOut: aircraft?.hobbs ?? null,
    tachOut: aircraft?.tach ?? null,
    overrideReason: '',
    isLowReadingConfirmed: false,
  };
  const form = useSchemaForm(checkOutFormSchema, defaultValues, (values) =>
    findFieldErrors(values, { aircraft, requiresOverride }),
  );
  // The prefill follows the meters, which change when the previous flight is checked in or the aircraft is replaced.
  const meters = useStableValue({ aircraftId: aircraft?.id, ...pick(defaultValues, ['hobbsOut', 'tachOut']) });
  useEffect(() => {
    form.resetField('hobbsOut', { defaultValue: meters.hobbsOut });
    form.resetField('tachOut', { defaultValue: meters.tachOut });
  }, [form, meters]);
  const { hobbsOut, tachOut, isLowReadingConfirmed } = useWatch({ control: form.control });
  const isOutAlready = aircraft?.openBookingId === booking.id;
  const dispatchError =
    (aircraft && !isOutAlready && findAircraftDispatchError(aircraft, today, tachOut)) ||
    findDepartureConflict(booking, { unavailabilities, aircraftById }, ruleContext);
  const hasLowReading =
    Boolean(aircraft) && listMeterDecreases(aircraft, { hobbs: hobbsOut, tach: tachOut }).length > 0;
  const blockedReason = (dispatchError || (isIneligible && !requiresOverride)) && "Can't be checked out yet";
  const unconfirmedReason = hasLowReading && !isLowReadingConfirmed && 'Confirm the readings first';
  const submission = useSubmit(checkOutBooking, { successMessage: 'Checked out', onSuccess: onClose });
  const routineLabel = isEarly ? 'Check out early' : 'Check out';

  return (
    <FormSheet
      title={`Check out ${aircraft?.registration ?? 'ground lesson'}`}
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel={requiresOverride ? 'Override and check out' : routineLabel}
      disabledReason={blockedReason || unconfirmedReason || null}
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
      <ErrorNotice error={dispatchError} />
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
      {aircraft && <OutReadingFields form={form} aircraft={aircraft} />}
      <AccountNoNotice pilot={pilot} />
      <SquawkSection aircraftId={booking.aircraftId} />
      {isEarly && (
        <Notice
          tone="primary"
          icon="clock-outline"
          title={`This booking starts ${formatRelativeTime(booking.startAt, today, timeZone)}`}
          detail={`${aircraft?.registration ?? 'The time'} is held from now until ${formatNearTime(booking.endAt, today, timeZone)}.`}
        />
      )}
    </FormSheet>
  );
}
