import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_PADDING } from '../../theme/tokens';

/** Padded, scrolling content for a screen whose main state fills the width and scrolls by itself. */
export function Inset({ children }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
});
