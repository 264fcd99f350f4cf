import { createWriteStream } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { bundleFunctions } from '../../apps/backend/scripts/bundleFunctions.js';
import { FUNCTION_SECRETS, getFunctionParameters } from './functionParameters.js';
import { LOOPBACK_HOST, PROJECT_ID } from './ports.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function writeEnvironmentFile(filePath, variables) {
  return writeFile(
    filePath,
    Object.entries(variables)
      .map(([name, value]) => `${name}="${value}"\n`)
      .join(''),
  );
}

/** Writes a copy of the Firebase project with this stack's ports and parameters, so that none reach a deploy. */
async function writeProject({ directory, ports, host, functionsEntryPoint }) {
  const { firestore, functions, emulators } = JSON.parse(
    await readFile(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'),
  );
  for (const name of Object.keys(emulators).filter((emulatorName) => emulatorName in ports)) {
    emulators[name].port = ports[name];
  }
  emulators.firestore.websocketPort = ports.firestoreWebSocket;
  if (host !== LOOPBACK_HOST) {
    ['auth', 'firestore', 'functions'].forEach((name) => Object.assign(emulators[name], { host: '0.0.0.0' }));
  }
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: functions.runtime },
    emulators,
  };

  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(configuration, null, 2));
  await copyFile(path.join(ROOT_DIRECTORY, firestore.rules), path.join(directory, 'firestore.rules'));
  await bundleFunctions(path.join(directory, 'functions'), functionsEntryPoint);
  await writeEnvironmentFile(path.join(directory, 'functions/.env.local'), getFunctionParameters(ports, host));
  await writeEnvironmentFile(path.join(directory, 'functions/.secret.local'), FUNCTION_SECRETS);
}

function waitUntilReady(subprocess, logPath) {
  return new Promise((resolve, reject) => {
    const startError = new Error(`The Firebase emulators did not start. See ${logPath}`);
    createInterface({ input: subprocess.all }).on('line', (line) => {
      // The CLI keeps running, and reports success, when the functions fail to load.
      if (line.includes('Failed to load function definition')) {
        reject(startError);
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
    subprocess.once('exit', () => reject(startError));
  });
}

/** Starts the Auth, Firestore, Functions and Tasks emulators. Returns `ready`, a promise, and `close`. */
export async function startEmulators(options) {
  await writeProject(options);
  const logPath = path.join(options.directory, 'emulators.log');
  const subprocess = execa(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: options.directory,
      // Without a worker limit, 50 simultaneous calls start 50 processes.
      env: {
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        NODE_EXTRA_CA_CERTS: options.certificatePath,
        TMPDIR: options.directory,
      },
      // Its own process group keeps Ctrl-C from reaching the CLI twice, which makes it exit without stopping Java.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );
  subprocess.all.pipe(createWriteStream(logPath));

  async function closeEmulators() {
    subprocess.kill('SIGINT');
    await subprocess;
  }

  return { ready: waitUntilReady(subprocess, logPath), close: closeEmulators };
}
