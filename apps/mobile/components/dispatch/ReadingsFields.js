import {
  canFly,
  getBookedHours,
  getDefaultInstructorTime,
  getFlightInstructionTime,
  HOUR_MS,
  isLongerThanBooking,
} from '@ramplight/domain';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { formatLength } from '../../lib/text/timeText';
import { NumberField, StepperField, SwitchField } from '../form';
import { Card, Hint, Notice, Row } from '../ui';

/** The fields that check-in and correction share. Flight instruction follows the Hobbs time until someone changes it. */
export function ReadingsFields({ form, flight, asksNightLandings = true }) {
  const aircraft = useSession().aircraftById.get(flight.aircraftId);
  const [followsHobbs, setFollowsHobbs] = useState(
    flight.instructorTime === null ||
      (aircraft ? getFlightInstructionTime(flight) : flight.instructorTime) === getDefaultInstructorTime(flight),
  );
  const instructionFields = flight.instructorId && (
    <Row isEven gap={12}>
      <NumberField
        form={form}
        name="instructorTime"
        label={aircraft ? 'Flight instruction (h)' : 'Instructor time (h)'}
        onValueChange={() => setFollowsHobbs(false)}
      />
      {aircraft && <NumberField form={form} name="groundTime" label="Ground instruction (h)" />}
    </Row>
  );
  const defaultInstructorTime = flight.hobbsIn >= flight.hobbsOut ? getDefaultInstructorTime(flight) : null;

  useEffect(() => {
    if (followsHobbs) {
      form.setValue('instructorTime', defaultInstructorTime);
    }
  }, [form, followsHobbs, defaultInstructorTime]);

  const longFlightQuestion = isLongerThanBooking(flight) && (
    <>
      <Notice
        tone="warning"
        title="That is longer than the booking"
        detail={`It was booked for ${formatLength(getBookedHours(flight) * HOUR_MS)}. Check for a missing decimal point.`}
      />
      <Card isList>
        <SwitchField form={form} name="isLongFlightConfirmed" label="These readings are correct" />
      </Card>
    </>
  );

  if (!canFly(aircraft)) {
    return (
      <>
        {aircraft && <NumberField form={form} name="hobbsIn" label="Hobbs in" />}
        {instructionFields}
        {longFlightQuestion}
      </>
    );
  }
  return (
    <>
      <Row isEven gap={12}>
        <NumberField form={form} name="hobbsIn" label="Hobbs in" nextName="tachIn" />
        <NumberField form={form} name="tachIn" label="Tach in" nextName="fuelGal" />
      </Row>
      <Row isEven gap={12}>
        <StepperField
          form={form}
          name="dayLandingCount"
          label={aircraft.hasTailwheel ? 'Full-stop landings' : 'Day landings'}
        />
        {asksNightLandings && <StepperField form={form} name="nightLandingCount" label="Night, full stop" />}
      </Row>
      {aircraft.hasTailwheel && <Hint>In a tailwheel airplane, touch-and-goes don't count.</Hint>}
      {flight.nightLandingCount > 0 && <Hint>Night means from an hour after sunset to an hour before sunrise.</Hint>}
      <NumberField form={form} name="fuelGal" label="Fuel added (gal)" />
      {instructionFields}
      {longFlightQuestion}
    </>
  );
}
