import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui';

/** A row for a Card with `isList`. */
export function SwitchField({ form, name, ...rowProps }) {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
