import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';
import { Text } from './Text';

/** Shown while a long request changes the very data that its screen displays. */
export function ProgressScreen({ message, fraction, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <View style={styles.content}>
        <ActivityIndicator aria-label="Working" size="large" />
        <Text variant="heading" isCentered accessibilityLiveRegion="polite">
          {message}
        </Text>
        {fraction !== undefined && <ProgressBar fraction={fraction} tone="primary" />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingHorizontal: 32, paddingBottom: 72 },
});
