import { formatInterval } from '@ramplight/domain';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useOpenClosures } from '../../hooks/useUnavailabilities';
import { deleteUnavailability } from '../../lib/api/availability';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { InlineActions, Notice, RequestButton, TextButton } from '../ui';
import { ShortenClosureSheet } from './ShortenClosureSheet';

function ActiveClosure({ closure }) {
  const { timeZone } = useSession();
  const [isShortening, setIsShortening] = useState(false);

  return (
    <Notice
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
        <TextButton requiresConnection color="warning" label="Shorten" onPress={() => setIsShortening(true)} />
      </InlineActions>
      {isShortening && <ShortenClosureSheet closure={closure} onClose={() => setIsShortening(false)} />}
    </Notice>
  );
}

/** The closures that still block bookings, each of which can be lifted or shortened. */
export function ActiveClosures() {
  return useOpenClosures().map((closure) => <ActiveClosure key={closure.id} closure={closure} />);
}
