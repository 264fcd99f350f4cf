import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { subscribeToUser } from '../lib/api/auth';
import { measureClockOffset, resetConnection } from '../lib/api/connection';
import { parseLink } from '../lib/parseLink';
import { clearQueryCache } from '../lib/queryCache';
import { writeSeenUntil } from '../lib/seenNotifications';
import { createSessionStore, readClock } from './sessionStore';
import { createStatusStore } from './statusStore';
import { createSubscriptionCache } from './subscriptionCache';

const CLOCK_INTERVAL_MS = 20_000;
// A smaller difference can be the reply's own latency.
const CLOCK_TOLERANCE_MS = 5000;

export function createServices({ firebase, device }) {
  const sessionStore = createSessionStore();
  return {
    firebase,
    device,
    sessionStore,
    statusStore: createStatusStore(),
    subscriptionCache: createSubscriptionCache(firebase.firestore, sessionStore),
  };
}

function trackConnection({ firebase, device, statusStore, subscriptionCache }) {
  function reconnectListeners() {
    subscriptionCache.listFailedKeys().forEach(subscriptionCache.retryQuery);
    resetConnection(firebase);
  }

  function handleConnectivityChange(isOffline) {
    if (statusStore.getState().isOffline && !isOffline) {
      reconnectListeners();
    }
    statusStore.setState({ isOffline });
  }

  function handleForeground() {
    if (!statusStore.getState().isOffline && subscriptionCache.listFailedKeys().length > 0) {
      reconnectListeners();
    }
  }

  return [
    device.connectivity.subscribeToConnectivity(handleConnectivityChange),
    subscribeToForeground(handleForeground),
  ];
}

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

function trackNotificationPermission({ device, statusStore }) {
  const refreshPermission = () =>
    device.notifications.hasPermission().then(statusStore.getState().setNotificationPermission);
  refreshPermission();
  return [subscribeToForeground(refreshPermission)];
}

function trackClock({ firebase, sessionStore, statusStore }) {
  const refreshClock = () => statusStore.setState({ now: readClock(sessionStore) });

  function storeOffset(clockOffsetMs) {
    if (Math.abs(clockOffsetMs - sessionStore.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      sessionStore.setState({ clockOffsetMs });
      refreshClock();
    }
  }

  // Without an answer, the stored offset stays in use.
  function synchronizeClock() {
    refreshClock();
    measureClockOffset({ firebase }).then(storeOffset, noop);
  }

  synchronizeClock();
  const clockTimer = setInterval(refreshClock, CLOCK_INTERVAL_MS);
  return [
    () => clearInterval(clockTimer),
    subscribeToForeground(synchronizeClock),
    statusStore.subscribe((state, previous) => previous.isOffline && !state.isOffline && synchronizeClock()),
  ];
}

function trackSession({ firebase, device, sessionStore }) {
  function handleUserChange(user) {
    const previousUser = sessionStore.getState().user;
    if (previousUser && previousUser.id !== user?.id) {
      sessionStore.setState({ user, orgId: null });
      clearQueryCache();
      device.notifications.clearAll();
    } else {
      sessionStore.setState({ user });
    }
  }

  const openLink = (pendingLink) => pendingLink && sessionStore.setState({ pendingLink });

  sessionStore.setState({ isRestored: true });
  return [
    subscribeToUser(firebase, handleUserChange),
    device.links.subscribeToLinks((url) => openLink(parseLink(url))),
    device.notifications.subscribeToPresses((parameters) => openLink({ name: 'notification', parameters })),
  ];
}

/** What arrives while the app is on screen is not shown again by the background refresh. */
function trackSeenNotifications({ sessionStore }) {
  function markSeen() {
    const { user } = sessionStore.getState();
    if (user) {
      writeSeenUntil(user.id, readClock(sessionStore));
    }
  }
  const subscription = AppState.addEventListener('change', markSeen);
  return [() => subscription.remove()];
}

/** Connects the stores to Firebase Auth and the device. Returns the function that disconnects them. */
export function startServices(services) {
  const runAll = (callbacks) => callbacks.forEach((callback) => callback());
  const statusCleanups = [...trackNotificationPermission(services), ...trackConnection(services)];
  const sessionCleanups = Promise.resolve(services.sessionStore.persist.rehydrate()).then(() => [
    ...trackClock(services),
    ...trackSession(services),
    ...trackSeenNotifications(services),
  ]);
  return () => {
    runAll(statusCleanups);
    sessionCleanups.then(runAll);
  };
}
