import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';

// The components that replace the bottom sheet library's own.

/** Keeps VoiceOver from reaching the screen behind a sheet. */
export function SheetContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackground({ style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.background, borderColor: colors.outlineVariant }]}
    />
  );
}

/** Purely visual: screen readers use the sheet's Close button. */
export function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.busySlot }]} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderTopWidth: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24, pointerEvents: 'none' },
  handle: { width: 36, height: 4, marginVertical: 10, alignSelf: 'center', borderRadius: RADIUS.full },
});
