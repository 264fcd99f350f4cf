import { useState } from 'react';
import { Icon, Text } from '../ui';
import { FieldFrame } from './FieldFrame';

/** A field whose value is chosen in the sheet that `renderSheet(closeSheet)` returns. */
export function PickerField({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  renderSheet,
  ...frameProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldFrame
        label={label}
        accessibilityLabel={`${label}: ${text ?? placeholder}`}
        trailing={<Icon name={icon} size={20} />}
        onPress={() => setIsOpen(true)}
        {...frameProps}
      >
        <Text variant="input" color={text ? 'onSurface' : 'onSurfaceVariant'}>
          {text ?? placeholder}
        </Text>
      </FieldFrame>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
