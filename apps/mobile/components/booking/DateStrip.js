import { countDaysBetween, listDates } from '@ramplight/domain';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession, useToday } from '../../hooks/useSession';
import { SCREEN_PADDING } from '../../theme/tokens';
import { IconButton } from '../ui';
import { BookableDateSheet } from './BookableDateSheet';
import { DateStripDay } from './DateStripDay';

const DAY_WIDTH = 52;
const EDGE_PADDING = 12;

function getItemLayout(data, index) {
  return { index, length: DAY_WIDTH, offset: index * DAY_WIDTH };
}

/** The dates that can be booked, in one scrolling line, and a calendar. */
export function DateStrip({ value, onChange }) {
  const { organization } = useSession();
  const today = useToday();
  const { width } = useWindowDimensions();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const contentWidthRef = useRef(0);
  const dates = useMemo(() => listDates(today, organization.maxDaysAhead + 1), [today, organization.maxDaysAhead]);
  const selectedOffset = countDaysBetween(today, value) * DAY_WIDTH;

  // A date from the calendar can be out of view. A tapped one is in view, and the strip stays still during the touch.
  const revealSelection = useCallback(() => {
    const offsetInView = selectedOffset - scrollOffsetRef.current;
    if (offsetInView < 0 || offsetInView > width - 2 * DAY_WIDTH - 2 * SCREEN_PADDING) {
      listRef.current?.scrollToOffset({ offset: Math.max(0, selectedOffset - DAY_WIDTH) });
    }
  }, [selectedOffset, width]);
  useEffect(revealSelection, [revealSelection]);

  // The height changes too, when a date that names its month scrolls into view.
  function handleContentSizeChange(contentWidth) {
    if (contentWidth !== contentWidthRef.current) {
      contentWidthRef.current = contentWidth;
      revealSelection();
    }
  }

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
  }

  return (
    <View style={styles.line}>
      <FlatList
        ref={listRef}
        role="radiogroup"
        aria-label="Date"
        horizontal
        showsHorizontalScrollIndicator={false}
        data={dates}
        keyExtractor={(date) => date}
        renderItem={({ item: date }) => (
          <DateStripDay date={date} width={DAY_WIDTH} isSelected={date === value} onSelect={onChange} />
        )}
        getItemLayout={getItemLayout}
        windowSize={3}
        onScroll={handleScroll}
        onContentSizeChange={handleContentSizeChange}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
      <IconButton icon="calendar-month-outline" label="Choose a date" onPress={() => setIsChoosingDate(true)} />
      {isChoosingDate && (
        <BookableDateSheet value={value} onSelect={onChange} onClose={() => setIsChoosingDate(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4 },
  strip: { flex: 1, marginLeft: -SCREEN_PADDING },
  content: { paddingHorizontal: EDGE_PADDING },
});
