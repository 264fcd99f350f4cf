import { useRoster } from './useRoster';
import { useSession } from './useSession';
import { combineSubscriptions } from './useSubscription';

/** Subscribes to the first admin's checklist as `data`. */
export function useSetupSteps() {
  const { organization, fleet } = useSession();
  const roster = useRoster();
  const steps = [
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
      isDone: roster.data?.length > 1,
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
  return combineSubscriptions([roster], steps);
}
