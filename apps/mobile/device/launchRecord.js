import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/**
 * Android starts an app from Recents with the link or notification that first started it. This record holds the one
 * that has been acted on, so that it is not acted on again.
 */
export function createLaunchRecord(name) {
  const storageKey = `ramplight:launch:${name}`;
  return {
    /** A launch with anything else clears the record, since Recents then repeats that launch. */
    async isConsumed(value) {
      const isRepeat =
        Platform.OS === 'android' && value !== null && (await AsyncStorage.getItem(storageKey)) === value;
      if (!isRepeat) {
        await AsyncStorage.removeItem(storageKey);
      }
      return isRepeat;
    },
    markConsumed: (value) => AsyncStorage.setItem(storageKey, value),
  };
}
