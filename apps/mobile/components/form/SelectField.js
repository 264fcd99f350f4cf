import { useController } from 'react-hook-form';
import { OptionSheet } from '../ui';
import { PickerField } from './PickerField';

/** One of many `options`, chosen in a sheet. */
export function SelectField({ form, name, label, hint, options, onValueChange }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function handleSelect(selectedValue) {
    onChange(selectedValue);
    onValueChange?.(selectedValue);
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      text={options.find((option) => option.value === value)?.label}
      error={fieldState.error}
      renderSheet={(closeSheet) => (
        <OptionSheet title={label} options={options} value={value} onSelect={handleSelect} onClose={closeSheet} />
      )}
    />
  );
}
