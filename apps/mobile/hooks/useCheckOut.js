import {
  canOverrideDeparture,
  findAircraftDispatchError,
  findDepartureConflict,
  hasCoordinates,
  listMeterFields,
} from '@ramplight/domain';
import { checkOutFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { getBookingReference } from '../lib/api/bookings';
import { checkOutBooking } from '../lib/api/dispatch';
import { findMissingReadings, findUnconfirmedReason } from '../lib/readingErrors';
import { useFlightReadiness } from './useFlightReadiness';
import { useSchemaForm } from './useSchemaForm';
import { useRuleContext, useSession, useToday } from './useSession';
import { useStableValue } from './useStableValue';
import { useSubmit } from './useSubmit';
import { useUnavailabilities } from './useUnavailabilities';

function findFieldErrors(values, { aircraft, requiresOverride }) {
  return {
    ...(aircraft && findMissingReadings(values, listMeterFields(aircraft, 'Out'))),
    ...(requiresOverride && !values.overrideReason.trim() && { overrideReason: 'Give a reason for the override.' }),
  };
}

/** Returns the checks to show before a flight. A hold is left out, because HoldNotice shows it with its reason. */
function listProblems(checks, organization) {
  const isRelevantWarning = ({ result, kind }) =>
    result === 'warning' && (kind !== 'night_landings' || hasCoordinates(organization));
  return checks.filter(
    (check) => check.code !== 'member_on_hold' && (check.result === 'failed' || isRelevantWarning(check)),
  );
}

/** The checks, form and submission of a check-out. `formProps` go to its FormSheet or FormScreen. */
export function useCheckOut(booking, { extraInput, onSuccess }) {
  const { organization, member, aircraftById } = useSession();
  const today = useToday();
  const ruleContext = useRuleContext();
  const unavailabilities = useUnavailabilities();
  const { eligibility, pilot } = useFlightReadiness(booking);
  const aircraft = aircraftById.get(booking.aircraftId);
  const isEarly = ruleContext.now < booking.startAt;
  const isIneligible = eligibility?.isEligible === false;
  const requiresOverride = isIneligible && canOverrideDeparture(eligibility, booking, member);

  const meters = useStableValue({
    aircraftId: aircraft?.id,
    hobbsOut: aircraft?.hobbs ?? null,
    tachOut: aircraft?.tach ?? null,
  });
  const form = useSchemaForm(
    checkOutFormSchema,
    { ...pick(meters, ['hobbsOut', 'tachOut']), overrideReason: '', isLowReadingConfirmed: false },
    (values) => findFieldErrors(values, { aircraft, requiresOverride }),
  );
  // The prefill follows the meters, which change when the previous flight is checked in or the aircraft is replaced.
  useEffect(() => {
    form.resetField('hobbsOut', { defaultValue: meters.hobbsOut });
    form.resetField('tachOut', { defaultValue: meters.tachOut });
  }, [form, meters]);
  const values = useWatch({ control: form.control });

  const isOutAlready = aircraft?.openBookingId === booking.id;
  const dispatchError =
    (aircraft && !isOutAlready && findAircraftDispatchError(aircraft, today, values.tachOut)) ||
    findDepartureConflict(booking, { unavailabilities, aircraftById }, ruleContext);
  const isRefused = Boolean(dispatchError) || (isIneligible && !requiresOverride);
  const submission = useSubmit(checkOutBooking, { successMessage: 'Checked out', onSuccess });

  function submitCheckOut(formValues) {
    submission.submit({
      ...getBookingReference(booking),
      ...formValues,
      ...extraInput,
      isEarlyConfirmed: isEarly || submission.error?.code === 'early_check_out_unconfirmed',
    });
  }

  return {
    aircraft,
    pilot,
    eligibility,
    problems: listProblems(eligibility?.checks ?? [], organization),
    dispatchError,
    isEarly,
    isRefused,
    requiresOverride,
    formProps: {
      form,
      submission,
      disabledReason: isRefused ? "Can't be checked out yet" : findUnconfirmedReason(values, aircraft),
      onSubmit: submitCheckOut,
    },
  };
}
