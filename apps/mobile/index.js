import { registerRootComponent } from 'expo';
import { App } from './App';
import { phoneDevice } from './device/phoneDevice';
import { createFirebaseClients } from './firebase/createFirebaseClients';
import { getPhonePersistence } from './firebase/getPhonePersistence';
import { readFirebaseOptions } from './firebase/readFirebaseOptions';

const firebase = createFirebaseClients({ options: readFirebaseOptions(), persistence: getPhonePersistence() });

registerRootComponent(() => <App firebase={firebase} device={phoneDevice} />);
