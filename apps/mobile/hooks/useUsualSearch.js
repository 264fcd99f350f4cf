import { getUsualBooking, isStaff } from '@ramplight/domain';
import { getRecentFlightsQuery } from '../lib/api/bookings';
import { getProfileQuery } from '../lib/api/members';
import { ANY_INSTRUCTOR, filterBookableAircraft } from '../lib/bookingDrafts';
import { useSession, useToday } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Returns the { durationMs, aircraftFilter, instructorId } that a member usually books, as far as those can still be
 * booked. It is undefined while it loads, and empty where the caller may not read that member's flights.
 */
export function useUsualSearch(memberId) {
  const { organization, member, fleet, instructors, aircraftById } = useSession();
  const today = useToday();
  const canRead = memberId === member.id || (memberId && isStaff(member));
  const { data, error } = useSubscription({
    flights: canRead ? getRecentFlightsQuery(memberId) : null,
    profile: canRead ? getProfileQuery(memberId) : null,
  });
  if (!data?.flights?.length) {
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
