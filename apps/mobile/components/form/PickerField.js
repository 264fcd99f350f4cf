import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { NARROW_SCREEN_WIDTH } from '../../theme/tokens';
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
  const { width } = useWindowDimensions();
  return (
    <>
      <FieldFrame
        label={label}
        accessibilityLabel={`${label}: ${text ?? placeholder}`}
        trailing={width >= NARROW_SCREEN_WIDTH && <Icon name={icon} size={20} />}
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
