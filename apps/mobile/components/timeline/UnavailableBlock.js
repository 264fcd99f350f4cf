import { formatDateTime, formatTime } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { listUnavailabilityTitles } from './blockText';
import { TimelineBlock } from './TimelineBlock';

/** An occurrence from a busy index that has `unavailability`. With `isCovered`, other blocks would cut its text, so it has none. */
export function UnavailableBlock({ scale, interval, isBackdrop, isCovered, onPress }) {
  const { timeZone } = useSession();
  const titles = listUnavailabilityTitles(interval.unavailability);
  const formatEnd = interval.endAt > scale.day.endAt ? formatDateTime : formatTime;
  const detail = `Until ${formatEnd(interval.endAt, timeZone)}`;
  return (
    <TimelineBlock
      scale={scale}
      interval={interval}
      tone="neutral"
      isHatched
      isBackdrop={isBackdrop}
      titles={isCovered ? [] : titles}
      details={[detail]}
      label={`${titles[0]}. ${detail}`}
      onPress={onPress}
    />
  );
}
