import { getDocumentAsync } from 'expo-document-picker';

// Stand-ins for the adapters in apps/mobile/device, so that the browser preview can run every flow.

const PERMISSION_STORAGE_KEY = 'preview:notificationPermission';

function downloadFile(fileName, type, text) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function addEvent({ title, startAt, endAt }) {
  const formatInstant = (instant) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'BEGIN:VEVENT',
    `SUMMARY:${title.replace(/[,;\\]/g, '\\$&').replace(/\s/g, ' ')}`,
    `DTSTART:${formatInstant(startAt)}`,
    `DTEND:${formatInstant(endAt)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  downloadFile('flight.ics', 'text/calendar', lines.join('\r\n'));
  return 'saved';
}

function subscribeToConnectivity(listener) {
  const abortController = new AbortController();
  const reportState = () => listener(!navigator.onLine);
  ['online', 'offline'].forEach((eventName) =>
    window.addEventListener(eventName, reportState, { signal: abortController.signal }),
  );
  reportState();
  return () => abortController.abort();
}

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: true });
  if (canceled) {
    return null;
  }
  const [{ name, size, base64: dataUrl }] = assets;
  return { name, size, readBase64: async () => dataUrl.split(',')[1] ?? '' };
}

/** Treats the page's address as the link that started the app, and clears it so that a reload does not repeat it. */
function subscribeToLinks(listener) {
  listener(window.location.href);
  window.history.replaceState(null, '', '/');
  return () => {};
}

async function requestPermission() {
  localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
  return true;
}

async function ignoreCall() {}

export const browserDevice = {
  background: { registerRefresh: ignoreCall },
  calendar: { addEvent },
  connectivity: { subscribeToConnectivity },
  files: { pickFile, shareCsv: async ({ fileName, text }) => downloadFile(fileName, 'text/csv', text) },
  haptics: { signalSuccess: ignoreCall, signalSelection: ignoreCall },
  links: {
    subscribeToLinks,
    callPhoneNumber: () => Promise.reject(new Error('A browser cannot dial')),
    openSettings: ignoreCall,
    markLinkConsumed: ignoreCall,
    openUrl: async (url) => window.open(url.replace(/^webcal/, 'http')),
    shareUrl: async (url) => window.prompt('Copy this link', url),
  },
  notifications: {
    hasPermission: async () => localStorage.getItem(PERMISSION_STORAGE_KEY) === 'granted',
    requestPermission,
    setReminders: async (reminders) => console.info('Pending local notifications:', reminders),
    keepRemindersOf: ignoreCall,
    showUpdates: ignoreCall,
    clearAll: ignoreCall,
    subscribeToPresses: () => () => {},
  },
};
