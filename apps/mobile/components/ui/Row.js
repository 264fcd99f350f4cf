import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays children out side by side. With `isEven` they share the width equally; otherwise they wrap. */
export function Row({ gap = 8, isEven = false, style, children, ...viewProps }) {
  return (
    <View style={[isEven ? styles.even : styles.wrapping, { gap }, style]} {...viewProps}>
      {isEven ? Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  even: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
