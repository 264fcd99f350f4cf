import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../ui';

export function FieldError({ error }) {
  useAnnouncement(error?.message);
  return error ? (
    <Text role="alert" variant="detail" color="error" style={styles.error}>
      {error.message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 4 },
});
