import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getPorts, PROJECT_ID } from '../stack/ports.js';

export const EMULATOR_FIREBASE_OPTIONS = { apiKey: 'development', projectId: PROJECT_ID };

/** Connects to the stack that served the bundle. `bundleHost` is "host:port", and its port gives the stack's offset. */
export function connectEmulators({ auth, firestore, functions }, bundleHost) {
  const [host, bundlePort] = bundleHost.split(':');
  const ports = getPorts(Number(bundlePort) - getPorts().app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
