import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chip that is selected in place or, with `isDropdown`, opens a picker. */
export function ChoiceChip({ label, isSelected, isDropdown = false, onPress, style, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={isDropdown ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        },
        isDropdown && styles.dropdown,
        style,
      ]}
      {...touchableProps}
    >
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isDropdown ? 1.4 : 2}
        style={styles.label}
      >
        {label}
      </Text>
      {isDropdown && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  dropdown: { flexGrow: 1, justifyContent: 'space-between', paddingLeft: 10, paddingRight: 6 },
  label: { flexShrink: 1, fontSize: 14 },
});
