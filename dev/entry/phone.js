import { phoneDevice } from '@ramplight/mobile/device/phoneDevice';
import { getPhonePersistence } from '@ramplight/mobile/firebase/getPhonePersistence';
import Constants from 'expo-constants';

export const device = phoneDevice;
export const persistence = getPhonePersistence();
export const bundleHost = Constants.expoConfig.hostUri;
