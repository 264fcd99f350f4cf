import { StyleSheet } from 'react-native';
import { Text } from '../ui';

export function FieldError({ error }) {
  return error ? (
    <Text role="alert" aria-live="polite" variant="detail" color="error" style={styles.error}>
      {error.message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 4 },
});
