import {
  formatDate,
  formatInterval,
  formatTime,
  getDayInterval,
  getEarliestStart,
  getFlightDate,
  getInstant,
  getLocalDate,
  getLocalMinute,
  HOUR_MS,
  listSlotStarts,
  SLOT_MS,
} from '@ramplight/domain';
import { clamp, groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { joinParts } from '../../lib/text/commonText';
import { formatLength, isSameMonth } from '../../lib/text/timeText';
import { Button, ChoiceChip, Row, Sheet, Text, TimeColumn } from '../ui';

/** Picks the start of a booking on the date of `interval`, its return date and its end. Moving the start keeps the length. */
export function TimeRangeSheet({ interval, onSelect, onClose }) {
  const { organization, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const [{ startAt, endAt }, setDraftInterval] = useState(interval);
  const day = getDayInterval(getLocalDate(interval.startAt, timeZone), timeZone);
  const earliestStart = getEarliestStart(ruleContext);
  const starts = listSlotStarts(day).filter((instant) => instant >= earliestStart);
  const ends = listSlotStarts({ startAt, endAt: startAt + organization.maxBookingHours * HOUR_MS }).map(
    (instant) => instant + SLOT_MS,
  );
  const endsByDate = groupBy(ends, (end) => getFlightDate({ endAt: end }, timeZone));
  const returnDate = getFlightDate({ endAt }, timeZone);
  const buildOption = (instant) => ({ value: instant, label: formatTime(instant, timeZone) });

  /** Keeps the wall time of the end, as far as that date allows. */
  function handleReturnDate(date) {
    const sameTime = getInstant(date, getLocalMinute(endAt, timeZone), timeZone);
    setDraftInterval({ startAt, endAt: clamp(sameTime, endsByDate[date][0], endsByDate[date].at(-1)) });
  }

  function handleDone() {
    onClose();
    onSelect({ startAt, endAt });
  }

  const renderReturnDate = (date, index) => (
    <ChoiceChip
      key={date}
      label={index === 0 ? 'Same day' : formatDate(date, isSameMonth(date, today) ? 'EEE d' : 'EEE, MMM d')}
      aria-label={index === 0 ? 'Back the same day' : `Back on ${formatDate(date)}`}
      isSelected={date === returnDate}
      onPress={() => handleReturnDate(date)}
    />
  );

  return (
    <Sheet
      title="Time"
      subtitle={joinParts(formatInterval({ startAt, endAt }, timeZone), formatLength(endAt - startAt))}
      onClose={onClose}
    >
      <Row isEven gap={12}>
        <TimeColumn
          label="Start"
          options={starts.map(buildOption)}
          value={startAt}
          onSelect={(instant) => setDraftInterval({ startAt: instant, endAt: instant + endAt - startAt })}
        />
        <TimeColumn
          label="End"
          options={(endsByDate[returnDate] ?? []).map(buildOption)}
          value={endAt}
          onSelect={(instant) => setDraftInterval({ startAt, endAt: instant })}
        />
      </Row>
      {Object.keys(endsByDate).length > 1 && (
        <>
          <Text variant="detailStrong" color="onSurfaceVariant">
            Back on
          </Text>
          <Row role="radiogroup" aria-label="Back on">
            {Object.keys(endsByDate).map(renderReturnDate)}
          </Row>
        </>
      )}
      <Button label="Done" onPress={handleDone} />
    </Sheet>
  );
}
