import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Returns `startAction(action, booking)`, and the props of the BookingActionSheet that carries the action out. */
export function useBookingAction() {
  const navigation = useNavigation();
  const [current, setCurrent] = useState(null);

  const startAction = useCallback(
    (action, booking) => {
      setCurrent(action === 'reschedule' ? null : { action, booking });
      if (action === 'reschedule') {
        navigation.navigate('ChooseTime', { movedBooking: booking });
      }
    },
    [navigation],
  );

  return { startAction, actionSheetProps: { ...current, onAction: startAction, onClose: () => setCurrent(null) } };
}
