import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { createLaunchRecord } from './launchRecord';

const launchRecord = createLaunchRecord('link');

async function readLaunchUrl() {
  const url = await Linking.getInitialURL();
  return (await launchRecord.isConsumed(url)) ? null : url;
}

/** Records that a link has been acted on. A link that was only looked at opens again. */
export async function markLinkConsumed(url) {
  if (url === (await Linking.getInitialURL())) {
    await launchRecord.markConsumed(url);
  }
}

/** Calls `listener(url)` for the link that started the app and for each later one. Returns the function that unsubscribes. */
export function subscribeToLinks(listener) {
  readLaunchUrl().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Rejects on a device that cannot make calls. Anything after the number, such as an extension, is not dialed. */
export function callPhoneNumber(phone) {
  const [number] = /\+?\d[\d\s().-]*/.exec(phone) ?? [''];
  return Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
}

/** Rejects when no app handles the address. */
export function openUrl(url) {
  return Linking.openURL(url);
}

export function shareUrl(url) {
  return Share.share({ message: url });
}

export function openSettings() {
  return Linking.openSettings();
}
