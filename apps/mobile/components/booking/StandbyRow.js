import { formatTimeRange, getEarliestStart, getLocalDate, listLocalDates, PLACEMENT_FIELDS } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useMemberName } from '../../hooks/useMemberName';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { leaveStandby } from '../../lib/api/bookings';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { DateTile, ListRow, RequestButton, TextButton } from '../ui';

/** A standby request. While the member can book its time, it says so and leads to Confirm. */
export function StandbyRow({ request }) {
  const navigation = useNavigation();
  const { timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const instructorName = useMemberName(request.instructorId);
  const draft = {
    ...pick(request, ['memberId', ...PLACEMENT_FIELDS]),
    startAt: Math.max(request.startAt, getEarliestStart(ruleContext)),
  };
  const dates = request.offeredAt ? listLocalDates(request, timeZone) : [];
  const availability = useAvailability({ firstDate: dates[0], dayCount: dates.length, pilotId: request.memberId });
  const isBookable =
    dates.length > 0 &&
    dates.every(availability.isDateLoaded) &&
    Boolean(
      !availability.findViolation(draft, null, ruleContext) || availability.findSwappableBooking(draft, ruleContext),
    );

  return (
    <ListRow
      leading={<DateTile date={getLocalDate(request.startAt, timeZone)} tone={isBookable ? 'success' : 'tentative'} />}
      title={formatTimeRange(request, timeZone)}
      detail={joinParts(formatAircraftName(request, aircraftById), instructorName, isBookable && 'Free now')}
      trailing={
        <>
          {isBookable && (
            <TextButton
              requiresConnection
              label="Book"
              accessibilityLabel="Book this time"
              onPress={() => navigation.navigate('ConfirmBooking', { draft })}
            />
          )}
          <RequestButton
            label="Leave"
            request={leaveStandby}
            input={{ standbyId: request.id }}
            successMessage="You're off standby"
          />
        </>
      }
    />
  );
}
