import { LOOPBACK_HOST } from './ports.js';

/** Loads data with the Firestore triggers off, so that it sends no e-mail and posts nothing to billing. */
export async function runWithoutTriggers(ports, loadData) {
  const callHub = (action) => fetch(`http://${LOOPBACK_HOST}:${ports.hub}/functions/${action}`, { method: 'PUT' });
  await callHub('disableBackgroundTriggers');
  const result = await loadData();
  await callHub('enableBackgroundTriggers');
  return result;
}
