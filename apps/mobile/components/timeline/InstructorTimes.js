import { formatTimeRange, listOffHours } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSession } from '../../hooks/useSession';
import { Hatching } from './Hatching';
import { TimelineBlock } from './TimelineBlock';
import { getIntervalFrame } from './timeScale';

/** Shades the hours in which an instructor does not work. They can still be tapped, by those who may book them. */
export function OffHours({ scale, instructor }) {
  const { colors } = useTheme();
  const { timeZone } = useSession();

  return listOffHours(instructor, scale.day, timeZone).map((interval) => (
    <View
      key={interval.startAt}
      style={[getIntervalFrame(scale, interval), styles.offHours, { backgroundColor: colors.surfaceVariant }]}
    >
      <Hatching />
    </View>
  ));
}

/** The briefing time of a booking, on the row of one of its people. */
export function BriefingBlock({ scale, interval, rowTitle }) {
  const { timeZone } = useSession();

  return (
    <TimelineBlock
      scale={scale}
      interval={interval}
      tone="neutral"
      isBackdrop
      titles={['Briefing', 'Brief']}
      label={`${rowTitle} briefing ${formatTimeRange(interval, timeZone)}`}
    />
  );
}

const styles = StyleSheet.create({
  offHours: { opacity: 0.6, overflow: 'hidden', pointerEvents: 'none' },
});
