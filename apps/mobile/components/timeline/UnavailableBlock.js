import { formatDateTime, formatTime } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { TimelineBlock } from './TimelineBlock';

/** An occurrence from a busy index that has `unavailability`. */
export function UnavailableBlock({ scale, interval, onPress }) {
  const { timeZone } = useSession();
  const title = getUnavailabilityTitle(interval.unavailability);
  const formatEnd = interval.endAt > scale.day.endAt ? formatDateTime : formatTime;
  const detail = `Until ${formatEnd(interval.endAt, timeZone)}`;
  return (
    <TimelineBlock
      scale={scale}
      interval={interval}
      tone="neutral"
      isHatched
      title={title}
      detail={detail}
      label={`${title}. ${detail}`}
      onPress={onPress}
    />
  );
}
