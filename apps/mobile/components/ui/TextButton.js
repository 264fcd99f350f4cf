import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabledReason } from './useDisabledReason';

export function TextButton({
  label,
  accessibilityLabel = label,
  color = 'primary',
  isLoading = false,
  onPress,
  style,
  ...disabledOptions
}) {
  const disabledReason = useDisabledReason(disabledOptions);
  return (
    <Touchable
      aria-label={disabledReason || accessibilityLabel}
      disabled={Boolean(disabledReason) || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Text variant="bodyStrong" color={disabledReason ? 'onSurfaceVariant' : color} style={styles.label}>
        {disabledReason || label}
      </Text>
      {isLoading && <ActivityIndicator aria-label="Working" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
