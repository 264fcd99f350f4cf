import { isSamePlacement, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { uniqWith } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useNextFreeTimes } from '../../hooks/useNextFreeTimes';
import { useSession, useToday } from '../../hooks/useSession';
import { formatAircraftName } from '../../lib/text/bookingText';
import { getFirstName } from '../../lib/text/nameText';
import { formatUpcomingTime } from '../../lib/text/timeText';
import { Card, Hint, HorizontalScroller, Section, Text } from '../ui';

const SUGGESTION_COUNT = 5;

/** The earliest times at which the aircraft, the instructor and the pilot are all free, after `firstDrafts`. */
export function NextFreeTimes({ firstDrafts = [], onSelect, style, ...search }) {
  const { timeZone, aircraftById } = useSession();
  const today = useToday();
  const instructorName = search.instructors.length === 1 && search.instructors[0].fullName;
  const foundDrafts = useNextFreeTimes({ ...search, maxCount: SUGGESTION_COUNT });
  const drafts = foundDrafts && uniqWith([...firstDrafts, ...foundDrafts], isSamePlacement);

  function renderSuggestion(draft, index) {
    const title = formatUpcomingTime(draft.startAt, today, timeZone);
    const registration = formatAircraftName(draft, aircraftById);
    return (
      <Card
        key={index}
        aria-label={`Next free: ${title}, ${registration}`}
        onPress={() => onSelect(draft)}
        style={styles.suggestion}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Hint maxFontSizeMultiplier={1.3}>{registration}</Hint>
      </Card>
    );
  }

  if (!search.pilotId) {
    return null;
  }
  return (
    <View style={style}>
      <Section title={instructorName ? `Next free with ${getFirstName(instructorName)}` : 'Next free'}>
        <View style={styles.results}>
          {!drafts && <Hint>Looking…</Hint>}
          {drafts?.length > 0 && (
            <HorizontalScroller key={search.firstDate}>{drafts.map(renderSuggestion)}</HorizontalScroller>
          )}
          {drafts?.length === 0 && (
            <Hint>
              Nothing fits in the next {SUGGESTION_DAY_COUNT} days. Try{' '}
              {search.instructors.length > 0 ? 'another' : 'adding an'} instructor, or a shorter flight.
            </Hint>
          )}
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a suggestion, so that the grid above keeps its size while they load.
  results: { minHeight: 60 },
  suggestion: { gap: 0, paddingHorizontal: 14, paddingVertical: 10 },
});
