import path from 'node:path';
import { execa } from 'execa';
import { loadDemoSchool } from '../demo/loadDemoSchool.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/roster.js';
import { LOOPBACK_HOST } from '../stack/ports.js';
import { runWithoutTriggers } from '../stack/runWithoutTriggers.js';
import { runWithStack } from '../stack/runWithStack.js';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;

function printEmail({ to, subject, link }) {
  const linkPath = link.slice(link.indexOf('/open/'));
  console.log(`[e-mail] to ${to}: ${subject}\n  phone:   ${link}\n  browser: ${process.env.APP_URL}${linkPath}`);
}

function printBillingRequest({ body, idempotencyKey, behavior }) {
  console.log(`[billing] ${JSON.stringify(body)} Idempotency-Key=${idempotencyKey} behavior=${behavior}`);
}

function printAddresses(ports, directory) {
  const logins = Object.entries(DEMO_LOGINS).map(
    ([role, { email, fullName }]) => `  ${role.padEnd(12)}${email.padEnd(26)}${fullName}`,
  );
  console.log(`
Ramplight is running. Ctrl-C stops everything.

  Browser preview    ${process.env.APP_URL}
  Metro, for phones  http://${host}:${ports.app}
  Emulators          Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions} (log: ${path.relative('.', directory)}/emulators.log)
  Billing fake       ${process.env.BILLING_FAKE_URL}/demo

Logins, all with the password ${DEMO_PASSWORD}:
${logins.join('\n')}
`);
}

function startMetro(port, signal) {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return execa('expo', ['start', '--dev-client', '--scheme', 'ramplight', '--port', String(port), hostFlag], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_BUNDLE_HOST: `${host}:${port}`,
      // Makes "localhost" the IPv4 loopback address that the emulators use.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: signal,
  });
}

console.log('Starting the emulators…');
await runWithStack(
  { name: 'dev', host, onEmail: printEmail, onBillingRequest: printBillingRequest },
  async ({ ports, directory, signal }) => {
    console.log('Loading the demo school…');
    await runWithoutTriggers(ports, loadDemoSchool);
    printAddresses(ports, directory);
    await startMetro(ports.app, signal);
  },
);
