import { BOOKING_DEFAULTS, isBillable, omitRetired } from '@ramplight/domain';
import { recordFlightSchema } from '@ramplight/domain/schemas';
import { compact, union } from 'es-toolkit';
import { PilotField } from '../../components/booking/PilotField';
import { AccountNoNotice } from '../../components/dispatch/AccountNoNotice';
import { OutMeterFields } from '../../components/dispatch/OutMeterFields';
import { ReadingsFields } from '../../components/dispatch/ReadingsFields';
import { FormScreen, IntervalFields, PickerPair, SelectField } from '../../components/form';
import { Card, Hint, ValueRow } from '../../components/ui';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { useReadingsForm } from '../../hooks/useReadingsForm';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingReference } from '../../lib/api/bookings';
import { recordFlight } from '../../lib/api/dispatch';
import { getProfileQuery } from '../../lib/api/members';
import { buildPastFlightValues, getLikelyReadings } from '../../lib/pastFlights';
import { GROUND_LESSON_OPTION, SOLO_OPTION, toAircraftOption, toMemberOption } from '../../lib/text/resourceOptions';

/** Records a flight that has happened: `params.booking`, the one in `params.gap`, or any other. */
export function RecordFlightScreen({ navigation, route }) {
  const { aircraftId, gap } = route.params ?? {};
  const { organization, fleet, instructors, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const { booking, change } = useOpenedBooking('recordFlight', route.params?.booking);
  const firstAircraft = aircraftById.get(booking ? booking.aircraftId : (aircraftId ?? omitRetired(fleet)[0]?.id));
  const { form, flight, buildInput, disabledReason } = useReadingsForm(
    recordFlightSchema,
    BOOKING_DEFAULTS,
    buildPastFlightValues({ booking, aircraft: firstAircraft, gap }, ruleContext),
  );
  const { pilot } = useSubscription({ pilot: flight.memberId && getProfileQuery(flight.memberId) }).partialData;
  const submission = useSubmit(recordFlight, {
    successMessage: 'Flight recorded',
    onSuccess: () => navigation.goBack(),
  });
  const aircraft = aircraftById.get(flight.aircraftId);

  const aircraftOptions = [
    ...union(omitRetired(fleet), compact([firstAircraft])).map(toAircraftOption),
    GROUND_LESSON_OPTION,
  ];
  const instructorOptions = [SOLO_OPTION, ...instructors.map(toMemberOption)];

  function prefillReadings(id) {
    Object.entries(getLikelyReadings(aircraftById.get(id))).forEach(([name, value]) => form.setValue(name, value));
  }

  return (
    <FormScreen
      title="Record a flight"
      form={form}
      submission={submission}
      change={change}
      submitLabel="Record flight"
      disabledReason={pilot && !isBillable(pilot, organization) ? 'Account number needed' : disabledReason}
      onSubmit={(values) => submission.submit({ ...buildInput(values), ...(booking && getBookingReference(booking)) })}
    >
      {booking ? (
        <Card isList>
          <ValueRow label="Pilot" value={pilot?.fullName ?? '…'} />
        </Card>
      ) : (
        <PilotField form={form} />
      )}
      <AccountNoNotice pilot={pilot} />
      <PickerPair>
        <SelectField
          form={form}
          name="aircraftId"
          label="Aircraft"
          options={aircraftOptions}
          onValueChange={prefillReadings}
        />
        <SelectField form={form} name="instructorId" label="Instructor" options={instructorOptions} />
      </PickerPair>
      <IntervalFields form={form} isPast />
      {aircraft && <OutMeterFields form={form} aircraft={aircraft} nextName="hobbsIn" />}
      <ReadingsFields form={form} flight={flight} />
      <Hint isCentered>
        {organization.billingLinkEnabled
          ? 'It goes to billing as a check-in does.'
          : "The billing link is off, so it isn't sent."}
      </Hint>
    </FormScreen>
  );
}
