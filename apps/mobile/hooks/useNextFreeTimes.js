import { countFollowingDays, findNextFreeTimes, listDates, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { dropRight, takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { useAvailability } from './useAvailability';
import { useRuleContext, useSession } from './useSession';

const FIRST_DAY_COUNT = 2;

/**
 * Returns the drafts of findNextFreeTimes from `firstDate` on, or undefined while a date that could add one is loading.
 * It loads the later dates only when the first ones have too few.
 */
export function useNextFreeTimes({ firstDate, pilotId, closure, isOneQuery, ...search }) {
  const { currencyDefinitions } = useSession();
  const ruleContext = useRuleContext();
  const [needsLaterDates, setNeedsLaterDates] = useState(false);
  const followingDayCount = countFollowingDays(search.durationMs, ruleContext.organization);
  const dayCount = needsLaterDates
    ? SUGGESTION_DAY_COUNT
    : Math.min(FIRST_DAY_COUNT + followingDayCount, SUGGESTION_DAY_COUNT);
  const { pilot, getBusyIndex, isDateLoaded } = useAvailability({ firstDate, dayCount, isOneQuery, pilotId, closure });
  if (!pilot) {
    return undefined;
  }

  const loadedDates = takeWhile(listDates(firstDate, dayCount), isDateLoaded);
  const dates = dropRight(loadedDates, followingDayCount);
  const drafts = findNextFreeTimes({ ...search, dates, getBusyIndex, pilot, currencyDefinitions }, ruleContext);
  if (!needsLaterDates && loadedDates.length === dayCount && drafts.length < search.maxCount) {
    setNeedsLaterDates(true);
  }
  return drafts.length === 0 && loadedDates.length < SUGGESTION_DAY_COUNT ? undefined : drafts;
}
