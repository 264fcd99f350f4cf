import { createStore } from 'zustand';

/** The clock, the connection, the notification permission, the snackbar and the open sheets. */
export function createStatusStore() {
  return createStore((set) => ({
    now: Date.now(),
    isOffline: false,
    hasNotificationPermission: null,
    snackbarMessage: null,
    openSheetCount: 0,
    /** The last request whose form was closed without a reply: { requestId, successMessage }. */
    watchedRequest: null,
    watchReceipt: (watchedRequest) => set({ watchedRequest }),
    /** Counts a sheet as open until the returned function is called. */
    trackOpenSheet() {
      set((state) => ({ openSheetCount: state.openSheetCount + 1 }));
      return () => set((state) => ({ openSheetCount: state.openSheetCount - 1 }));
    },
    setNotificationPermission: (hasNotificationPermission) => set({ hasNotificationPermission }),
    showMessage: (snackbarMessage) => set({ snackbarMessage }),
    hideMessage: () => set({ snackbarMessage: null }),
  }));
}
