import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';

/** Purely visual: screen readers use the sheet's Close button. */
export function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.busySlot }]} />;
}

const styles = StyleSheet.create({
  handle: { width: 36, height: 4, marginVertical: 10, alignSelf: 'center', borderRadius: RADIUS.full },
});
