import { LOOPBACK_HOST, PROJECT_ID } from './ports.js';

export const FUNCTION_SECRETS = { SMTP_PASSWORD: 'development' };

/** The emulator prompts, and so hangs, for any parameter that is missing here, even one with a default. */
export function getFunctionParameters(ports, host) {
  return {
    LINK_BASE_URL: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/handleLinkRequest`,
    SERVICE_ACCOUNT_EMAIL: `functions@${PROJECT_ID}.example.com`,
    MAX_INSTANCES: '20',
    PRIVACY_CONTACT: 'privacy@example.com',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_USER: 'development',
    MAIL_FROM: 'Ramplight <no-reply@example.com>',
    BILLING_ALLOWED_ADDRESSES: LOOPBACK_HOST,
    BILLING_MIN_BACKOFF_SECONDS: '1',
    BILLING_MAX_BACKOFF_SECONDS: '1',
    APP_IDENTIFIER: 'app.ramplight.dev',
    APPLE_TEAM_ID: '',
    ANDROID_CERTIFICATE_FINGERPRINTS: '',
  };
}
