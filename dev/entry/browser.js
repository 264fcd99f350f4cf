import { browserLocalPersistence } from 'firebase/auth';
import { BackHandler, TextInput } from 'react-native';
import { browserDevice } from './browserDevice.js';
import { enableTextScale } from './browserTextScale.js';

// react-native-web lacks the first, which the bottom sheet calls when an input loses focus, and logs an error for the
// second, because a browser has no hardware back button.
TextInput.State.currentlyFocusedInput = () => null;
BackHandler.addEventListener = () => ({ remove() {} });

if (globalThis.previewFontScale) {
  enableTextScale();
}

export const device = browserDevice;
export const persistence = browserLocalPersistence;
export const bundleHost = window.location.host;
