import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/ui';
import { RADIUS } from '../theme/tokens';

export function TabBar({ tabs, selectedIndex, onSelect }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        { paddingBottom: Math.max(insets.bottom, 8), paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {tabs.map(({ name, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable key={name} role="tab" aria-selected={isSelected} onPress={() => onSelect(name)} style={styles.tab}>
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
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8 },
  indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
