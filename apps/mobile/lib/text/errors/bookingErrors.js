import { compact } from 'es-toolkit';
import { getClosureTitle, LIMIT_NOUNS } from '../bookingText';
import { formatCount } from '../commonText';
import { getFailureTitle } from '../eligibilityText';
import { getEventParticiple } from '../eventText';

const STATUS_PHRASES = {
  requested: 'still waiting for approval',
  confirmed: 'confirmed and not checked out',
  checked_out: 'already checked out',
  completed: 'already checked in',
  cancelled: 'already cancelled',
  no_show: 'marked as a no-show',
};

const UNAVAILABLE_TITLES = {
  aircraft: 'The aircraft is unavailable then',
  instructor: 'The instructor is unavailable then',
};

function describeUnavailableResource({ resource, closureReason, isOverdue, isDeparture }) {
  if (isOverdue) {
    return ["The aircraft isn't back yet", 'Its current flight is overdue. Choose a later time or another aircraft.'];
  }
  return [
    UNAVAILABLE_TITLES[resource] ?? getClosureTitle({ resourceId: resource, closureReason }),
    isDeparture ? "The flight can't leave until that ends or is lifted." : 'Choose another time.',
  ];
}

const PAST_CONFLICT_DETAIL = 'Check the times, or record, move or cancel the other booking first.';

function describeTakenSlot({ resource, isPast }) {
  return isPast
    ? [`The ${resource} has another booking then`, PAST_CONFLICT_DETAIL]
    : ['Slot just taken', `Someone else has booked the ${resource} for this time.`];
}

function describeBusyPilot({ isPast }) {
  return isPast
    ? ['The pilot has another booking then', PAST_CONFLICT_DETAIL]
    : ['You already have a booking then', 'Nobody can hold two bookings at once. Choose another time.'];
}

function describeBriefingConflict({ resource, briefingMinutes, debriefingMinutes }) {
  const parts = compact([
    briefingMinutes && `${briefingMinutes} minutes before`,
    debriefingMinutes && `${debriefingMinutes} minutes after`,
  ]);
  const causes = {
    past: 'That would already have begun.',
    pilot: 'You are booked then.',
    instructor: "Your instructor isn't free then.",
  };
  return ['No room for the briefing', `A lesson also takes ${parts.join(' and ')}. ${causes[resource]}`];
}

export const BOOKING_ERRORS = {
  slot_taken: describeTakenSlot,
  pilot_busy: describeBusyPilot,
  resource_unavailable: describeUnavailableResource,
  invalid_time_range: () => ['The end must be after the start', 'Choose a later end.'],
  time_not_on_slot: () => ['Times go in half hours', 'Choose a time on the hour or half hour.'],
  booking_too_long: ({ maxBookingHours }) => [
    'That booking is too long',
    `A booking can last up to ${formatCount(maxBookingHours, 'hour')}.`,
  ],
  too_far_ahead: ({ maxDaysAhead }) => [
    "That's too far ahead",
    `You can book up to ${formatCount(maxDaysAhead, 'day')} ahead.`,
  ],
  start_in_past: () => ['That time has passed', 'Choose a later start.'],
  not_eligible: ({ failureCodes }) => [getFailureTitle(failureCodes[0]), "The flight can't go ahead like this."],
  invalid_instructor: () => ["That instructor can't take this booking", 'Choose another instructor.'],
  invalid_transition: ({ status }) => [
    `This booking is ${STATUS_PHRASES[status] ?? 'no longer open to this'}`,
    'Nothing was changed.',
  ],
  booking_changed: ({ lastEventKind }) => [
    `This booking was just ${getEventParticiple(lastEventKind)}`,
    'Someone else got there first, so your change was not saved.',
  ],
  bookings_affected: () => ['The bookings have changed', 'Check the list and confirm again.'],

  booking_started: () => ['This booking has already started', 'Ask your instructor or the front desk to move it.'],
  nothing_to_move: () => ['Nothing to move', 'Change the time, the aircraft or the instructor first.'],
  outside_working_hours: () => ["The instructor doesn't work then", 'Choose another time, or ask them to book it.'],
  type_not_taught: ({ aircraftType }) => [
    `The instructor doesn't teach in the ${aircraftType}`,
    'Choose another instructor or aircraft.',
  ],
  briefing_not_free: describeBriefingConflict,
  no_occurrence: () => ['This would block nothing', 'None of the chosen days is still to come before the end date.'],
  outside_closure: () => [
    "That time isn't all closed",
    'Choose times inside the closure. To extend it, close the further time.',
  ],
  occurrence_booked: ({ bookingCount }) => [
    `That day now has ${formatCount(bookingCount, 'booking')}`,
    'Add a one-off block, which lets you move or cancel what is booked.',
  ],
  member_on_hold: () => ['Your account is on hold', 'Ask the front desk to lift it.'],
  booking_limit: ({ kind, limit }) => [
    'Booking limit reached',
    `You can hold ${formatCount(limit, LIMIT_NOUNS[kind])} at a time. Cancel one, or ask the front desk.`,
  ],
};
