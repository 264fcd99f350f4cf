import { useController } from 'react-hook-form';
import { TimePicker } from './TimePicker';

export function TimeField({ form, name, ...pickerProps }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return <TimePicker value={value} error={fieldState.error} onChange={onChange} {...pickerProps} />;
}
