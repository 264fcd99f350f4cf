import { useState } from 'react';
import { SquawkRow } from '../../components/aircraft/SquawkRow';
import { DepartureChecks } from '../../components/dispatch/DepartureChecks';
import { OutReadingFields } from '../../components/dispatch/OutReadingFields';
import { FormScreen } from '../../components/form';
import { HoldNotice } from '../../components/members/HoldNotice';
import {
  Button,
  Card,
  CheckboxRow,
  ErrorNotice,
  Hint,
  Icon,
  ListRow,
  PendingScreen,
  Section,
} from '../../components/ui';
import { useAircraftSquawks } from '../../hooks/useAircraftSquawks';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useCheckOut } from '../../hooks/useCheckOut';
import { useFinishBooking } from '../../hooks/useFinishBooking';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { useSession } from '../../hooks/useSession';
import { formatAircraftName } from '../../lib/text/bookingText';

/** A pilot's check-out of their own solo flight. */
export function SelfCheckOutScreen({ route }) {
  const { organization, aircraftById } = useSession();
  const callPhone = useCallPhone();
  const finishBooking = useFinishBooking();
  const { booking, change } = useOpenedBooking('checkOut', route.params.booking);
  const squawkSource = useAircraftSquawks(booking.aircraftId);
  const [readSquawkIds, setReadSquawkIds] = useState([]);
  const checkOut = useCheckOut(booking, {
    extraInput: { readSquawkIds },
    onSuccess: () => finishBooking({ bookingId: booking.id }),
  });
  const { aircraft, eligibility, dispatchError, isRefused, formProps } = checkOut;
  const title = `Check out ${formatAircraftName(booking, aircraftById)}`;
  const squawks = squawkSource.data;

  if (!eligibility || !squawks) {
    return <PendingScreen title={title} source={squawkSource} shape="form" />;
  }

  const hasReadSquawks = squawks.every(({ id }) => readSquawkIds.includes(id));
  const offersCall = organization.phone && (isRefused || formProps.submission.error);

  return (
    <FormScreen
      title={title}
      {...formProps}
      change={change}
      submitIcon={aircraft.hasKeyInstructions ? 'key-variant' : 'airplane-takeoff'}
      submitLabel={aircraft.hasKeyInstructions ? 'Check out and get the key' : 'Check out'}
      disabledReason={formProps.disabledReason ?? (hasReadSquawks ? null : 'Read the squawks first')}
      footerContent={
        offersCall && (
          <Button
            variant="outlined"
            icon="phone"
            label={`Call the school: ${organization.phone}`}
            onPress={() => callPhone(organization.phone)}
          />
        )
      }
    >
      <ErrorNotice error={dispatchError} />
      <HoldNotice memberId={booking.memberId} />
      <DepartureChecks booking={booking} {...checkOut} />
      <Section title="Squawks">
        <Card isList>
          {squawks.map((squawk) => (
            <SquawkRow key={squawk.id} squawk={squawk} />
          ))}
          {squawks.length > 0 ? (
            <CheckboxRow
              title="I have read the squawks"
              isChecked={hasReadSquawks}
              onChange={(isChecked) => setReadSquawkIds(isChecked ? squawks.map(({ id }) => id) : [])}
            />
          ) : (
            <ListRow leading={<Icon name="check-circle" color="success" />} title="No open squawks" />
          )}
        </Card>
      </Section>
      <Section title="Readings on the panel">
        <OutReadingFields form={formProps.form} aircraft={aircraft} />
        <Hint>Not at the aircraft yet? You can correct them until you check in.</Hint>
      </Section>
    </FormScreen>
  );
}
