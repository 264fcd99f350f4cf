import { useController } from 'react-hook-form';
import { useMemberName } from '../../hooks/useMemberName';
import { PickerField } from '../form';
import { PilotSheet } from './PilotSheet';

/** The form's `memberId`, chosen by name. */
export function PilotField({ form }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'memberId' });

  return (
    <PickerField
      label="Pilot"
      text={useMemberName(value)}
      error={fieldState.error}
      renderSheet={(closeSheet) => <PilotSheet value={value} onSelect={onChange} onClose={closeSheet} />}
    />
  );
}
