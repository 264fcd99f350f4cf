import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useIsTablet } from '../../hooks/useIsTablet';
import { EmptyState } from './EmptyState';

const LIST_WIDTH = 340;

/** On a tablet, a list with the `detail` of its selection beside it. On a phone, the list alone. */
export function SplitView({ detail, placeholder, children }) {
  const { colors } = useTheme();
  if (!useIsTablet()) {
    return children;
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.list, { borderColor: colors.outlineVariant }]}>{children}</View>
      <View style={[styles.detail, { backgroundColor: colors.background }]}>
        {detail ?? <EmptyState {...placeholder} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1 },
  detail: { flex: 1 },
});
