import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Row } from '../ui';

/** Two picker fields side by side, or stacked where their values would wrap. */
export function PickerPair({ children }) {
  return useIsNarrow() ? (
    <View style={styles.stacked}>{children}</View>
  ) : (
    <Row isEven gap={12}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ stacked: { gap: 12 } });
