import { StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow';
import { PillButton } from './PillButton';

/** A ListRow with a button beside it. `action` holds the props of that PillButton, if there is one. */
export function ActionRow({ action, ...rowProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow {...rowProps} />
      </View>
      {action && <PillButton requiresConnection {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1 },
});
