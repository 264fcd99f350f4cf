import { getCompletedHours } from '@ramplight/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatHours, joinParts } from '../../lib/text/commonText';
import { formatShortDate } from '../../lib/text/timeText';
import { CheckboxRow } from '../ui';

export function UnsentFlightRow({ booking, ...checkboxProps }) {
  const { aircraftById } = useSession();
  const today = useToday();
  const pilotName = useMemberName(booking.memberId);
  return (
    <CheckboxRow
      title={pilotName ?? '…'}
      detail={joinParts(
        formatShortDate(booking.localDates[0], today),
        formatAircraftName(booking, aircraftById),
        formatHours(getCompletedHours(booking)),
      )}
      {...checkboxProps}
    />
  );
}
