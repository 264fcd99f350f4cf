import { DAY_MS, getParticipantInterval, HOLDING_STATUSES, isInstructorOrStaff } from '@ramplight/domain';
import ical, { ICalEventStatus } from 'ical-generator';
import { hashToken } from '../accounts/tokens.js';
import {
  findRecord,
  findRecordsById,
  getCollection,
  loadOrganizationContext,
  queryRecords,
} from '../firestore/records.js';
import { buildCalendarEventText } from '../text/pageText.js';

const HISTORY_MS = 30 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

function readBookings(context, member) {
  const query = getCollection(context, 'bookings')
    .where('participantIds', 'array-contains', member.id)
    .where('status', 'in', HOLDING_STATUSES)
    .where('endAt', '>', context.now - HISTORY_MS);
  return queryRecords(context, query);
}

/** Returns the iCalendar text of a member's bookings, or null unless `token` is that of their feed. */
export async function renderCalendarFeed(services, { orgId, memberId, token }) {
  const member = await findRecord({ ...services, organization: { id: orgId } }, 'members', memberId);
  if (!member?.active || member.calendarFeed?.tokenHash !== hashToken(token)) {
    return null;
  }
  const context = await loadOrganizationContext(services, orgId);
  const bookings = await readBookings(context, member);
  const getOtherId = (booking) => booking.participantIds.find((id) => id !== member.id);
  const [aircraftById, othersById] = await Promise.all([
    findRecordsById(
      context,
      'aircraft',
      bookings.map(({ aircraftId }) => aircraftId),
    ),
    // These are the names that the security rules let the member read.
    findRecordsById(context, isInstructorOrStaff(member) ? 'memberProfiles' : 'instructors', bookings.map(getOtherId)),
  ]);

  const buildEvent = (booking) => ({
    id: booking.id,
    sequence: booking.revision,
    stamp: new Date(booking.updatedAt),
    start: new Date(getParticipantInterval(booking).startAt),
    end: new Date(getParticipantInterval(booking).endAt),
    status: booking.status === 'requested' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    location: context.organization.name,
    ...buildCalendarEventText(booking, {
      aircraft: aircraftById.get(booking.aircraftId),
      otherName: othersById.get(getOtherId(booking))?.fullName,
      timeZone: context.organization.timezone,
    }),
  });
  return ical({
    name: context.organization.name,
    prodId: { company: 'Ramplight', product: 'Ramplight' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: bookings.map(buildEvent),
  }).toString();
}
