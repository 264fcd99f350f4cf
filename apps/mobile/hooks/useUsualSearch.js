import { getUsualBooking, isStaff } from '@ramplight/domain';
import { getProfileQuery } from '../lib/api/members';
import { ANY_INSTRUCTOR, filterBookableAircraft } from '../lib/bookingDrafts';
import { useRecentFlights } from './useRecentFlights';
import { useSession, useToday } from './useSession';
import { combineSubscriptions, useSubscription } from './useSubscription';

/**
 * Returns the { durationMs, aircraftFilter, instructorId } that a member usually books, as far as those can still be
 * booked. It is undefined while it loads, and empty where the caller may not read that member's flights.
 */
export function useUsualSearch(memberId) {
  const { organization, member, fleet, instructors, aircraftById } = useSession();
  const today = useToday();
  const canRead = memberId === member.id || (memberId && isStaff(member));
  const flights = useRecentFlights(canRead ? memberId : null);
  const pilot = useSubscription({ profile: canRead ? getProfileQuery(memberId) : null });
  const { data, error } = combineSubscriptions([flights, pilot], { flights: flights.data, ...pilot.data });
  if (!data?.flights.length) {
    return data || error ? {} : undefined;
  }

  const { role } = data.profile;
  const { durationMs, aircraftType, instructorId } = getUsualBooking(
    { flights: data.flights, role, aircraftById },
    organization,
  );
  const isTypeBookable = aircraftType && filterBookableAircraft(fleet, { type: aircraftType }, today).length > 0;
  const fallbackInstructorId = role === 'student' && instructorId && instructors.length > 0 ? ANY_INSTRUCTOR : null;
  return {
    ...(durationMs && { durationMs }),
    ...(isTypeBookable && { aircraftFilter: { type: aircraftType } }),
    instructorId: instructors.some(({ id }) => id === instructorId) ? instructorId : fallbackInstructorId,
  };
}
