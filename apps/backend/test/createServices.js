import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createConfiguredMailer } from '../src/services.js';

const ABORTED_STATUS = 10;

/**
 * The emulator answers a read in a transaction that it has aborted with INVALID_ARGUMENT and a message of its own, which
 * the SDK does not recognize as retryable. Reporting it as ABORTED lets the SDK retry the transaction.
 */
function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  const convertError = (error) =>
    Promise.reject(
      error.message.includes('Transaction is invalid or closed')
        ? Object.assign(error, { code: ABORTED_STATUS })
        : error,
    );
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction((transaction) => updateFunction(transaction).catch(convertError), options);
  return firestore;
}

/** Returns the backend's services for one project on the running emulators and fakes. */
export function createEmulatorServices(projectId = process.env.GCLOUD_PROJECT) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run the tests with "npm test" from the repository root.');
  }
  const app = initializeApp({ projectId }, randomUUID());
  return {
    firestore: retryClosedTransactions(getFirestore(app)),
    auth: getAuth(app),
    mailer: createConfiguredMailer(),
    linkBaseUrl: process.env.LINK_BASE_URL,
  };
}
