import { listRosterProfiles } from '@ramplight/domain';
import { difference, unionBy, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { getProfilesQuery, getRosterQuery, listProfileQueries } from '../lib/api/members';
import { useLastDefined } from './useLastDefined';
import { useSession } from './useSession';
import { useStableValue } from './useStableValue';
import { useSubscription } from './useSubscription';

/** Subscribes to the profiles of the active members as `data`, in no order. Instructors and staff only. */
export function useRoster() {
  // The migration to format 2 builds the roster.
  const hasRoster = useSession().organization.formatVersion >= 2;
  const subscription = useSubscription({ records: hasRoster ? getRosterQuery() : getProfilesQuery() });
  const records = subscription.data?.records;
  const data = useMemo(
    () => records && (hasRoster ? listRosterProfiles(records) : records.filter(({ active }) => active)),
    [records, hasRoster],
  );
  return { ...subscription, data };
}

/** useRoster with the former members who are on `bookings`. `isComplete` is false while one of those loads. */
export function useBookingProfiles(bookings) {
  const roster = useRoster();
  const formerIds = useMemo(
    () =>
      roster.data
        ? difference(
            uniq(bookings.flatMap(({ participantIds }) => participantIds)),
            roster.data.map(({ id }) => id),
          ).sort()
        : [],
    [bookings, roster.data],
  );
  const formerLists = useSubscription({ ...listProfileQueries(formerIds) }).data;
  const formerProfiles = useStableValue(Object.values(useLastDefined(formerLists) ?? {}).flat());
  const data = useMemo(
    () => roster.data && unionBy(roster.data, formerProfiles, ({ id }) => id),
    [roster.data, formerProfiles],
  );
  return { ...roster, data, isComplete: Boolean(data && formerLists) };
}
