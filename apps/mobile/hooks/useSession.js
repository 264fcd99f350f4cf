import { getDayInterval, getLocalDate } from '@ramplight/domain';
import { createContext, use, useMemo } from 'react';
import { useStatusStore } from './useServices';

export const SessionContext = createContext(null);

/**
 * Returns the live data that every signed-in screen can rely on:
 * { organization, timeZone, member, profile, memberships, fleet, aircraftById, instructors, currencyDefinitions }.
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

/** Returns the first instant of today. Queries use it in place of the clock, so that they stay the same all day. */
export function useTodayStart() {
  return getDayInterval(useToday(), useSession().timeZone).startAt;
}

/** Returns the { organization, member, now } that the domain's booking rules take. */
export function useRuleContext() {
  const { organization, member } = useSession();
  const now = useNow();
  return useMemo(() => ({ organization, member, now }), [organization, member, now]);
}
