import { DAY_MINUTES, formatMinute, SLOT_MINUTES } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { Sheet, TimeColumn } from '../ui';
import { PickerField } from './PickerField';

function formatOption(minute) {
  return minute === DAY_MINUTES ? 'Midnight' : formatMinute(minute);
}

/** Picks a wall time as minutes after 00:00. With `isEnd`, the options run from 00:30 through the next midnight. */
export function TimePicker({ label, value, isEnd = false, error, onChange }) {
  const minutes = range(0, DAY_MINUTES, SLOT_MINUTES).map((minute) => (isEnd ? minute + SLOT_MINUTES : minute));
  const options = minutes.map((minute) => ({ value: minute, label: formatOption(minute) }));

  function renderSheet(closeSheet) {
    function handleSelect(minute) {
      closeSheet();
      onChange(minute);
    }
    return (
      <Sheet title={label} onClose={closeSheet}>
        <TimeColumn label="Time" options={options} value={value} onSelect={handleSelect} />
      </Sheet>
    );
  }

  return (
    <PickerField
      label={label}
      icon="clock-outline"
      text={formatOption(value)}
      error={error}
      renderSheet={renderSheet}
    />
  );
}
