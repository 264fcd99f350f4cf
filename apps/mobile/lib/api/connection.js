import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { definePublicOperation } from './operations';

const getServerTime = definePublicOperation('getServerTime');

/** Returns what to add to the phone's clock to get the server's. A cold start delays the request, not the reply. */
export async function measureClockOffset(client) {
  const { now } = await getServerTime(client);
  return now - Date.now();
}

/** Reconnects at once. On React Native, Firestore is not notified that the network is back, and waits up to a minute. */
export async function resetConnection({ firestore }) {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
