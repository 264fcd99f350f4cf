import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** `action` holds the props of an optional TextButton beside the title. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingTop: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  action: { marginVertical: -11, justifyContent: 'flex-end' },
});
