import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds a track's invisible touch targets. They render after its blocks, and take no touch while they are of another `scale`. */
export function TouchLayer({ scale, children }) {
  const isCurrent = useDeferredValue(scale, null) === scale;
  const targets = useDeferredValue(children, null);
  return <View style={[StyleSheet.absoluteFill, isCurrent ? styles.current : styles.outdated]}>{targets}</View>;
}

const styles = StyleSheet.create({
  current: { pointerEvents: 'box-none' },
  outdated: { display: 'none' },
});
