import { isHoldingSlots, isInService } from '@ramplight/domain';
import { groupBy, union } from 'es-toolkit';
import { getAircraftStatusLabel } from './text/aircraftText';
import { abbreviateName, formatCount } from './text/commonText';

// A board row is a timeline row with its `bookings`, and the `resources` that a booking gets by being placed on it.

/** Returns why an aircraft is out of service, or null. */
function getOutOfServiceLabel(aircraft, today) {
  return isInService(aircraft, today) ? null : getAircraftStatusLabel(aircraft, today);
}

function buildAircraftRows(bookings, { fleet, profilesById, today }) {
  const bookingsByAircraft = groupBy(bookings, ({ aircraftId }) => aircraftId ?? 'none');
  const aircraftRows = fleet
    .filter(({ id, status }) => status !== 'retired' || id in bookingsByAircraft)
    .map((aircraft) => {
      const { id, registration, type } = aircraft;
      const outOfServiceLabel = getOutOfServiceLabel(aircraft, today);
      return {
        id,
        title: registration,
        subtitle: outOfServiceLabel ?? type,
        subtitleColor: outOfServiceLabel ? 'error' : undefined,
        isOutOfService: Boolean(outOfServiceLabel),
        resources: { aircraftId: id },
        bookings: bookingsByAircraft[id] ?? [],
      };
    });

  // Ground lessons can overlap each other, but not those of the same instructor.
  const groundRows = Object.entries(groupBy(bookingsByAircraft.none ?? [], ({ instructorId }) => instructorId)).map(
    ([id, lessons]) => ({
      id,
      title: 'Ground',
      subtitle: abbreviateName(profilesById.get(id).fullName),
      resources: { aircraftId: null, instructorId: id },
      bookings: lessons,
    }),
  );
  return [...aircraftRows, ...groundRows];
}

function buildInstructorRows(bookings, { instructors, profilesById }) {
  const assignedIds = bookings.map(({ instructorId }) => instructorId);
  return union(
    instructors.map(({ id }) => id),
    assignedIds,
  )
    .filter((id) => profilesById.has(id))
    .map((id) => {
      const ownBookings = bookings.filter(({ participantIds }) => participantIds.includes(id));
      return {
        id,
        title: abbreviateName(profilesById.get(id).fullName),
        subtitle: formatCount(ownBookings.length, 'booking'),
        resources: { instructorId: id },
        bookings: ownBookings,
      };
    });
}

/** `rowKind` is aircraft or instructors. Cancelled and no-show bookings are left off the board. */
export function buildBoardRows(rowKind, dayBookings, sources) {
  // A new member's first booking can arrive a moment before their profile.
  const bookings = dayBookings.filter(
    (booking) => isHoldingSlots(booking) && booking.participantIds.every((id) => sources.profilesById.has(id)),
  );
  return rowKind === 'aircraft' ? buildAircraftRows(bookings, sources) : buildInstructorRows(bookings, sources);
}
