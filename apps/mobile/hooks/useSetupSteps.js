import { getProfilesQuery } from '../lib/api/members';
import { useSession } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns the first admin's checklist. The member step counts as done while the members load, so it never flashes. */
export function useSetupSteps() {
  const { organization, fleet } = useSession();
  const profiles = useSubscription({ profiles: getProfilesQuery() }).data?.profiles;
  return [
    {
      routeName: 'EditAircraft',
      icon: 'airplane',
      title: 'Add your aircraft',
      detail: 'Registration, type and meters',
      isDone: fleet.length > 0,
    },
    {
      routeName: 'EditMember',
      icon: 'account-group',
      title: 'Add your people',
      detail: 'Pilots, students and instructors',
      isDone: profiles?.length !== 1,
    },
    {
      routeName: 'EditRules',
      icon: 'clipboard-text-outline',
      title: 'Check the booking rules',
      detail: 'Notice, limits and approval',
      isDone: organization.areRulesReviewed,
    },
    {
      routeName: 'BillingLink',
      icon: 'receipt-text-outline',
      title: 'Link your billing system',
      detail: 'Or save it turned off',
      isDone: organization.isBillingReviewed,
    },
  ];
}
