import { isLongerThanBooking } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { findReadingErrors } from '../lib/readingErrors';
import { useSchemaForm } from './useSchemaForm';
import { useSession } from './useSession';

/** The form of a check-in or correction. `flight` is the booking with the values typed so far. */
export function useReadingsForm(schema, booking, defaultValues) {
  const aircraft = useSession().aircraftById.get(booking.aircraftId);
  const form = useSchemaForm(schema, { isLongFlightConfirmed: false, ...defaultValues }, (values) =>
    findReadingErrors({ ...booking, ...values }, aircraft),
  );
  const flight = { ...booking, ...useWatch({ control: form.control }) };
  const disabledReason =
    isLongerThanBooking(flight) && !flight.isLongFlightConfirmed ? 'Confirm the readings first' : null;
  return { form, flight, disabledReason };
}
