import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/** While `isActive`, asks before the screen is left by its back button, Android's back or the iOS swipe. */
export function DiscardGuard({ isActive, message }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardSheet
        message={message}
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
