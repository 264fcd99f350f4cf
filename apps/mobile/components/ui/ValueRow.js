import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label with its value. With `onPress`, the value is shown as changeable. */
export function ValueRow({ label, value, valueColor = 'onSurface', onPress }) {
  return (
    <Touchable
      accessible
      aria-label={onPress && `${label}: ${value}`}
      onPress={onPress && (() => onPress())}
      style={styles.row}
    >
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="bodyStrong" color={onPress ? 'primary' : valueColor} style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
    paddingVertical: 12,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
