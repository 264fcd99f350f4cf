import { formatInterval } from '@ramplight/domain';
import { writeNotification } from './writeNotification.js';

const TITLE_BY_EVENT_KIND = {
  created: 'New booking',
  requested: 'New booking request',
  approved: 'Booking approved',
  declined: 'Booking request declined',
  rescheduled: 'Booking rescheduled',
  reassigned: 'Instructor changed',
  cancelled: 'Booking cancelled',
  late_cancel_waived: 'Late cancellation waived',
  no_show: 'Booking marked as a no-show',
  checked_out: 'Checked out',
  check_out_undone: 'Check-out undone',
  extended: 'Booking extended',
  checked_in: 'Checked in',
  corrected: 'Flight readings corrected',
};

function buildContent({ before, after, event }, timeZone) {
  const body = [formatInterval(after, timeZone), event.details?.registration].filter(Boolean).join(' · ');
  if (event.kind === 'cancelled' && after.cancelReason === 'weather' && after.aircraftId) {
    return {
      title: 'Cancelled for weather',
      body: `${body}. See the next free times.`,
      target: { type: 'rebook', bookingId: after.id },
    };
  }
  const hasNewAircraft = event.kind === 'reassigned' && after.aircraftId !== before.aircraftId;
  const title = hasNewAircraft ? 'Aircraft changed' : TITLE_BY_EVENT_KIND[event.kind];
  return { title, body, target: { type: 'booking', bookingId: after.id } };
}

/** Notifies everyone on a booking, except the member who made the change. Billing events concern only staff. */
export function notifyParticipants(transactionContext, change) {
  const { before, after, event } = change;
  if (!(event.kind in TITLE_BY_EVENT_KIND)) {
    return;
  }
  const { timezone } = transactionContext.organization;
  const isOtherMember = (memberId) => memberId !== transactionContext.member.id;

  for (const memberId of after.participantIds.filter(isOtherMember)) {
    writeNotification(transactionContext, { memberId, category: 'bookingChange', ...buildContent(change, timezone) });
  }
  const removedIds = before?.participantIds.filter((memberId) => !after.participantIds.includes(memberId)) ?? [];
  for (const memberId of removedIds.filter(isOtherMember)) {
    writeNotification(transactionContext, {
      memberId,
      category: 'bookingChange',
      title: 'You are no longer on a lesson',
      body: formatInterval(before, timezone),
      target: { type: 'schedule' },
    });
  }
}
