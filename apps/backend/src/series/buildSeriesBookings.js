import { assertCanBookFor, getWeeklyInterval } from '@ramplight/domain';
import { buildNewBooking } from '../bookings/writeBookingChange.js';

/** Returns one new booking for each week index. Their ids derive from the request id. */
export function buildSeriesBookings(context, input, weekIndexes) {
  const draft = { ...input, memberId: input.memberId ?? context.member.id, seriesId: context.requestId };
  assertCanBookFor(context.member, draft);
  return weekIndexes.map((weekIndex) =>
    buildNewBooking(context, {
      ...draft,
      ...getWeeklyInterval(draft, weekIndex, context.organization.timezone),
      id: `${context.requestId}-${weekIndex}`,
    }),
  );
}
