import { isStaff } from '../roles.js';
import { OPEN_STATUSES } from './actions.js';

export const PURPOSE_LABELS = {
  lesson: 'Lesson',
  rental: 'Rental',
  discovery_flight: 'Discovery flight',
  checkride: 'Checkride',
  flight_review: 'Flight review',
  maintenance_flight: 'Maintenance flight',
};

/** What a booking is for. Only its participants and staff may see these fields. */
export const BOOKING_DETAIL_FIELDS = ['purpose', 'destination', 'note'];

export function getDefaultPurpose({ instructorId }) {
  return instructorId ? 'lesson' : 'rental';
}

export function getPurpose(booking) {
  return booking.purpose ?? getDefaultPurpose(booking);
}

export function canEditBookingDetails(booking, member) {
  return isStaff(member) || (booking.participantIds.includes(member.id) && OPEN_STATUSES.includes(booking.status));
}
