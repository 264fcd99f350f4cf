import { formatInterval } from '@ramplight/domain';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useOpenClosures } from '../../hooks/useUnavailabilities';
import { deleteUnavailability } from '../../lib/api/availability';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { InlineActions, Notice, RequestButton, TextButton } from '../ui';
import { ShortenClosureSheet } from './ShortenClosureSheet';

/** The closures that still block bookings, each of which can be lifted or shortened. */
export function ActiveClosures() {
  const { timeZone } = useSession();
  const closures = useOpenClosures();
  // The sheet outlives a closure that someone else lifts or extends, so that its request can say so.
  const [openedClosure, setOpenedClosure] = useState(null);

  return (
    <>
      {closures.map((closure) => (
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
            <TextButton requiresConnection color="warning" label="Shorten" onPress={() => setOpenedClosure(closure)} />
          </InlineActions>
        </Notice>
      ))}
      {openedClosure && (
        <ShortenClosureSheet
          closure={closures.find(({ id }) => id === openedClosure.id) ?? openedClosure}
          onClose={() => setOpenedClosure(null)}
        />
      )}
    </>
  );
}
