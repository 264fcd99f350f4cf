import { formatDecimal, LIMITS } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { METER_LABELS } from '../aircraftText';
import { formatCount } from '../commonText';

function describeMeterOrder({ meter, minimum, maximum }) {
  const sentences = compact([
    minimum !== null && `The flight before ended at ${formatDecimal(minimum)}.`,
    maximum !== null && `The flight after began at ${formatDecimal(maximum)}.`,
  ]);
  return [`${METER_LABELS[meter]} is out of order`, sentences.join(' ')];
}

export const DISPATCH_ERRORS = {
  no_show_too_early: () => ["It's too early for a no-show", 'Wait until 30 minutes after the start.'],
  aircraft_checked_out: () => ['This aircraft is still checked out', 'Check its current flight in first.'],
  earlier_booking_open: ({ resource }) => [
    'Another booking comes first',
    `${resource === 'participant' ? 'The pilot or the instructor' : 'This aircraft'} is booked before this flight. Move one of them to leave early.`,
  ],
  check_out_too_early: () => [
    "It's too early to check out",
    `A booking can leave up to ${formatCount(LIMITS.earlyCheckOutHours / 24, 'day')} early. Reschedule it instead.`,
  ],
  self_check_out_too_early: () => ["It's too early to check out", 'You can do so from an hour before the start.'],
  booking_ended: () => ['This booking has ended', 'Book another time to fly.'],
  squawk_unreviewed: () => [
    'A squawk says this aircraft is unsafe',
    "It can't be checked out until the squawk has been reviewed.",
  ],
  squawks_unread: () => ['There is a new squawk', 'Read it, and confirm again.'],
  flight_in_future: () => ["This flight hasn't happened yet", 'It must have ended by now.'],
  meter_out_of_order: describeMeterOrder,
  low_reading_unconfirmed: ({ meter, previousReading }) => [
    `${METER_LABELS[meter]} is below its last reading, ${formatDecimal(previousReading)}`,
    'Check the reading and confirm it.',
  ],
  next_flight_changed: () => ['The next flight has just changed', 'Nothing was saved. Check it and save again.'],
  next_flight_below: () => [
    'The next flight would end before it began',
    'Correct its in readings first, or save without correcting it.',
  ],
  early_check_out_unconfirmed: () => ["This booking hasn't started yet", 'Confirm that it leaves early.'],
  long_flight_unconfirmed: () => ['That is longer than the booking', 'Check the readings and confirm them.'],
  inspection_overdue: ({ label }) => [
    `${label} inspection is overdue`,
    "The aircraft can't be booked or checked out until it is signed off.",
  ],
  meter_reading_missing: () => ['A reading is missing', 'Enter both Hobbs and tach.'],
  meter_decreased: ({ minimum }) => ["A meter can't go backwards", `Enter ${formatDecimal(minimum)} or more.`],
  account_no_missing: () => [
    'No account number',
    "An admin needs to set this member's account number before check-in.",
  ],
  billing_link_disabled: () => ['The billing link is off', 'An admin can turn it on under More, Billing link.'],
  nothing_to_settle: () => ['Nothing to settle', 'Billing already has this flight, or it is being sent now.'],
  billing_retry_unavailable: () => ['Already on its way', 'This flight has been sent, or is being sent now.'],
};
