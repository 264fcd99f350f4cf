import { phoneDevice } from '@ramplight/mobile/device/phoneDevice';
import { getPhonePersistence } from '@ramplight/mobile/firebase/getPhonePersistence';

export const device = phoneDevice;
export const persistence = getPhonePersistence();
export const bundleHost = process.env.EXPO_PUBLIC_BUNDLE_HOST;
