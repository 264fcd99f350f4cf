import * as Linking from 'expo-linking';

/** Calls `listener(url)` for the link that started the app and for each later one. Returns the function that unsubscribes. */
export function subscribeToLinks(listener) {
  Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Rejects on a device that cannot make calls. Anything after the number, such as an extension, is not dialed. */
export function callPhoneNumber(phone) {
  const [number] = /\+?\d[\d\s().-]*/.exec(phone) ?? [''];
  return Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
}

export function openSettings() {
  return Linking.openSettings();
}
