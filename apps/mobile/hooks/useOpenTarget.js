import { isAdmin, isMaintainer, isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from './useSession';

/** Home, Schedule and Currency are tabs, except for staff. A mechanic has the Aircraft tab in place of Currency. */
function getMainRoute(screen, member) {
  const isTab = screen === 'Currency' ? !isMaintainer(member) : !isStaff(member);
  return isTab ? ['Tabs', { screen }, { pop: true }] : [screen];
}

/** Returns [routeName, params] for a notification's target. A target that came through a link has only strings. */
function getTargetRoute(target, member) {
  switch (target.type) {
    case 'booking':
      return ['BookingDetail', { bookingId: target.bookingId }];
    case 'rebook':
      return ['Rebook', { bookingId: target.bookingId }];
    case 'confirm': {
      const { aircraftId, instructorId = null } = target;
      const draft = {
        memberId: member.id,
        aircraftId,
        instructorId,
        startAt: Number(target.startAt),
        endAt: Number(target.endAt),
      };
      return ['ConfirmBooking', { draft }];
    }
    case 'deletionRequests':
      return isAdmin(member) ? ['DeletionRequests'] : getMainRoute('Home', member);
    case 'member':
      return isStaff(member) ? ['MemberDetail', { memberId: target.memberId }] : getMainRoute('Home', member);
    case 'aircraft':
      return isMaintainer(member)
        ? ['AircraftDetail', { aircraftId: target.aircraftId }]
        : getMainRoute('Home', member);
    case 'home':
      return getMainRoute('Home', member);
    default:
      return getMainRoute(target.type === 'currency' ? 'Currency' : 'Schedule', member);
  }
}

/** Returns the function that opens the screen for a target such as { type: 'booking', bookingId }. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const { member } = useSession();
  return useCallback((target) => navigation.navigate(...getTargetRoute(target, member)), [navigation, member]);
}
