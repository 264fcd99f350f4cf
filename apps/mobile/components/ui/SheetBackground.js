import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

export function SheetBackground({ style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.background, borderColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderTopWidth: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24, pointerEvents: 'none' },
});
