import { formatDateTime, formatDecimal, formatInterval } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { formatLines } from './formatLines.js';

// The text of a notification is { title, body }, with `hasFreeText` when the body can quote a name or a note.

export const DELETION_REQUEST_TEXT = {
  title: 'Data deletion requested',
  body: 'A member has asked for their data to be deleted.',
};

export const RECORDED_DELETION_TEXTS = {
  opened: {
    title: 'Your data will be deleted',
    body: 'An admin has recorded your request. If that is a mistake, tell the front desk.',
  },
  removed: { title: 'Your deletion request was withdrawn', body: 'Your data stays. You can ask again at any time.' },
};

export function buildRefusedEmailText({ fullName, email }) {
  return { title: 'An e-mail address is refused', body: `${fullName} gets no e-mails at ${email}. Check the address.` };
}

export function buildAnnouncementText({ name }, { text }) {
  return { title: `News from ${name}`, body: text, hasFreeText: true };
}

export const HOLD_TEXTS = {
  placed: {
    title: 'Your account is on hold',
    body: "You can't book or check out until the front desk lifts it.",
  },
  lifted: { title: 'Your hold is lifted', body: 'You can book and fly again.' },
};

export function buildOverdueText({ booking, aircraft, pilot }, { timezone, phone }) {
  return {
    title: `${aircraft.registration} is overdue`,
    hasFreeText: Boolean(booking.destination),
    body: compact([
      `${pilot.fullName} was due back ${formatDateTime(booking.endAt, timezone)}.`,
      booking.destination ? `Destination: ${booking.destination}.` : 'No destination was given.',
      `If all is well, extend the flight or check it in${phone ? `, or call ${phone}` : ''}.`,
    ]).join('\n'),
  };
}

export function buildLateInspectionText({ registration }, { label }, tachOut) {
  return {
    title: `${registration} is out past an inspection`,
    body: `Its tach was corrected to ${formatDecimal(tachOut)} after check-out. Overdue: ${label}. It must not fly until that is signed off.`,
  };
}

export function buildReopeningText(booking, timeZone) {
  const time = formatDateTime(booking.startAt, timeZone);
  return {
    title: 'Flying is open again',
    body:
      booking.status === 'cancelled'
        ? `Your flight of ${time} stays cancelled. You are welcome to book again.`
        : `Your lesson of ${time} stays as it was changed. You can move it back to an aircraft.`,
  };
}

export function buildLessonNotesText({ startAt }, timeZone) {
  return {
    title: 'Your lesson has notes',
    body: `Your instructor wrote about the lesson of ${formatDateTime(startAt, timeZone)}.`,
  };
}

export function buildUnsafeSquawkText({ registration }, { description }) {
  return {
    title: `${registration} was reported unsafe to fly`,
    body: `“${description}”\nIt can't be checked out until the squawk is reviewed.`,
    hasFreeText: true,
  };
}

export function buildMaintenanceText({ registration }, bookings, timeZone) {
  return {
    title: `Maintenance on ${registration} affects ${bookings.length === 1 ? 'a booking' : `${bookings.length} bookings`}`,
    body: `${formatLines(bookings.map((booking) => formatInterval(booking, timeZone)))}\nMove or cancel them from Need attention.`,
  };
}

export function buildStandbyText({ registration }, interval, { timeZone, isSwap }) {
  const swapText = isSwap ? ' You can swap your other booking for it.' : '';
  return {
    title: `${registration} is free`,
    body: `${formatInterval(interval, timeZone)}. The first to book it gets it.${swapText}`,
  };
}

export function buildRevocationText(aircraftType, bookings, timeZone) {
  const lines = bookings.map((booking) => formatInterval(booking, timeZone));
  const bookingsText = lines.length > 0 && `These bookings now need an instructor:\n${formatLines(lines)}`;
  return {
    title: `Your ${aircraftType} endorsement was revoked`,
    body: compact(['Ask your instructor before you fly this type solo again.', bookingsText]).join('\n'),
  };
}

const SERVICE_CHANGE_TEXTS = {
  available: ['is back in service', 'You can fly as booked.'],
  maintenance: [
    'is out of service',
    'It is down for maintenance. You can keep the booking, move it, or cancel with no late flag.',
  ],
  inspection: [
    'is due for an inspection',
    "It can't fly until that is signed off. You can keep the booking, move it, or cancel with no late flag.",
  ],
  review: [
    'is waiting for a safety check',
    "It can't be checked out until a squawk is reviewed. You can keep the booking, move it, or cancel with no late flag.",
  ],
  blocked: [
    'is blocked for maintenance',
    "It can't be checked out then. You can move the booking, or cancel with no late flag.",
  ],
  retired: ['has been retired', 'Move the booking to another aircraft, or cancel with no late flag.'],
};

export function buildServiceChangeText({ registration }, serviceState, bookings, timeZone) {
  const [headline, advice] = SERVICE_CHANGE_TEXTS[serviceState];
  return {
    title: `${registration} ${headline}`,
    body: `${formatLines(bookings.map((booking) => formatInterval(booking, timeZone)))}\n${advice}`,
  };
}
