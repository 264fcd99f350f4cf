import { StyleSheet, View } from 'react-native';

/** Keeps VoiceOver from reaching the screen behind a sheet. */
export function SheetContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
