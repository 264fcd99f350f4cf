import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A row that opens another screen or a sheet. */
export function MenuRow({ icon, ...rowProps }) {
  return (
    <ListRow leading={<Icon name={icon} color="primary" />} trailing={<Icon name="chevron-right" />} {...rowProps} />
  );
}
