import { formatDate, formatDecimal } from '@ramplight/domain';
import { formatCount, formatHours, formatShortDate } from './commonText';

export const AIRCRAFT_STATUS_LABELS = { available: 'Available', maintenance: 'Maintenance', retired: 'Retired' };

const TONE_BY_AIRCRAFT_STATUS = { available: 'success', maintenance: 'error', retired: 'neutral' };

/** Returns the { label, tone } of an aircraft's chip. */
export function getAircraftChip({ status, openBookingId }) {
  return openBookingId && status === 'available'
    ? { label: 'Flying', tone: 'solid' }
    : { label: AIRCRAFT_STATUS_LABELS[status], tone: TONE_BY_AIRCRAFT_STATUS[status] };
}

/** Returns "8.5 h left", "22 days left" or "Overdue". */
export function formatInspectionRemaining({ status, basis, remainingHours, daysRemaining }) {
  if (status === 'expired') {
    return 'Overdue';
  }
  return `${basis === 'tach' ? formatHours(remainingHours) : formatCount(daysRemaining, 'day')} left`;
}

export function describeInspectionDue({ basis, expiresAt, dueHours, forecastDate }, today) {
  if (basis === 'calendar') {
    return `Due ${formatShortDate(expiresAt, today)}`;
  }
  return forecastDate ? `Bookings use it up on ${formatDate(forecastDate)}` : `Due at tach ${formatDecimal(dueHours)}`;
}
