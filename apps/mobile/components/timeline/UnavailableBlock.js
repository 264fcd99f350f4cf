import { formatDateTime, formatTime } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { listShortenings } from './blockText';
import { TimelineBlock } from './TimelineBlock';

/** An occurrence from a busy index that has `unavailability`. With `isCovered`, other blocks would cut its text, so it has none. */
export function UnavailableBlock({ scale, interval, isBackdrop, isCovered, onPress }) {
  const { timeZone } = useSession();
  const title = getUnavailabilityTitle(interval.unavailability);
  const formatEnd = interval.endAt > scale.day.endAt ? formatDateTime : formatTime;
  const detail = `Until ${formatEnd(interval.endAt, timeZone)}`;
  const titles = interval.unavailability.memberId ? [title, 'Off'] : listShortenings(title);
  return (
    <TimelineBlock
      scale={scale}
      interval={interval}
      tone="neutral"
      isHatched
      isBackdrop={isBackdrop}
      titles={isCovered ? [] : titles}
      details={[detail]}
      label={`${title}. ${detail}`}
      onPress={onPress}
    />
  );
}
