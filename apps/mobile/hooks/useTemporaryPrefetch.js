import { isInstructor } from '@ramplight/domain';
import { compact, keyBy } from 'es-toolkit';
import { useEffect } from 'react';
import { getLatestLessonsQuery } from '../lib/api/instruction';
import { getFlightKeyQuery } from '../lib/flightKeys';
import { listCurrentStudentIds } from '../lib/instructorLessons';
import { clearOtherCollectionEntries } from '../lib/queryCache';
import { useSession, useToday } from './useSession';
import { useStableValue } from './useStableValue';
import { usePrefetch } from './useSubscription';
import { useUpcomingBookings } from './useUpcomingBookings';

/** Keeps `queries` of one collection on the phone, and removes its other cache entries. `queries` is undefined while unknown. */
function useStoredQueries(collectionName, queries) {
  const storageKeys = useStableValue(queries?.map(({ storageKey }) => storageKey));
  usePrefetch(keyBy(queries ?? [], ({ storageKey }) => storageKey));

  useEffect(() => {
    if (storageKeys) {
      clearOtherCollectionEntries(collectionName, storageKeys);
    }
  }, [collectionName, storageKeys]);
}

/** Stores what the member may hold only for a while: the keys of their open flights, and the notes on today's students. */
export function useTemporaryPrefetch() {
  const { member, aircraftById } = useSession();
  const today = useToday();
  const schedule = useUpcomingBookings(member.id).data;
  const studentIds = schedule && (isInstructor(member) ? listCurrentStudentIds(schedule, member, today) : []);

  useStoredQueries(
    'keyInstructions',
    schedule && compact(schedule.upcoming.map((booking) => getFlightKeyQuery(booking, aircraftById))),
  );
  useStoredQueries('lessons', studentIds?.map(getLatestLessonsQuery));
}
