import { findNextFreeTimes, listDates, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { takeWhile } from 'es-toolkit';
import { useRuleContext, useSession } from './useSession';

/** Returns the drafts of findNextFreeTimes from `firstDate` on, or undefined while a date that could add one is loading. */
export function useNextFreeTimes({ availability, firstDate, durationMs, aircraftList, instructorId, maxCount }) {
  const { instructors, currencyDefinitions } = useSession();
  const ruleContext = useRuleContext();
  const { pilot, getBusyIndex, isDateLoaded } = availability;

  if (!pilot) {
    return undefined;
  }
  const dates = takeWhile(listDates(firstDate, SUGGESTION_DAY_COUNT), isDateLoaded);
  const instructor = instructors.find(({ id }) => id === instructorId);
  const drafts = findNextFreeTimes(
    { dates, getBusyIndex, durationMs, aircraftList, pilot, instructor, currencyDefinitions, maxCount },
    ruleContext,
  );
  return drafts.length === 0 && dates.length < SUGGESTION_DAY_COUNT ? undefined : drafts;
}
