import { countFollowingDays, findNextFreeTimes, listDates, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { dropRight, takeWhile } from 'es-toolkit';
import { useRuleContext, useSession } from './useSession';

/** Returns the drafts of findNextFreeTimes from `firstDate` on, or undefined while a date that could add one is loading. */
export function useNextFreeTimes({ availability, firstDate, ...search }) {
  const { currencyDefinitions } = useSession();
  const ruleContext = useRuleContext();
  const { pilot, getBusyIndex, isDateLoaded } = availability;
  if (!pilot) {
    return undefined;
  }
  const loadedDates = takeWhile(listDates(firstDate, SUGGESTION_DAY_COUNT), isDateLoaded);
  const dates = dropRight(loadedDates, countFollowingDays(search.durationMs, ruleContext.organization));
  const drafts = findNextFreeTimes({ ...search, dates, getBusyIndex, pilot, currencyDefinitions }, ruleContext);
  return drafts.length === 0 && loadedDates.length < SUGGESTION_DAY_COUNT ? undefined : drafts;
}
