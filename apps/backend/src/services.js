import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { createBillingClient } from './billing/billingClient.js';
import { createMailer } from './mail/mailer.js';
import { getListValue, parameters } from './parameters.js';

// Parameters have no values while the module loads, so the app is created on first use. Without `serviceAccountId`,
// each task enqueue asks the metadata server for it.
const getAdminApp = once(() => initializeApp({ serviceAccountId: parameters.serviceAccountEmail.value() }));

/** Returns the dependencies and the clock of one invocation. Tests pass their own. */
export function createServices() {
  const app = getAdminApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    linkBaseUrl: parameters.linkBaseUrl.value(),
    now: Date.now(),
  };
}

export function createConfiguredMailer() {
  return createMailer({
    host: parameters.smtpHost.value(),
    port: parameters.smtpPort.value(),
    user: parameters.smtpUser.value(),
    password: parameters.smtpPassword.value(),
    from: parameters.mailFrom.value(),
  });
}

/** Only for functions that are bound to the SMTP_PASSWORD secret. */
export function createMailServices() {
  return { ...createServices(), mailer: createConfiguredMailer() };
}

export function createWebServices() {
  return {
    ...createServices(),
    appIdentifier: parameters.appIdentifier.value(),
    appleTeamId: parameters.appleTeamId.value(),
    androidFingerprints: getListValue(parameters.androidCertificateFingerprints),
    privacyContact: parameters.privacyContact.value(),
  };
}

export function createBillingServices() {
  return {
    ...createServices(),
    billingQueue: getFunctions(getAdminApp()).taskQueue('handleBillingTask'),
    billingClient: createBillingClient({ allowedAddresses: getListValue(parameters.billingAllowedAddresses) }),
  };
}
