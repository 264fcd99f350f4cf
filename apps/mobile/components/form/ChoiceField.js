import { xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { ChoiceChip, Row, Text } from '../ui';
import { FieldError } from './FieldError';

/** A few options as chips. With `isMultiple`, the value is an array and the chips are compact. */
export function ChoiceField({ form, name, label, options, isMultiple = false, onValueChange }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const compactChipStyle = useIsNarrow() ? styles.quarterWidthChip : styles.compactChip;

  function handlePress(optionValue) {
    onChange(isMultiple ? xor(value, [optionValue]).sort() : optionValue);
    onValueChange?.(optionValue);
  }

  return (
    <View style={styles.field}>
      <Text variant="detailStrong" color="onSurfaceVariant">
        {label}
      </Text>
      <Row gap={isMultiple ? 4 : 8} role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}
            onPress={() => handlePress(option.value)}
            style={isMultiple && compactChipStyle}
          />
        ))}
      </Row>
      <FieldError error={fieldState.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  compactChip: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE, maxWidth: 56, paddingHorizontal: 0 },
  quarterWidthChip: { width: '23.5%', paddingHorizontal: 0 },
});
