import { createStore } from 'zustand';

/** The clock, the connection, the notification permission and the snackbar. */
export function createStatusStore() {
  return createStore((set) => ({
    now: Date.now(),
    isOffline: false,
    hasNotificationPermission: null,
    snackbarMessage: null,
    setNotificationPermission: (hasNotificationPermission) => set({ hasNotificationPermission }),
    showMessage: (snackbarMessage) => set({ snackbarMessage }),
    hideMessage: () => set({ snackbarMessage: null }),
  }));
}
