import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getFlightKeyQuery } from '../../lib/flightKeys';
import { KeyCard } from '../aircraft/KeyCard';
import { PendingContent } from '../ui';

/** Where the key is, for those on a flight that is out. */
export function FlightKey({ booking }) {
  const { aircraftById } = useSession();
  const subscription = useSubscription({ instructions: getFlightKeyQuery(booking, aircraftById) });

  if (!subscription.data) {
    return <PendingContent source={subscription} shape="rows" isCompact />;
  }

  return subscription.data.instructions && <KeyCard text={subscription.data.instructions.text} />;
}
