import { isLongerThanBooking } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { findReadingErrors } from '../lib/readingErrors';
import { useSchemaForm } from './useSchemaForm';
import { useSession } from './useSession';

/** The form of a check-in, a correction or a recorded flight. `flight` is the booking with the values typed so far. */
export function useReadingsForm(schema, booking, defaultValues) {
  const { aircraftById } = useSession();
  const form = useSchemaForm(schema, { isLongFlightConfirmed: false, ...defaultValues }, (values) =>
    findReadingErrors({ ...booking, ...values }, aircraftById.get({ ...booking, ...values }.aircraftId)),
  );
  const flight = { ...booking, ...useWatch({ control: form.control }) };
  const disabledReason =
    isLongerThanBooking(flight) && !flight.isLongFlightConfirmed ? 'Confirm the readings first' : null;
  return { form, flight, disabledReason };
}
