import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` in place of the default action of Android's back button, while `isEnabled`. */
export function useBackPress(onBack, isEnabled = true) {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = isEnabled ? BackHandler.addEventListener('hardwareBackPress', handleBackPress) : null;
    return () => subscription?.remove();
  }, [isEnabled]);
}
