import { listAllowedActions } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ACTION_APPEARANCES } from '../lib/text/bookingText';
import { useRuleContext } from './useSession';

/** Returns `startAction(action, booking)`, and the props of the BookingActionSheet that carries the action out. */
export function useBookingAction() {
  const navigation = useNavigation();
  const [current, setCurrent] = useState(null);

  const startAction = useCallback(
    (action, booking) => {
      setCurrent(action === 'reschedule' ? null : { action, booking });
      if (action === 'reschedule') {
        navigation.navigate('ChooseTime', { booking });
      }
    },
    [navigation],
  );

  return { startAction, actionSheetProps: { ...current, onAction: startAction, onClose: () => setCurrent(null) } };
}

/** Returns the action that moves a booking to its next status, if the member may perform it. */
export function usePrimaryAction(booking) {
  const ruleContext = useRuleContext();
  return booking && listAllowedActions(booking, ruleContext).find((action) => ACTION_APPEARANCES[action].isPrimary);
}
