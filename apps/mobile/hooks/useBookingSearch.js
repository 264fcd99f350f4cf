import { addDaysToDate, getEarliestStart, getInstant, isStaff } from '@ramplight/domain';
import { useCallback, useState } from 'react';
import { ANY_AIRCRAFT, getDefaultDuration } from '../lib/bookingDrafts';
import { useRuleContext, useSession, useToday } from './useSession';
import { useUsualSearch } from './useUsualSearch';

const DEFAULT_START_MINUTE = 10 * 60;

/** Opens on today while a flight still fits before closing, and otherwise on tomorrow. */
function buildDefaultSearch(ruleContext, today) {
  const { organization, member } = ruleContext;
  const durationMs = getDefaultDuration(organization);
  const fitsToday =
    getEarliestStart(ruleContext) + durationMs <= getInstant(today, organization.closingMinute, organization.timezone);
  return {
    period: 'day',
    dayPart: 'any',
    date: fitsToday ? today : addDaysToDate(today, 1),
    startMinute: DEFAULT_START_MINUTE,
    durationMs,
    aircraftFilter: ANY_AIRCRAFT,
    instructorId: null,
    // Staff mostly book for others, so they choose the pilot.
    memberId: isStaff(member) ? null : member.id,
  };
}

/**
 * Holds the choices on Book a flight. What the user has not chosen is what the pilot usually books. The returned date
 * and `interval` move forward as the clock passes them.
 */
export function useBookingSearch(initialSearch) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const [defaults] = useState(() => buildDefaultSearch(ruleContext, today));
  const [chosenValues, setChoices] = useState(initialSearch);
  const usualSearch = useUsualSearch({ ...defaults, ...chosenValues }.memberId);
  const choices = { ...defaults, ...usualSearch, ...chosenValues };
  const date = choices.date < today ? today : choices.date;
  const startAt = Math.max(getInstant(date, choices.startMinute, timeZone), getEarliestStart(ruleContext));
  const search = {
    ...choices,
    date,
    interval: { startAt, endAt: startAt + choices.durationMs },
    instructorId: choices.instructorId === choices.memberId ? null : choices.instructorId,
    isLoading: !usualSearch,
  };
  const updateSearch = useCallback((changes) => setChoices((current) => ({ ...current, ...changes })), []);
  return [search, updateSearch];
}
