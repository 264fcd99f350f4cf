import { getLocalDate } from '@ramplight/domain';
import { useMemo, useState } from 'react';
import { SessionContext } from '../hooks/useSession';
import { useSubscription } from '../hooks/useSubscription';
import { getFleetQuery } from '../lib/api/aircraft';
import { getCurrencyDefinitionsQuery } from '../lib/api/currency';
import { getInstructorsQuery, getOwnMemberQuery, getProfileQuery } from '../lib/api/members';
import { getOrganizationQuery } from '../lib/api/organizations';
import { indexById } from '../lib/indexById';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { MemberNavigator } from './MemberNavigator';
import { NavigationRoot } from './NavigationRoot';

function buildSession(data, memberships, openedAt) {
  const timeZone = data.organization.timezone;
  return {
    ...data,
    memberships,
    timeZone,
    sessionDate: getLocalDate(openedAt, timeZone),
    aircraftById: indexById(data.fleet),
    definitionsById: indexById(data.currencyDefinitions),
  };
}

/** Loads what useSession provides, from the query cache first, and then shows the signed-in screens. */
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
  const [openedAt] = useState(Date.now);
  const session = useMemo(() => data && buildSession(data, memberships, openedAt), [data, memberships, openedAt]);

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
