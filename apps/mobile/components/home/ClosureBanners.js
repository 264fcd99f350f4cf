import { addDaysToDate, formatInterval, getLocalDate } from '@ramplight/domain';
import { useSession, useToday } from '../../hooks/useSession';
import { useOpenClosures } from '../../hooks/useUnavailabilities';
import { getClosureTitle } from '../../lib/text/bookingText';
import { Notice } from '../ui';

/** The closures of today and tomorrow. */
export function ClosureBanners() {
  const { timeZone } = useSession();
  const tomorrow = addDaysToDate(useToday(), 1);

  return useOpenClosures()
    .filter(({ startAt }) => getLocalDate(startAt, timeZone) <= tomorrow)
    .map((closure) => (
      <Notice
        key={closure.id}
        tone="warning"
        icon="weather-pouring"
        title={getClosureTitle(closure)}
        detail={formatInterval(closure, timeZone)}
      />
    ));
}
