import { DAY_MINUTES, formatDate, getFlightDate, getInstant, getLocalDate, getLocalMinute } from '@ramplight/domain';
import { useController } from 'react-hook-form';
import { useSession, useToday } from '../../hooks/useSession';
import { DateSheet } from '../ui';
import { FieldError } from './FieldError';
import { PickerField } from './PickerField';
import { PickerPair } from './PickerPair';
import { TimePicker } from './TimePicker';

/**
 * Date and time pickers for the form's `startAt` and `endAt`. Moving the start to another date, or past the end, moves the
 * end with it unless `isEndFixed`. The dates run from today on, or with `isPast` up to today.
 */
export function IntervalFields({ form, isPast = false, isEndFixed = false, onStartDateChange }) {
  const { timeZone } = useSession();
  const today = useToday();
  const {
    field: { value: startAt, onChange: setStartAt },
  } = useController({ control: form.control, name: 'startAt' });
  const {
    field: { value: endAt, onChange: setEndAt },
    fieldState,
  } = useController({ control: form.control, name: 'endAt' });
  const start = { date: getLocalDate(startAt, timeZone), minute: getLocalMinute(startAt, timeZone) };
  const end = { date: getFlightDate({ endAt }, timeZone), minute: getLocalMinute(endAt, timeZone) || DAY_MINUTES };

  function handleStartChange({ date, minute }) {
    const nextStartAt = getInstant(date, minute, timeZone);
    setStartAt(nextStartAt);
    onStartDateChange?.(date);
    if (!isEndFixed && (date !== start.date || nextStartAt >= endAt)) {
      setEndAt(endAt + nextStartAt - startAt);
    }
  }

  function renderPickers(label, wallTime, onChange) {
    return (
      <PickerPair>
        <PickerField
          label={`${label} date`}
          icon="calendar-month-outline"
          text={formatDate(wallTime.date)}
          renderSheet={(closeSheet) => (
            <DateSheet
              title={`${label} date`}
              value={wallTime.date}
              {...(isPast ? { maxDate: today } : { minDate: today })}
              onSelect={(date) => onChange({ ...wallTime, date })}
              onClose={closeSheet}
            />
          )}
        />
        <TimePicker
          label={`${label} time`}
          value={wallTime.minute}
          isEnd={wallTime === end}
          onChange={(minute) => onChange({ ...wallTime, minute })}
        />
      </PickerPair>
    );
  }

  return (
    <>
      {renderPickers('Start', start, handleStartChange)}
      {renderPickers('End', end, ({ date, minute }) => setEndAt(getInstant(date, minute, timeZone)))}
      <FieldError error={fieldState.error} />
    </>
  );
}
