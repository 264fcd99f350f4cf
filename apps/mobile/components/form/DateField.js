import { formatDate } from '@ramplight/domain';
import { dateSchema } from '@ramplight/domain/schemas';
import { useController } from 'react-hook-form';
import { DateSheet } from '../ui';
import { PickerField } from './PickerField';

/** With `clearLabel`, the date is optional and that label stands for null. */
export function DateField({ form, name, label, hint, clearLabel, onValueChange, ...sheetProps }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  // An import row can hold text that is not a date.
  const date = dateSchema.safeParse(value).data;
  function handleSelect(selectedDate) {
    onChange(selectedDate);
    onValueChange?.(selectedDate);
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      icon="calendar-month-outline"
      text={date ? formatDate(date, 'MMM d, yyyy') : value}
      placeholder={clearLabel ?? 'Choose a date'}
      error={fieldState.error}
      renderSheet={(closeSheet) => (
        <DateSheet
          title={label}
          value={date}
          clearLabel={clearLabel}
          onSelect={handleSelect}
          onClose={closeSheet}
          {...sheetProps}
        />
      )}
    />
  );
}
