import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** All three clients share one app, so Firestore and the callables act as the signed-in user. */
export function createFirebaseClients({ options, persistence }) {
  const app = initializeApp(options);
  // Unlike getAuth, initializeAuth loads no pop-up or redirect support, which the app does not use.
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
