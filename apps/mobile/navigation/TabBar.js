import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/ui';
import { RADIUS } from '../theme/tokens';

/** The tabs along the bottom or, with `isRail`, down the side. */
export function TabBar({ tabs, selectedIndex, isRail, onSelect }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        isRail ? [styles.rail, { paddingTop: insets.top + 16 }] : styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        {
          paddingBottom: Math.max(insets.bottom, 8),
          paddingLeft: insets.left,
          paddingRight: isRail ? 0 : insets.right,
        },
      ]}
    >
      {tabs.map(({ name, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View
              style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
            >
              <Icon name={icon} size={24} color={color} />
            </View>
            <Text variant="overline" color={color} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { gap: 12, borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 3, paddingTop: 8 },
  barTab: { flex: 1 },
  railTab: { width: 84 },
  indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
