import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabledReason } from './useDisabledReason';

/** A secondary action with its icon above its label. Tiles in a Row share its width, three to a line. */
export function ActionTile({ icon, label, isDestructive = false, requiresConnection, onPress }) {
  const { colors } = useTheme();
  const disabledReason = useDisabledReason({ requiresConnection });
  const enabledColor = isDestructive ? 'error' : 'primary';
  const color = disabledReason ? 'onSurfaceVariant' : enabledColor;

  return (
    <Touchable
      disabled={Boolean(disabledReason)}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          backgroundColor: disabledReason ? colors.surfaceVariant : colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <Icon name={icon} color={color} />
      <Text variant="detailStrong" color={color} isCentered maxFontSizeMultiplier={1.35}>
        {label}
      </Text>
      {disabledReason && (
        <Text variant="caption" color={color} isCentered>
          {disabledReason}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
