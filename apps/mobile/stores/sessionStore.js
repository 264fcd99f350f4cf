import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick } from 'es-toolkit';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns the current instant by the server's clock. */
export function readClock(sessionStore) {
  return Date.now() + sessionStore.getState().clockOffsetMs;
}

/**
 * Who is signed in and which organization is open. It is persisted, because Firebase Auth asks the server before it
 * reports a restored user, and Home must open without waiting for that.
 */
export function createSessionStore() {
  return createStore(
    persist(
      (set) => ({
        isRestored: false,
        user: null,
        orgId: null,
        signInLinkEmail: null,
        hasAskedForNotifications: false,
        /** The server's clock minus the phone's. */
        clockOffsetMs: 0,
        /** By timeline, the width of a slot that the user zoomed to. Null fits the day to the screen. */
        slotWidths: { board: null, grid: null },
        pendingLink: null,
        setSlotWidth: (name, slotWidth) =>
          set(({ slotWidths }) => ({ slotWidths: { ...slotWidths, [name]: slotWidth } })),
        selectOrganization: (orgId) => set({ orgId }),
        rememberSignInLinkEmail: (signInLinkEmail) => set({ signInLinkEmail }),
        markNotificationsAsked: () => set({ hasAskedForNotifications: true }),
        closeLink: () => set({ pendingLink: null }),
      }),
      {
        name: 'ramplight:session',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: (state) =>
          pick(state, ['user', 'orgId', 'signInLinkEmail', 'hasAskedForNotifications', 'clockOffsetMs', 'slotWidths']),
        skipHydration: true,
      },
    ),
  );
}
