import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState } from 'react';
import { useServices, useSessionStore } from '../hooks/useServices';
import { useSubscription } from '../hooks/useSubscription';
import { getMembershipsQuery } from '../lib/api/organizations';
import { clearOtherOrganizationEntries } from '../lib/queryCache';
import { OrganizationPickerScreen } from '../screens/auth/OrganizationPickerScreen';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { SessionGate } from './SessionGate';

/** Returns the organization to open: the one a notification names, the last one used, or the only one. */
function chooseMembership(activeMemberships, linkedOrgId, selectedOrgId) {
  const findMembership = (orgId) => activeMemberships.find(({ id }) => id === orgId);
  const onlyMembership = activeMemberships.length === 1 ? activeMemberships[0] : undefined;
  return findMembership(linkedOrgId) ?? findMembership(selectedOrgId) ?? onlyMembership;
}

/** Removes what the phone keeps for organizations that the user no longer belongs to. */
function useLostMembershipCleanup(userId, activeOrgIds) {
  const { device, sessionStore } = useServices();
  useEffect(() => {
    if (!activeOrgIds) {
      return;
    }
    clearOtherOrganizationEntries(userId, activeOrgIds);
    const { orgId, selectOrganization } = sessionStore.getState();
    if (orgId && !activeOrgIds.includes(orgId)) {
      device.notifications.clearAll();
      selectOrganization(null);
    }
  }, [userId, activeOrgIds, device, sessionStore]);
}

export function MembershipGate({ userId }) {
  const selectedOrgId = useSessionStore((state) => state.orgId);
  const linkedOrgId = useSessionStore((state) => state.pendingLink?.parameters.orgId);
  const selectOrganization = useSessionStore((state) => state.selectOrganization);
  const subscription = useSubscription({ memberships: getMembershipsQuery(userId) });
  const memberships = subscription.data?.memberships;
  // The rules can refuse a member before the membership shows it. A record that changes afterwards is tried again.
  const [refusedMembership, setRefusedMembership] = useState(null);
  const activeMemberships = useMemo(
    () => memberships?.filter((candidate) => candidate.active && candidate !== refusedMembership),
    [memberships, refusedMembership],
  );
  const formerMemberships = useMemo(() => memberships?.filter(({ active }) => !active), [memberships]);
  const activeOrgIds = useMemo(() => activeMemberships?.map(({ id }) => id), [activeMemberships]);
  const membership = activeMemberships && chooseMembership(activeMemberships, linkedOrgId, selectedOrgId);

  useLostMembershipCleanup(userId, subscription.isLive || refusedMembership ? activeOrgIds : undefined);
  useEffect(() => {
    if (membership && membership.id !== selectedOrgId) {
      selectOrganization(membership.id);
    }
  }, [membership, selectedOrgId, selectOrganization]);

  if (activeMemberships && !membership) {
    return (
      <BottomSheetModalProvider>
        <OrganizationPickerScreen memberships={activeMemberships} formerMemberships={formerMemberships} />
      </BottomSheetModalProvider>
    );
  }
  if (!membership || membership.id !== selectedOrgId) {
    return <StartupScreen source={subscription} />;
  }
  return (
    <SessionGate
      key={membership.id}
      membership={membership}
      memberships={activeMemberships}
      onRefused={setRefusedMembership}
    />
  );
}
