import { hasOverlap, listFreeIntervals, SLOT_MS } from '@ramplight/domain';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FreeTime } from './FreeTime';
import { getIntervalFrame } from './timeScale';
import { TouchLayer } from './TouchLayer';

/**
 * The layer under a track's blocks: past time greyed, and each free interval tappable. `onSelect` gets an interval of
 * `durationMs` from the tapped slot, shortened to end where the next busy interval starts.
 */
export function BookableTime({
  scale,
  renderedInterval,
  busyIntervals,
  earliestStart,
  durationMs,
  rowTitle,
  isPastShaded = true,
  onSelect,
}) {
  const { colors } = useTheme();
  const { day } = scale;
  const firstStart = clamp(earliestStart, day.startAt, day.endAt);
  const freeIntervals = listFreeIntervals({ startAt: firstStart, endAt: day.endAt }, busyIntervals).filter((interval) =>
    hasOverlap(interval, renderedInterval),
  );

  function handleSelect(freeInterval, tappedStart) {
    const startAt = clamp(tappedStart ?? freeInterval.startAt, freeInterval.startAt, freeInterval.endAt - SLOT_MS);
    const latestEnd = freeInterval.endAt === day.endAt ? Infinity : freeInterval.endAt;
    onSelect({ startAt, endAt: Math.min(startAt + durationMs, latestEnd) });
  }

  return (
    <>
      {isPastShaded && firstStart > day.startAt && (
        <View
          style={[
            getIntervalFrame(scale, { startAt: day.startAt, endAt: firstStart }),
            styles.pastTime,
            { backgroundColor: colors.busySlot },
          ]}
        />
      )}
      <TouchLayer scale={scale}>
        {freeIntervals.map((interval, index) => (
          <FreeTime
            key={index}
            scale={scale}
            interval={interval}
            rowTitle={rowTitle}
            onSelect={(tappedStart) => handleSelect(interval, tappedStart)}
          />
        ))}
      </TouchLayer>
    </>
  );
}

const styles = StyleSheet.create({
  pastTime: { opacity: 0.22 },
});
