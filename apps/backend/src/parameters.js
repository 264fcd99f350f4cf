import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

// docs/deployment.md describes each parameter.
export const parameters = {
  linkBaseUrl: defineString('LINK_BASE_URL'),
  serviceAccountEmail: defineString('SERVICE_ACCOUNT_EMAIL'),
  maxInstances: defineInt('MAX_INSTANCES', { default: 20 }),
  privacyContact: defineString('PRIVACY_CONTACT', { default: '' }),
  smtpHost: defineString('SMTP_HOST'),
  smtpPort: defineInt('SMTP_PORT', { default: 587 }),
  smtpUser: defineString('SMTP_USER'),
  smtpPassword: defineSecret('SMTP_PASSWORD'),
  mailFrom: defineString('MAIL_FROM'),
  billingAllowedAddresses: defineString('BILLING_ALLOWED_ADDRESSES', { default: '' }),
  billingMinBackoffSeconds: defineInt('BILLING_MIN_BACKOFF_SECONDS', { default: 30 }),
  billingMaxBackoffSeconds: defineInt('BILLING_MAX_BACKOFF_SECONDS', { default: 600 }),
  appIdentifier: defineString('APP_IDENTIFIER', { default: 'app.ramplight' }),
  appleTeamId: defineString('APPLE_TEAM_ID', { default: '' }),
  androidCertificateFingerprints: defineString('ANDROID_CERTIFICATE_FINGERPRINTS', { default: '' }),
};

/** Returns the entries of a comma-separated parameter. */
export function getListValue(parameter) {
  return parameter
    .value()
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}
