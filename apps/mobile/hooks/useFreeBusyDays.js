import { zipObject } from 'es-toolkit';
import { useMemo } from 'react';
import { getFreeBusyQueries, getFreeBusyRangeQuery } from '../lib/api/availability';
import { useStableValue } from './useStableValue';
import { useSubscription } from './useSubscription';

/**
 * Subscribes to the busy times of consecutive `dates`. `daysByDate` has null for a date with nothing booked, and
 * undefined for one that is loading. Each date has its own listener, so that moving by a day reads one document, unless
 * `isOneQuery`, which suits dates that stay.
 */
export function useFreeBusyDays(dates, isOneQuery) {
  const stableDates = useStableValue(dates);
  const subscription = useSubscription(isOneQuery ? { days: getFreeBusyRangeQuery(dates) } : getFreeBusyQueries(dates));

  return useMemo(() => {
    const { days } = subscription.partialData;
    const findDay = (date) => days.find(({ id }) => id === date) ?? null;
    return {
      ...subscription,
      daysByDate: days ? zipObject(stableDates, stableDates.map(findDay)) : subscription.partialData,
    };
  }, [subscription, stableDates]);
}
