import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_PADDING } from '../../theme/tokens';

/** One line of chips or cards that scrolls to the screen's edges. */
export function HorizontalScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_PADDING },
});
