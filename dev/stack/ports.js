export const PROJECT_ID = 'demo-ramplight';
export const LOOPBACK_HOST = '127.0.0.1';

const DEVELOPMENT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  tasks: 9499,
  eventarc: 9299,
  hub: 4400,
  logging: 4500,
  billing: 8443,
  smtp: 2525,
  inbox: 8025,
};

/** Tests add an offset to every port, so that they can run beside `npm run dev`. */
export function getPorts(portOffset = 0) {
  return Object.fromEntries(Object.entries(DEVELOPMENT_PORTS).map(([name, port]) => [name, port + portOffset]));
}
