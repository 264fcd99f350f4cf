import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createConfiguredMailer } from '../src/services.js';

/** Returns the backend's services for one project on the running emulators and fakes. */
export function createEmulatorServices(projectId = process.env.GCLOUD_PROJECT) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run the tests with "npm test" from the repository root.');
  }
  const app = initializeApp({ projectId }, randomUUID());
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createConfiguredMailer(),
    linkBaseUrl: process.env.LINK_BASE_URL,
  };
}
