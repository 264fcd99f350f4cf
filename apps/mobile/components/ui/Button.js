import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { OFFLINE_MESSAGE } from '../../lib/text/commonText';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabledReason } from './useDisabledReason';

const VARIANTS = {
  action: { container: 'action', foreground: 'onAction', border: 'action', textVariant: 'button' },
  destructive: { container: 'error', foreground: 'onError', border: 'error', textVariant: 'button' },
  outlined: { container: 'surface', foreground: 'primary', border: 'outlineVariant', textVariant: 'bodyStrong' },
  outlinedDestructive: {
    container: 'surface',
    foreground: 'error',
    border: 'outlineVariant',
    textVariant: 'bodyStrong',
  },
  disabled: {
    container: 'outlineVariant',
    foreground: 'onSurfaceVariant',
    border: 'outlineVariant',
    textVariant: 'button',
  },
};

/** A pill button. While disabled, its label is the reason. */
export function Button({
  label,
  icon,
  variant = 'action',
  isCompact = false,
  isLoading = false,
  onPress,
  ...disabledOptions
}) {
  const { colors } = useTheme();
  const disabledReason = useDisabledReason(disabledOptions);
  const { container, foreground, border, textVariant } = VARIANTS[disabledReason ? 'disabled' : variant];
  const iconName = disabledReason === OFFLINE_MESSAGE ? 'cloud-off-outline' : icon;

  return (
    <Touchable
      aria-label={disabledReason || label}
      aria-busy={isLoading}
      disabled={Boolean(disabledReason) || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[container], borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-label="Working" size={20} color={colors[foreground]} />}
      {!isLoading && iconName && <Icon name={iconName} color={foreground} />}
      <Text variant={textVariant} color={foreground} isCentered style={styles.label}>
        {disabledReason || label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
