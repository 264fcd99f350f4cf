import { formatTime, getFlightDate, getSlotStart, SLOT_MS } from '@ramplight/domain';
import { range, takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { getBookingReference } from '../../lib/api/bookings';
import { extendBooking } from '../../lib/api/dispatch';
import { formatCount } from '../../lib/text/commonText';
import { ChoiceChip, ConfirmSheet, Row, Text } from '../ui';

const MAX_OPTION_COUNT = 8;

/** Offers the later ends that are free and within the maximum length. */
export function ExtendSheet({ booking, change, onClose }) {
  const { organization, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const summary = useBookingSummary(booking);
  const [chosenEnd, setChosenEnd] = useState(null);
  const { findViolation } = useAvailability({
    firstDate: getFlightDate(booking, timeZone),
    dayCount: 2,
    pilotId: booking.memberId,
  });

  const firstEnd = Math.max(booking.endAt, getSlotStart(ruleContext.now, timeZone)) + SLOT_MS;
  const isPossible = (endAt) => !findViolation({ ...booking, endAt }, booking, ruleContext);
  const ends = takeWhile(range(firstEnd, firstEnd + MAX_OPTION_COUNT * SLOT_MS, SLOT_MS), isPossible);
  const endAt = ends.includes(chosenEnd) ? chosenEnd : ends[0];

  return (
    <ConfirmSheet
      title="Extend the flight"
      subtitle={summary}
      confirmLabel={endAt && `Extend to ${formatTime(endAt, timeZone)}`}
      disabledReason={endAt ? null : 'No later time is free'}
      request={extendBooking}
      input={{ ...getBookingReference(booking), endAt }}
      successMessage="Extended"
      change={change}
      onClose={onClose}
    >
      {endAt ? (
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
      ) : (
        <Text>
          Another booking or block follows, or the flight has reached the{' '}
          {formatCount(organization.maxBookingHours, 'hour')} that a booking can last. Move what follows first.
        </Text>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '23%', paddingHorizontal: 4 },
});
