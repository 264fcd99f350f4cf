import { getInstant, getLocalDate } from '@ramplight/domain';
import { createContext, use, useMemo } from 'react';
import { useStatusStore } from './useServices';

export const SessionContext = createContext(null);

/**
 * Returns the live data that every signed-in screen can rely on:
 * organization, timeZone, sessionDate, member, profile, memberships, fleet, aircraftById, instructors,
 * currencyDefinitions and definitionsById.
 */
export function useSession() {
  return use(SessionContext);
}

export function useNow() {
  return useStatusStore((state) => state.now);
}

/** Returns the organization's local date. A component that uses it renders again only when the date changes. */
export function useToday() {
  const { timeZone } = useSession();
  return useStatusStore((state) => getLocalDate(state.now, timeZone));
}

/**
 * Returns the first instant of `sessionDate`, the date on which the app was opened. Queries use it in place of the
 * clock, so that no listener restarts, and no open form is lost, at midnight.
 */
export function useSessionStart() {
  const { sessionDate, timeZone } = useSession();
  return getInstant(sessionDate, 0, timeZone);
}

/** Returns the { organization, member, now } that the domain's booking rules take. */
export function useRuleContext() {
  const { organization, member } = useSession();
  const now = useNow();
  return useMemo(() => ({ organization, member, now }), [organization, member, now]);
}
