import { isWeatherCancellation } from '@ramplight/domain';
import { difference } from 'es-toolkit';
import { buildBookingChangeText, buildRemovedFromLessonText } from '../text/userText.js';
import { writeNotification } from './writeNotification.js';

/** Notifies everyone on a booking, except the member who made the change. */
export function notifyParticipants(transactionContext, change) {
  const { before, after } = change;
  const { timezone } = transactionContext.organization;
  const text = buildBookingChangeText(change, timezone);
  if (!text) {
    return;
  }
  const isOtherMember = (memberId) => memberId !== transactionContext.member.id;
  const target = { type: isWeatherCancellation(after) ? 'rebook' : 'booking', bookingId: after.id };
  for (const memberId of after.participantIds.filter(isOtherMember)) {
    writeNotification(transactionContext, { memberId, category: 'bookingChange', ...text, target });
  }
  for (const memberId of difference(before?.participantIds ?? [], after.participantIds).filter(isOtherMember)) {
    writeNotification(transactionContext, {
      memberId,
      category: 'bookingChange',
      ...buildRemovedFromLessonText(before, timezone),
      target: { type: 'schedule' },
    });
  }
}
