import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange, style }) {
  const { colors } = useTheme();
  const maxFontScale = options.length > 2 ? 1.2 : 1.4;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.surfaceVariant },
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              isCentered
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { minWidth: 124, flexDirection: 'row', borderRadius: RADIUS.field },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.field,
  },
  label: { fontSize: 14 },
});
