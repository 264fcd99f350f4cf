import { getLocalDate, indexById } from '@ramplight/domain';
import { useEffect, useMemo, useState } from 'react';
import { useStatusStore } from '../hooks/useServices';
import { SessionContext } from '../hooks/useSession';
import { useSubscription } from '../hooks/useSubscription';
import { getSessionQueries } from '../lib/api/session';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { MemberNavigator } from './MemberNavigator';
import { NavigationRoot } from './NavigationRoot';

/** Returns the earliest local date since the session opened. It moves back when the phone's clock turns out to be fast. */
function useSessionDate(timeZone) {
  const today = useStatusStore(({ now }) => timeZone && getLocalDate(now, timeZone));
  const [sessionDate, setSessionDate] = useState(today);
  if (today && (!sessionDate || today < sessionDate)) {
    setSessionDate(today);
  }
  return sessionDate;
}

function buildSession(data, memberships, sessionDate) {
  const timeZone = data.organization.timezone;
  return {
    ...data,
    memberships,
    timeZone,
    sessionDate,
    aircraftById: indexById(data.fleet),
    definitionsById: indexById(data.currencyDefinitions),
  };
}

/** Loads what useSession provides, from the query cache first, and then shows the signed-in screens. */
export function SessionGate({ membership, memberships, onRefused }) {
  const subscription = useSubscription(getSessionQueries(membership));
  const { data } = subscription;
  const sessionDate = useSessionDate(data?.organization.timezone);
  const session = useMemo(
    () => data && sessionDate && buildSession(data, memberships, sessionDate),
    [data, memberships, sessionDate],
  );

  const isRefused = subscription.errors.some(({ code }) => code === 'forbidden');
  useEffect(() => {
    if (isRefused) {
      onRefused(membership);
    }
  }, [isRefused, membership, onRefused]);

  if (!session) {
    return <StartupScreen source={subscription} />;
  }
  return (
    <SessionContext value={session}>
      {/* The key resets navigation, so a member whose role changes lands on the first screen of the new role. */}
      <NavigationRoot key={`${session.member.role}:${session.member.canMaintain}`}>
        <MemberNavigator />
      </NavigationRoot>
    </SessionContext>
  );
}
