import { formatInterval } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { joinStandby } from '../../lib/api/bookings';
import { formatAircraftName } from '../../lib/text/bookingText';
import { ConfirmSheet } from '../ui';

export function StandbySheet({ draft, onClose }) {
  const { timeZone, aircraftById } = useSession();
  return (
    <ConfirmSheet
      title={`${formatAircraftName(draft, aircraftById)} is taken`}
      subtitle={formatInterval(draft, timeZone)}
      message="Go on standby and we'll tell you if this time becomes free. It isn't held for you: the first to book it gets it."
      confirmLabel="Tell me if it frees up"
      request={joinStandby}
      input={draft}
      successMessage="You're on standby"
      onClose={onClose}
    />
  );
}
