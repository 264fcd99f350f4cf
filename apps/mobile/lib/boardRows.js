import { isHoldingSlots, isInService, SCHEDULED_STATUSES } from '@ramplight/domain';
import { groupBy, union } from 'es-toolkit';
import { groupAircraftByType } from './aircraftGroups';
import { getAircraftStatusLabel } from './text/aircraftText';
import { joinParts } from './text/commonText';
import { abbreviateName } from './text/nameText';

// A board row is a timeline row with its `bookings`, and the `resources` that a booking gets by being placed on it.

function buildAircraftGroups(bookings, { fleet, today }) {
  const bookingsByAircraft = groupBy(bookings, ({ aircraftId }) => aircraftId);

  function buildRow(aircraft) {
    const { id, registration, type } = aircraft;
    const outOfServiceLabel = isInService(aircraft, today) ? null : getAircraftStatusLabel(aircraft, today);
    return {
      id,
      title: registration,
      label: joinParts(registration, type, outOfServiceLabel),
      titleColor: outOfServiceLabel ? 'error' : undefined,
      outOfServiceLabel,
      resources: { aircraftId: id },
      bookings: bookingsByAircraft[id] ?? [],
    };
  }

  return groupAircraftByType(fleet.filter(({ id, status }) => status !== 'retired' || id in bookingsByAircraft)).map(
    ({ title, aircraftList }) => ({ title, rows: aircraftList.map(buildRow) }),
  );
}

function buildMemberRow(id, { profilesById }) {
  const { fullName } = profilesById.get(id);
  return { id, title: abbreviateName(fullName), label: fullName };
}

/** Ground lessons can overlap each other, but not those of the same instructor. */
function buildGroundGroup(bookings, sources) {
  const lessonsByInstructor = groupBy(
    bookings.filter(({ aircraftId }) => !aircraftId),
    ({ instructorId }) => instructorId,
  );
  const rows = Object.entries(lessonsByInstructor).map(([id, lessons]) => ({
    ...buildMemberRow(id, sources),
    resources: { aircraftId: null, instructorId: id },
    bookings: lessons,
  }));
  return { title: 'Ground lessons', rows };
}

function buildInstructorGroup(bookings, sources) {
  const instructorIds = union(
    sources.instructors.map(({ id }) => id),
    bookings.map(({ instructorId }) => instructorId),
  );
  const rows = instructorIds
    .filter((id) => sources.profilesById.has(id))
    .map((id) => ({
      ...buildMemberRow(id, sources),
      resources: { instructorId: id },
      bookings: bookings.filter(({ participantIds }) => participantIds.includes(id)),
    }));
  return { title: 'Instructors', rows };
}

/** Returns the bookings that the board shows. A new member's first booking can arrive a moment before their profile. */
export function listShownBookings(bookings, { profilesById }) {
  return bookings.filter(
    (booking) => isHoldingSlots(booking) && booking.participantIds.every((id) => profilesById.has(id)),
  );
}

/** `rowKind` is aircraft, instructors or both. */
export function buildBoardGroups(rowKind, dayBookings, sources) {
  const bookings = listShownBookings(dayBookings, sources);
  if (rowKind === 'instructors') {
    return [buildInstructorGroup(bookings, sources)];
  }
  const buildLastGroup = rowKind === 'both' ? buildInstructorGroup : buildGroundGroup;
  return [...buildAircraftGroups(bookings, sources), buildLastGroup(bookings, sources)];
}

/** Returns the bookings of `date` that have yet to leave. One that began on an earlier day counts only today. */
export function listFlightsToGo(dayBookings, date, today) {
  return dayBookings.filter(
    ({ status, localDates }) => SCHEDULED_STATUSES.includes(status) && (localDates[0] === date || date === today),
  );
}
