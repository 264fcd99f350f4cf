import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startBillingServer } from '@ramplight/fakes/billingServer';
import { generateCertificate } from '@ramplight/fakes/certificate';
import { startSmtpServer } from '@ramplight/fakes/smtpServer';
import { FUNCTION_SECRETS, getFunctionParameters } from './functionParameters.js';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from './ports.js';
import { assertCommandsInstalled, assertPortsFree } from './prerequisites.js';
import { ROOT_DIRECTORY, startEmulators, writeEnvironmentFile } from './startEmulators.js';

/** Returns the variables that point the Admin SDK, the backend's scripts and the tests at this stack. */
function buildEnvironment({ ports, host, certificatePath }) {
  return {
    ...getFunctionParameters(ports, host),
    ...FUNCTION_SECRETS,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    NODE_EXTRA_CA_CERTS: certificatePath,
    FUNCTIONS_URL: `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
    APP_URL: `http://${LOOPBACK_HOST}:${ports.app}`,
    BILLING_FAKE_URL: `https://${LOOPBACK_HOST}:${ports.billing}`,
    INBOX_URL: `http://${LOOPBACK_HOST}:${ports.inbox}`,
  };
}

async function startServices(
  { name, portOffset = 0, host = LOOPBACK_HOST, functionsEntryPoint, onEmail, onBillingRequest },
  services,
) {
  const ports = getPorts(portOffset);
  assertCommandsInstalled();
  await assertPortsFree(ports);

  const directory = path.join(ROOT_DIRECTORY, '.cache', name);
  const certificatePath = path.join(directory, 'certificate.pem');
  const certificate = await generateCertificate();
  const environment = buildEnvironment({ ports, host, certificatePath });
  await mkdir(directory, { recursive: true });
  await writeFile(certificatePath, certificate.cert);
  await writeEnvironmentFile(path.join(directory, 'stack.env'), environment);
  Object.assign(process.env, environment);

  services.push(await startBillingServer({ port: ports.billing, certificate, onRequest: onBillingRequest }));
  services.push(await startSmtpServer({ port: ports.smtp, inboxPort: ports.inbox, certificate, onEmail }));
  const emulators = await startEmulators({ directory, ports, host, certificatePath, functionsEntryPoint });
  services.push(emulators);
  await emulators.ready;
  return { ports, directory };
}

/**
 * Starts the fakes and the emulators, runs `runTask({ ports, directory, signal })`, stops everything and exits.
 * `signal` aborts on Ctrl-C. A failure prints its message and exits with status 1.
 */
export async function runWithStack(options, runTask) {
  const abortController = new AbortController();
  const interruption = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signalName) => process.on(signalName, resolve));
  }).then(() => {
    process.exitCode = 130;
    abortController.abort();
  });

  const services = [];
  try {
    const task = startServices(options, services).then((stack) =>
      runTask({ ...stack, signal: abortController.signal }),
    );
    await Promise.race([task, interruption]);
  } catch (error) {
    console.error(error.shortMessage ?? error.message);
    process.exitCode = 1;
  }
  await Promise.all(services.map((service) => service.close()));
  process.exit();
}
