import {
  CANCEL_REASON_LABELS,
  formatDateTime,
  formatDecimal,
  formatInterval,
  formatTime,
  getPeopleInterval,
  isClosureCancellation,
  LIMITS,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { compact } from 'es-toolkit';

// The text of e-mails and notifications. That of the web pages is in pageText.js.

export const DELETED_MEMBER_NAME = 'Former member';
export const REDACTED_TEXT = '[removed]';

// The text of an e-mail is { subject, body, actionLabel, footer }.

const ACCOUNT_EMAIL_FOOTER = "The link works once. If you didn't ask for it, you can ignore this e-mail.";

export const ACCOUNT_EMAIL_TEXTS = {
  sign_in: {
    subject: 'Sign in to Ramplight',
    body: 'Open this link on your phone to sign in.',
    actionLabel: 'Sign in',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  email_change: {
    subject: 'Confirm your new Ramplight address',
    body: 'Open this link on your phone within an hour to sign in with this address from now on.',
    actionLabel: 'Use this address',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  email_changed: {
    subject: 'Your Ramplight address has changed',
    body: 'You now sign in with another address, and this one no longer works.',
    footer: "If that wasn't you, call your flight school now.",
  },
  deleted: {
    subject: 'Your Ramplight data was deleted',
    body: 'Your flight school has completed your request. Completed flights stay for billing, without your name.',
    footer: 'If you asked more than one school, each tells you separately.',
  },
  deletion: {
    subject: 'Confirm the deletion of your Ramplight data',
    body: 'Open this link within an hour to send the request to your flight school.',
    actionLabel: 'Continue',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  password_reset: {
    subject: 'Reset your Ramplight password',
    body: 'Open this link on your phone to choose a new password.',
    actionLabel: 'Choose a new password',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
};

export function buildInviteText({ name }, invitee) {
  return {
    subject: `Join ${name} on Ramplight`,
    body: `Hello ${invitee.fullName}. ${name} uses Ramplight to book flights and keep track of currency. Open this invite on your phone to get started.`,
    actionLabel: 'Accept invite',
    footer: `This link works once and is valid for ${LIMITS.inviteValidityDays} days.`,
  };
}

/** For a guest, or anyone else who has no app to open. */
export function buildPlainEmailText({ name, phone }, { title, body }) {
  return {
    subject: `${name}: ${title}`,
    body,
    footer: phone ? `Questions? Call ${name} on ${phone}.` : `Sent for ${name}.`,
  };
}

export function buildNotificationEmailText({ name }, { title, body }) {
  return {
    subject: title,
    body,
    actionLabel: 'Open in Ramplight',
    footer: `Sent for ${name}. You can turn these e-mails off in the app's Settings.`,
  };
}

// The text of a notification is { title, body }, with `hasFreeText` when the body can quote a name or a note.

const MAX_LISTED_BOOKING_COUNT = 5;

function formatLines(lines) {
  const hiddenCount = lines.length - MAX_LISTED_BOOKING_COUNT;
  return [...lines.slice(0, MAX_LISTED_BOOKING_COUNT), ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : [])].join(
    '\n',
  );
}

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

/** By event kind, the title for one booking, and what follows the count of several. */
const CHANGE_TITLES = {
  created: ['New booking', 'new bookings'],
  requested: ['New booking request', 'new booking requests'],
  approved: ['Booking approved'],
  declined: ['Booking request declined'],
  rescheduled: ['Booking rescheduled'],
  reassigned: [null, 'bookings changed'],
  cancelled: ['Booking cancelled', 'bookings cancelled'],
  late_cancel_waived: ['Late cancellation waived'],
  late_reschedule_waived: ['Late reschedule waived'],
  no_show_waived: ['No-show waived'],
  no_show: ['Booking marked as a no-show'],
  check_out_undone: ['Check-out undone'],
  recorded: ['Flight recorded'],
  details_changed: ['Booking details changed'],
  extended: ['Booking extended'],
  corrected: ['Flight readings corrected', 'flights corrected'],
  briefing_shortened: ['Your briefing starts later'],
  converted: [null, 'bookings changed by a closure'],
  kept: ['Your flight goes ahead', 'bookings changed by a closure'],
  // These are special cases of a kind. The first three are the reasons of a closure.
  weather: ['Cancelled for weather', 'flights cancelled for weather'],
  airport_closed: ['Cancelled: the airport is closed', 'flights cancelled: the airport is closed'],
  other: ['Cancelled: flying is closed', 'flights cancelled: flying is closed'],
  expired: ['Booking request expired'],
  kept_request: ['Your request is still waiting for approval', 'bookings changed by a closure'],
  removed: ['You are no longer on a lesson', 'lessons are no longer yours'],
};

function getChangeKind(memberId, { booking, event }) {
  if (!booking.participantIds.includes(memberId)) {
    return 'removed';
  }
  if (isClosureCancellation({ booking, event })) {
    return booking.cancelReason;
  }
  if (event.kind === 'kept' && booking.status === 'requested') {
    return 'kept_request';
  }
  return event.kind === 'cancelled' && booking.cancelReason === 'expired' ? 'expired' : event.kind;
}

const CLOSURE_SENTENCES = {
  weather: 'Flying is closed for weather.',
  airport_closed: 'The airport is closed.',
  other: 'Flying is closed.',
};

function getReassignmentTitle({ from, to, closureReason }) {
  if (closureReason) {
    return to.aircraftId ? 'Your lesson moves to the simulator' : 'Your lesson is now a ground lesson';
  }
  if (from.aircraftId === to.aircraftId) {
    return 'Instructor changed';
  }
  return from.instructorId === to.instructorId ? 'Aircraft changed' : 'Aircraft and instructor changed';
}

/** True when the line of a change names the instructor. A guest has no app in which to look them up. */
function namesInstructor(memberId, { booking, event }) {
  const isNewLesson = event.kind === 'created' && booking.instructorId && booking.memberId === memberId;
  return Boolean(isNewLesson || event.details?.to?.instructorId);
}

function describeChange(memberId, { booking, event }, { aircraftById, instructorsById, timeZone }) {
  const { from = booking } = event.details ?? {};
  const getAircraftName = ({ aircraftId }) => aircraftById.get(aircraftId)?.registration ?? 'Ground lesson';
  const instructorText = booking.instructorId
    ? `with ${instructorsById.get(booking.instructorId)?.fullName ?? 'another instructor'}`
    : 'solo';
  return compact([
    formatInterval(booking, timeZone),
    getAircraftName(booking),
    event.kind === 'created' && namesInstructor(memberId, { booking, event }) && instructorText,
    SCHEDULED_STATUSES.includes(booking.status) &&
      (booking.briefingMinutes > 0 || event.kind === 'briefing_shortened') &&
      `meet at ${formatTime(getPeopleInterval(booking).startAt, timeZone)}`,
    event.kind === 'kept' && (booking.status === 'requested' ? 'not cancelled' : 'goes ahead'),
    from.aircraftId !== booking.aircraftId && `was ${getAircraftName(from)}`,
    from.instructorId !== booking.instructorId && `now ${instructorText}`,
    from.startAt !== booking.startAt && `moved from ${formatDateTime(from.startAt, timeZone)}`,
  ]).join(' · ');
}

function describeReason(kind, { details }) {
  if (kind === 'expired') {
    return 'Its time passed before it was approved.';
  }
  if (kind in CLOSURE_SENTENCES) {
    return 'You are welcome to book another time.';
  }
  if (details?.closureReason) {
    return `${CLOSURE_SENTENCES[details.closureReason]} If you would rather not come, cancel with no late flag.`;
  }
  return details?.reason ? `Reason: ${CANCEL_REASON_LABELS[details.reason]}.` : null;
}

/** Describes for one member the `changes`, each { booking, event }, that one request made. */
export function buildBookingChangeText(memberId, changes, names) {
  const [{ event }] = changes;
  const kind = getChangeKind(memberId, changes[0]);
  const [singularTitle, pluralTitle] = CHANGE_TITLES[kind];
  // The notes of these kinds are written for the pilot. Any other stays in the booking's history.
  const note =
    [...Object.keys(CLOSURE_SENTENCES), 'converted', 'kept', 'kept_request', 'declined'].includes(kind) && event.note;
  const lines = formatLines(changes.map((change) => describeChange(memberId, change, names)));
  return {
    title:
      changes.length > 1 ? `${changes.length} ${pluralTitle}` : (singularTitle ?? getReassignmentTitle(event.details)),
    body: compact([lines, note && `“${note}”`, describeReason(kind, event)]).join('\n'),
    hasFreeText: Boolean(note) || changes.some((change) => namesInstructor(memberId, change)),
  };
}
