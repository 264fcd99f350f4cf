import {
  formatDate,
  formatInterval,
  formatTime,
  getDayInterval,
  getEarliestStart,
  getLocalDate,
  HOUR_MS,
  listSlotStarts,
  SLOT_MS,
} from '@ramplight/domain';
import { useState } from 'react';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { formatLength, joinParts } from '../../lib/text/commonText';
import { Button, Row, Sheet, TimeColumn } from '../ui';

/** Picks the start and end of a booking on the date of `interval`. Moving the start keeps the length. */
export function TimeRangeSheet({ interval, onSelect, onClose }) {
  const { organization, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const [{ startAt, endAt }, setDraftInterval] = useState(interval);
  const day = getDayInterval(getLocalDate(interval.startAt, timeZone), timeZone);

  function buildOption(instant) {
    const weekday = instant > day.endAt ? `${formatDate(getLocalDate(instant, timeZone), 'EEE')} ` : '';
    return { value: instant, label: `${weekday}${formatTime(instant, timeZone)}` };
  }

  function handleDone() {
    onClose();
    onSelect({ startAt, endAt });
  }

  const earliestStart = getEarliestStart(ruleContext);
  const starts = listSlotStarts(day).filter((instant) => instant >= earliestStart);
  const ends = listSlotStarts({ startAt, endAt: startAt + organization.maxBookingHours * HOUR_MS }).map(
    (instant) => instant + SLOT_MS,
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
          options={ends.map(buildOption)}
          value={endAt}
          onSelect={(instant) => setDraftInterval({ startAt, endAt: instant })}
        />
      </Row>
      <Button label="Done" onPress={handleDone} />
    </Sheet>
  );
}
