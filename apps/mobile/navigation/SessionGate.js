import { useMemo } from 'react';
import { SessionContext } from '../hooks/useSession';
import { useSubscription } from '../hooks/useSubscription';
import { getFleetQuery } from '../lib/api/aircraft';
import { getCurrencyDefinitionsQuery } from '../lib/api/currency';
import { getInstructorsQuery, getOwnMemberQuery, getProfileQuery } from '../lib/api/members';
import { getOrganizationQuery } from '../lib/api/organizations';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { MemberNavigator } from './MemberNavigator';
import { NavigationRoot } from './NavigationRoot';

/** Loads what useSession provides, from the stored copy first, and then shows the signed-in screens. */
export function SessionGate({ membership, memberships }) {
  const subscription = useSubscription({
    organization: getOrganizationQuery(membership.id),
    member: getOwnMemberQuery(membership.memberId),
    profile: getProfileQuery(membership.memberId),
    fleet: getFleetQuery(),
    instructors: getInstructorsQuery(),
    currencyDefinitions: getCurrencyDefinitionsQuery(),
  });
  const { data } = subscription;
  const session = useMemo(
    () =>
      data && {
        ...data,
        memberships,
        timeZone: data.organization.timezone,
        aircraftById: new Map(data.fleet.map((aircraft) => [aircraft.id, aircraft])),
      },
    [data, memberships],
  );

  if (!session) {
    return <StartupScreen source={subscription} />;
  }
  return (
    <SessionContext value={session}>
      {/* The key resets navigation, so a member whose role changes lands on the first screen of the new role. */}
      <NavigationRoot key={session.member.role}>
        <MemberNavigator />
      </NavigationRoot>
    </SessionContext>
  );
}
