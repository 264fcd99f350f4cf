import { isLongerThanBooking, sumHours } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { findReadingErrors } from '../lib/readingErrors';
import { useSchemaForm } from './useSchemaForm';
import { useSession } from './useSession';

/**
 * The form of a check-in, a correction or a recorded flight. `flight` is the booking with the values typed so far.
 * The form's `instructorTime` is without the ground time, and `buildInput(values)` adds that.
 */
export function useReadingsForm(schema, booking, defaultValues) {
  const { aircraftById } = useSession();
  const form = useSchemaForm(schema, { isLongFlightConfirmed: false, groundTime: null, ...defaultValues }, (values) =>
    findReadingErrors({ ...booking, ...values }, aircraftById.get({ ...booking, ...values }.aircraftId)),
  );
  function buildInput(values) {
    const { aircraftId, instructorId } = { ...booking, ...values };
    const hasGroundTime = aircraftId && instructorId && values.instructorTime !== null && values.groundTime > 0;
    return hasGroundTime ? { ...values, instructorTime: sumHours([values.instructorTime, values.groundTime]) } : values;
  }

  const flight = { ...booking, ...buildInput(useWatch({ control: form.control })) };
  const disabledReason =
    isLongerThanBooking(flight) && !flight.isLongFlightConfirmed ? 'Confirm the readings first' : null;
  return { form, flight, buildInput, disabledReason };
}
