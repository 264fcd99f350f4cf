import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick } from 'es-toolkit';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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
        pendingLink: null,
        selectOrganization: (orgId) => set({ orgId }),
        rememberSignInLinkEmail: (signInLinkEmail) => set({ signInLinkEmail }),
        markNotificationsAsked: () => set({ hasAskedForNotifications: true }),
        closeLink: () => set({ pendingLink: null }),
      }),
      {
        name: 'ramplight:session',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: (state) => pick(state, ['user', 'orgId', 'signInLinkEmail', 'hasAskedForNotifications']),
        skipHydration: true,
      },
    ),
  );
}
