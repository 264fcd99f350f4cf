import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStatusStore } from '../../hooks/useServices';
import { MAX_CONTENT_WIDTH, RADIUS } from '../../theme/tokens';
import { Text } from './Text';

const BASE_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 40;

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 76;

export function SnackbarHost() {
  const message = useStatusStore((state) => state.snackbarMessage);
  const hideMessage = useStatusStore((state) => state.hideMessage);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.host}>
      <Snackbar
        key={message}
        visible
        pointerEvents="none"
        duration={BASE_DURATION_MS + message.length * READING_MS_PER_CHARACTER}
        onDismiss={hideMessage}
        style={styles.snackbar}
      >
        <Text variant="bodyStrong" color="inverseOnSurface">
          {message}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    bottom: BOTTOM_OFFSET,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  snackbar: { marginHorizontal: 16, borderRadius: RADIUS.field },
});
