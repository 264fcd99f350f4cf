import { App } from '@ramplight/mobile/App';
import { createFirebaseClients } from '@ramplight/mobile/firebase/createFirebaseClients';
import { refreshInBackground } from '@ramplight/mobile/stores/refreshInBackground';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from './entry/connectEmulators.js';

// Each module is loaded only on its own platform, because the phone's adapters need native modules at import.
const { device, persistence, bundleHost } =
  Platform.OS === 'web' ? require('./entry/browser.js') : require('./entry/phone.js');

const firebase = createFirebaseClients({ options: EMULATOR_FIREBASE_OPTIONS, persistence });
connectEmulators(firebase, bundleHost);

device.background.registerRefresh(() => refreshInBackground({ firebase, device }));
registerRootComponent(() => <App firebase={firebase} device={device} />);
