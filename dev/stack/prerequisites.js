import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from './ports.js';

const REQUIRED_COMMANDS = {
  java: 'Install Java 17 or later; the Firestore emulator needs it.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
};

export function assertCommandsInstalled() {
  for (const [command, remedy] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`The command "${command}" is not on PATH. ${remedy}`);
    }
  }
}

export async function assertPortsFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it and try again.`);
    }
    await once(server.close(), 'close');
  }
}
