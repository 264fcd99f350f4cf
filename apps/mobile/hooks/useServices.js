import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}

export function useSessionStore(selector) {
  return useStore(useServices().sessionStore, selector);
}

export function useStatusStore(selector) {
  return useStore(useServices().statusStore, selector);
}

export function useIsOffline() {
  return useStatusStore((state) => state.isOffline);
}

/** Returns the function that shows a message in the snackbar. */
export function useShowMessage() {
  return useStatusStore((state) => state.showMessage);
}
