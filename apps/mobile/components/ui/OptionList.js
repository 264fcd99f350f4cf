import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A single choice among `options`, each { value, label, detail, leading, status }. */
export function OptionList({ options, value, onSelect }) {
  return (
    <Card isList role="radiogroup">
      {options.map(({ value: optionValue, label, ...rowProps }) => {
        const isSelected = optionValue === value;
        return (
          <ListRow
            key={String(optionValue)}
            role="radio"
            aria-checked={isSelected}
            title={label}
            titleColor={isSelected ? 'primary' : 'onSurface'}
            trailing={isSelected && <Icon name="check" color="primary" />}
            onPress={() => onSelect(optionValue)}
            {...rowProps}
          />
        );
      })}
    </Card>
  );
}
