import { formatDate, formatDateTime, formatTime, getLocalDate } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSession, useToday } from '../../hooks/useSession';
import { describeAlternative } from '../../lib/text/dayPlanText';
import { formatUpcomingTime } from '../../lib/text/timeText';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { ChipButton, DateTile, Hint, Row, Text, TextButton } from '../ui';

/** Returns `count` starts that are evenly spread over `drafts`, beginning with the first. */
function pickSpreadDrafts(drafts, count) {
  return range(count).map((index) => drafts[Math.floor((index * drafts.length) / count)]);
}

function useChipsPerLine() {
  const phoneCount = useIsNarrow() ? 2 : 3;
  return useIsTablet() ? 6 : phoneCount;
}

function StartChips({ drafts, onSelect }) {
  const { timeZone } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const chipCount = useChipsPerLine();
  const shownDrafts = isExpanded || drafts.length <= chipCount ? drafts : pickSpreadDrafts(drafts, chipCount - 1);
  const hiddenCount = drafts.length - shownDrafts.length;
  return (
    <Row gap={6}>
      {shownDrafts.map((draft) => (
        <ChipButton
          key={draft.startAt}
          color="primary"
          label={formatTime(draft.startAt, timeZone)}
          aria-label={`Start ${formatDateTime(draft.startAt, timeZone)}`}
          onPress={() => onSelect(draft)}
          style={styles.chip}
        />
      ))}
      {hiddenCount > 0 && (
        <ChipButton
          color="primary"
          label={`${hiddenCount} more`}
          aria-label={`${hiddenCount} more on ${formatDate(getLocalDate(drafts[0].startAt, timeZone))}`}
          onPress={() => setIsExpanded(true)}
          style={styles.chip}
        />
      )}
    </Row>
  );
}

/** One result of planDay. A day with no time and no alternative points to `nearestDraft`, on another day. */
export function WeekDayRow({ plan: { date, drafts, reason, alternative }, reasonText, nearestDraft, onSelect }) {
  const session = useSession();
  const today = useToday();
  const [isShowingAlternative, setIsShowingAlternative] = useState(false);
  const alternativeText = alternative && describeAlternative(alternative, session);

  return (
    <View style={styles.row}>
      <DateTile date={date} tone={reason ? 'neutral' : 'primary'} />
      <View style={styles.content}>
        {!reason && <StartChips drafts={drafts} onSelect={onSelect} />}
        {reason && (
          <Row gap={0} style={styles.reason}>
            <Hint>{reasonText}. </Hint>
            {alternative && !isShowingAlternative && (
              <TextButton label={alternativeText} onPress={() => setIsShowingAlternative(true)} />
            )}
            {alternative && isShowingAlternative && <Text variant="detailStrong">{alternativeText}:</Text>}
            {!alternative && nearestDraft && (
              <TextButton
                label={`Try ${formatUpcomingTime(nearestDraft.startAt, today, session.timeZone)}`}
                onPress={() => onSelect(nearestDraft)}
              />
            )}
          </Row>
        )}
        {alternative && isShowingAlternative && <StartChips drafts={alternative.drafts} onSelect={onSelect} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, paddingVertical: 8 },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  reason: { alignContent: 'center' },
  chip: { minWidth: 84, paddingHorizontal: 6 },
});
