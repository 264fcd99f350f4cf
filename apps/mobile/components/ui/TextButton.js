import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { joinParts, OFFLINE_MESSAGE } from '../../lib/text/commonText';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabledReason } from './useDisabledReason';

/** Offline it keeps its label beside an icon, because a list shows many of these below one offline banner. */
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
  const isOffline = disabledReason === OFFLINE_MESSAGE;
  return (
    <Touchable
      aria-label={joinParts(accessibilityLabel, disabledReason)}
      disabled={Boolean(disabledReason) || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {isOffline && <Icon name="cloud-off-outline" size={16} color="onSurfaceVariant" />}
      <Text variant="bodyStrong" color={disabledReason ? 'onSurfaceVariant' : color} style={styles.label}>
        {isOffline ? label : disabledReason || label}
      </Text>
      {isLoading && <ActivityIndicator aria-label="Working" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
