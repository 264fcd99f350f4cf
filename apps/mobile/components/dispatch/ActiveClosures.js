import { formatInterval } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { useOpenClosures } from '../../hooks/useUnavailabilities';
import { deleteUnavailability } from '../../lib/api/availability';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { InlineActions, Notice, RequestButton } from '../ui';

/** The closures that still block bookings, each of which can be lifted. */
export function ActiveClosures() {
  const { timeZone } = useSession();
  const closures = useOpenClosures();

  return closures.map((closure) => (
    <Notice
      key={closure.id}
      tone="warning"
      icon="weather-pouring"
      title={getUnavailabilityTitle(closure)}
      detail={formatInterval(closure, timeZone)}
    >
      <InlineActions>
        <RequestButton
          color="warning"
          label="Reopen"
          request={deleteUnavailability}
          input={{ unavailabilityId: closure.id }}
          successMessage="Closure lifted. Flights that it changed stay as they are."
        />
      </InlineActions>
    </Notice>
  ));
}
