import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is one checkbox. */
export function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} color="primary" />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
