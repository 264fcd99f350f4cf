import { CLOSURE_SCOPES, formatInterval } from '@ramplight/domain';
import { useNow, useSession } from '../../hooks/useSession';
import { useUnavailabilities } from '../../hooks/useUnavailabilities';
import { deleteUnavailability } from '../../lib/api/availability';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { InlineActions, Notice, RequestButton } from '../ui';

/** The closures that still block bookings, each of which can be lifted. */
export function ActiveClosures() {
  const { timeZone } = useSession();
  const now = useNow();
  const closures = useUnavailabilities().filter(
    ({ resourceId, endAt }) => CLOSURE_SCOPES.includes(resourceId) && endAt > now,
  );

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
          successMessage="Open for booking again"
        />
      </InlineActions>
    </Notice>
  ));
}
