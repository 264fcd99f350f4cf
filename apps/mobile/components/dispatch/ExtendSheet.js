import {
  countDaysBetween,
  formatTime,
  getFlightDate,
  getSlotStart,
  isStaff,
  LIMITS,
  SCHEDULED_STATUSES,
  SLOT_MS,
} from '@ramplight/domain';
import { clamp, range, takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useMemberName } from '../../hooks/useMemberName';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingQuery, getBookingReference } from '../../lib/api/bookings';
import { extendBooking } from '../../lib/api/dispatch';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { formatNearTime, formatRelativeTime } from '../../lib/text/timeText';
import { ChoiceChip, ConfirmSheet, Hint, InlineActions, Notice, Row, TextButton } from '../ui';

const MAX_OPTION_COUNT = 8;
// An extension can add the length of the longest booking, and the options reach into the next day.
const MAX_DAY_COUNT = LIMITS.maxBookingHours / 24 + 2;

/** Names the booking at which an extension stops, and offers to move it. Staff only. */
function NextBookingNotice({ bookingId, onAction }) {
  const { timeZone, aircraftById } = useSession();
  const today = useToday();
  const booking = useSubscription({ booking: getBookingQuery(bookingId) }).data?.booking;
  const pilotName = useMemberName(booking?.memberId);
  if (!booking) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-clock"
      title={`The next booking starts ${formatRelativeTime(booking.startAt, today, timeZone)}`}
      detail={joinParts(pilotName, formatAircraftName(booking, aircraftById))}
    >
      {SCHEDULED_STATUSES.includes(booking.status) && (
        <InlineActions>
          <TextButton
            requiresConnection
            color="warning"
            label="Move that booking"
            onPress={() => onAction('reschedule', booking)}
          />
        </InlineActions>
      )}
    </Notice>
  );
}

function describeLimit({ code, details }, member) {
  if (code !== 'booking_too_long') {
    return 'Another booking or a block follows.';
  }
  return isStaff(member)
    ? 'It is too far past its time to be extended. Check it in when it is back.'
    : `A booking can last ${formatCount(details.maxBookingHours, 'hour')}. The front desk can extend it further.`;
}

/** Offers the later ends that are free and that the member may choose. */
export function ExtendSheet({ booking, change, onAction, onClose }) {
  const { member, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const summary = useBookingSummary(booking);
  const [chosenEnd, setChosenEnd] = useState(null);
  const dueDate = getFlightDate(booking, timeZone);
  const { findViolation } = useAvailability({
    firstDate: dueDate,
    dayCount: clamp(countDaysBetween(dueDate, today) + 2, 2, MAX_DAY_COUNT),
    pilotId: booking.memberId,
  });
  const firstEnd = Math.max(booking.endAt, getSlotStart(ruleContext.now, timeZone)) + SLOT_MS;
  const findEndViolation = (endAt) => findViolation({ ...booking, endAt }, booking, ruleContext);
  const ends = takeWhile(
    range(firstEnd, firstEnd + MAX_OPTION_COUNT * SLOT_MS, SLOT_MS),
    (end) => !findEndViolation(end),
  );
  const limit = ends.length < MAX_OPTION_COUNT ? findEndViolation(firstEnd + ends.length * SLOT_MS) : null;
  const nextBookingId = isStaff(member) ? limit?.bookingId : null;
  const endAt = ends.includes(chosenEnd) ? chosenEnd : ends[0];

  return (
    <ConfirmSheet
      title="Extend the flight"
      subtitle={summary}
      confirmLabel={endAt && `Extend to ${formatNearTime(endAt, today, timeZone)}`}
      disabledReason={endAt ? null : 'No later time is free'}
      request={extendBooking}
      input={{ ...getBookingReference(booking), endAt }}
      successMessage="Extended"
      change={change}
      onClose={onClose}
    >
      {endAt && (
        <Row role="radiogroup" aria-label="New end">
          {ends.map((end) => (
            <ChoiceChip
              key={end}
              label={formatTime(end, timeZone)}
              isSelected={end === endAt}
              onPress={() => setChosenEnd(end)}
              style={styles.chip}
            />
          ))}
        </Row>
      )}
      {nextBookingId && <NextBookingNotice bookingId={nextBookingId} onAction={onAction} />}
      {limit && !nextBookingId && <Hint>{describeLimit(limit, member)}</Hint>}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: '23%', paddingHorizontal: 4 },
});
