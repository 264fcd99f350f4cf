import { registerRootComponent } from 'expo';
import { App } from './App';
import { phoneDevice } from './device/phoneDevice';
import { createFirebaseClients } from './firebase/createFirebaseClients';
import { getPhonePersistence } from './firebase/getPhonePersistence';
import { readFirebaseOptions } from './firebase/readFirebaseOptions';
import { refreshInBackground } from './stores/refreshInBackground';

const firebase = createFirebaseClients({ options: readFirebaseOptions(), persistence: getPhonePersistence() });

phoneDevice.background.registerRefresh(() => refreshInBackground({ firebase, device: phoneDevice }));
registerRootComponent(() => <App firebase={firebase} device={phoneDevice} />);
