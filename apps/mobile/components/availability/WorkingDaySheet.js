import { DAY_MINUTES, formatMinute, SLOT_MINUTES } from '@ramplight/domain';
import { pick, range } from 'es-toolkit';
import { useState } from 'react';
import { formatWorkingDay } from '../../lib/text/availabilityText';
import { Button, Row, Sheet, TimeColumn } from '../ui';

const START_MINUTES = range(0, DAY_MINUTES, SLOT_MINUTES);

function toOption(minute) {
  return { value: minute, label: minute === DAY_MINUTES ? 'Midnight' : formatMinute(minute) };
}

/** Picks the hours of one weekday. `onSelect` gets them, and whether they are for every working day. */
export function WorkingDaySheet({ title, day, onSelect, onClose }) {
  const [hours, setHours] = useState(pick(day, ['startMinute', 'endMinute']));
  const endMinutes = range(hours.startMinute + SLOT_MINUTES, DAY_MINUTES + 1, SLOT_MINUTES);

  function handleDone(isForAllDays) {
    onClose();
    onSelect(hours, isForAllDays);
  }

  return (
    <Sheet title={title} subtitle={formatWorkingDay(hours)} onClose={onClose}>
      <Row isEven gap={12}>
        <TimeColumn
          label="Start"
          options={START_MINUTES.map(toOption)}
          value={hours.startMinute}
          onSelect={(startMinute) =>
            setHours({ startMinute, endMinute: Math.max(hours.endMinute, startMinute + SLOT_MINUTES) })
          }
        />
        <TimeColumn
          label="End"
          options={endMinutes.map(toOption)}
          value={hours.endMinute}
          onSelect={(endMinute) => setHours({ ...hours, endMinute })}
        />
      </Row>
      <Button label="Done" onPress={() => handleDone(false)} />
      <Button variant="outlined" label="Use for every working day" onPress={() => handleDone(true)} />
    </Sheet>
  );
}
