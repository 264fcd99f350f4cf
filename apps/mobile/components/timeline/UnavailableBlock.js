import { formatDateTime, formatTime } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';
import { listShortenings } from './blockText';
import { TimelineBlock } from './TimelineBlock';

/** An occurrence from a busy index that has `unavailability`. */
export function UnavailableBlock({ scale, interval, isBackdrop, onPress }) {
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
      isBackdrop={isBackdrop}
      titles={interval.unavailability.memberId ? [title, 'Off'] : listShortenings(title)}
      details={[detail]}
      label={`${title}. ${detail}`}
      onPress={onPress}
    />
  );
}
