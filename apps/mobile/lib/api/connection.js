import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Reconnects at once. On React Native, Firestore is not notified that the network is back, and waits up to a minute. */
export async function resetConnection({ firestore }) {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
