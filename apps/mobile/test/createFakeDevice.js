function createEventSource() {
  const listeners = new Set();
  function subscribeListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return { subscribe: subscribeListener, emit: (value) => listeners.forEach((listener) => listener(value)) };
}

/** Returns device adapters that record their calls, with `emit…` functions that play the phone's part. */
export function createFakeDevice({ isOffline = false, hasNotificationPermission = false, launchUrl = null } = {}) {
  const [connectivity, links, presses] = [createEventSource(), createEventSource(), createEventSource()];

  function subscribeToConnectivity(listener) {
    listener(isOffline);
    return connectivity.subscribe(listener);
  }

  function subscribeToLinks(listener) {
    if (launchUrl) {
      listener(launchUrl);
    }
    return links.subscribe(listener);
  }

  return {
    calendar: { addEvent: jest.fn().mockResolvedValue('saved') },
    connectivity: { subscribeToConnectivity },
    files: { pickFile: jest.fn(), shareCsv: jest.fn() },
    haptics: { signalSuccess: jest.fn(), signalSelection: jest.fn() },
    links: {
      subscribeToLinks,
      markLinkConsumed: jest.fn(),
      openUrl: jest.fn().mockResolvedValue(),
      shareUrl: jest.fn().mockResolvedValue(),
      callPhoneNumber: jest.fn().mockResolvedValue(),
      openSettings: jest.fn(),
    },
    notifications: {
      hasPermission: jest.fn().mockResolvedValue(hasNotificationPermission),
      requestPermission: jest.fn().mockResolvedValue(true),
      setReminders: jest.fn(),
      keepRemindersOf: jest.fn(),
      showUpdates: jest.fn(),
      clearAll: jest.fn(),
      subscribeToPresses: presses.subscribe,
    },
    emitIsOffline: connectivity.emit,
    emitLink: links.emit,
    emitNotificationPress: presses.emit,
  };
}
