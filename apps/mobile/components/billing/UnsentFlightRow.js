import { getHobbsTime } from '@ramplight/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatHours, formatShortDate, joinParts } from '../../lib/text/commonText';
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
        formatHours(booking.aircraftId ? getHobbsTime(booking) : booking.instructorTime),
      )}
      {...checkboxProps}
    />
  );
}
