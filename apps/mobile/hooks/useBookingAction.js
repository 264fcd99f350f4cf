import { isSelfDispatcher } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from './useSession';

/** Returns [routeName, params] for an action that has a screen of its own, and otherwise null. */
function findActionRoute(action, booking, member) {
  const routes = {
    reschedule: ['ChooseTime', { movedBooking: booking }],
    recordFlight: ['RecordFlight', { booking }],
    checkOut: isSelfDispatcher(booking, member) ? ['SelfCheckOut', { booking }] : null,
  };
  return routes[action] ?? null;
}

/** Returns `startAction(action, booking)`, and the props of the BookingActionSheet that carries the action out. */
export function useBookingAction() {
  const navigation = useNavigation();
  const { member } = useSession();
  const [current, setCurrent] = useState(null);

  const startAction = useCallback(
    (action, booking) => {
      const route = findActionRoute(action, booking, member);
      setCurrent(route ? null : { action, booking });
      if (route) {
        navigation.navigate(...route);
      }
    },
    [navigation, member],
  );

  return { startAction, actionSheetProps: { ...current, onAction: startAction, onClose: () => setCurrent(null) } };
}
