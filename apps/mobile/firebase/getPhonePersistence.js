import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the session across restarts. */
export function getPhonePersistence() {
  return getReactNativePersistence(AsyncStorage);
}
