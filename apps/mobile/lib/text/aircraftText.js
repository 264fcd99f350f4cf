import { formatDate, formatDecimal, getServiceState, METERS, subtractHours } from '@ramplight/domain';
import { formatCount, formatHours, joinParts } from './commonText';
import { formatShortDate } from './timeText';

export const AIRCRAFT_STATUS_LABELS = { available: 'Available', maintenance: 'Maintenance', retired: 'Retired' };

export const METER_LABELS = { hobbs: 'Hobbs', tach: 'Tach' };

const SERVICE_STATE_LABELS = { ...AIRCRAFT_STATUS_LABELS, inspection: 'Inspection', review: 'Needs review' };

export function getAircraftStatusLabel(aircraft, today) {
  return SERVICE_STATE_LABELS[getServiceState(aircraft, today)];
}

/** Returns the { label, tone } of an aircraft's chip. `block` is its unavailability in progress, if any. */
export function getAircraftChip(aircraft, today, block) {
  if (getServiceState(aircraft, today) !== 'available') {
    return {
      label: getAircraftStatusLabel(aircraft, today),
      tone: aircraft.status === 'retired' ? 'neutral' : 'error',
    };
  }
  if (aircraft.openBookingId) {
    return { label: 'Flying', tone: 'solid' };
  }
  return block ? { label: 'Blocked', tone: 'warning' } : { label: 'Available', tone: 'success' };
}

/** Returns "Hobbs went back from 1200.0 to 120.0" for a MeterDecrease. */
export function formatMeterDecrease({ meter, previousReading, reading }) {
  return `${METER_LABELS[meter]} went back from ${formatDecimal(previousReading)} to ${formatDecimal(reading)}`;
}

/** Returns "1.2 h on the Hobbs with no flight" for a HobbsGap. */
export function formatHobbsGap({ from, to }) {
  return `${formatHours(subtractHours(to.hobbs, from.hobbs))} on the Hobbs with no flight`;
}

function formatMeterChange(meter, from, to) {
  return from !== to && `${METER_LABELS[meter]} ${formatDecimal(from)} to ${formatDecimal(to)}`;
}

const STATUS_CHANGE_TITLES = { available: 'Returned to service', maintenance: 'Grounded', retired: 'Retired' };

const AIRCRAFT_EVENT_DESCRIBERS = {
  signed_off: ({ label, lastDate, lastInspectionHours }, today) => ({
    icon: 'check-decagram-outline',
    title: `${label} signed off`,
    detail: lastDate ? `Done ${formatShortDate(lastDate, today)}` : `At tach ${formatDecimal(lastInspectionHours)}`,
  }),
  meter_reset: ({ meter, previousReading, reading }) => ({
    icon: 'counter',
    title: `${METER_LABELS[meter]} replaced`,
    detail: formatMeterChange(meter, previousReading, reading),
  }),
  meters_edited: ({ from, to }) => ({
    icon: 'pencil-outline',
    title: 'Meters edited',
    detail: joinParts(...METERS.map((meter) => formatMeterChange(meter, from[meter], to[meter]))),
  }),
  gap_dismissed: ({ from, to }) => ({
    icon: 'counter',
    title: 'Hobbs gap dismissed',
    detail: formatMeterChange('hobbs', from.hobbs, to.hobbs),
  }),
  status_changed: ({ status }) => ({
    icon: status === 'available' ? 'airplane-check' : 'airplane-off',
    title: STATUS_CHANGE_TITLES[status],
  }),
};

/** Returns the { icon, title, detail } of an AircraftEvent. The server can be newer than the installed app. */
export function describeAircraftEvent({ kind, details }, today) {
  return AIRCRAFT_EVENT_DESCRIBERS[kind]?.(details, today) ?? { icon: 'pencil-outline', title: 'Updated' };
}

/** Returns "8.5 h left", "22 days left" or "Overdue". */
export function formatInspectionRemaining({ status, basis, remainingHours, daysRemaining }) {
  if (status === 'expired') {
    return 'Overdue';
  }
  return `${basis === 'tach' ? formatHours(remainingHours) : formatCount(daysRemaining, 'day')} left`;
}

export function describeInspectionDue({ basis, expiresAt, dueHours, forecastDate }, today) {
  if (basis !== 'tach') {
    return `Due ${formatShortDate(expiresAt, today)}`;
  }
  return forecastDate ? `Bookings use it up on ${formatDate(forecastDate)}` : `Due at tach ${formatDecimal(dueHours)}`;
}
