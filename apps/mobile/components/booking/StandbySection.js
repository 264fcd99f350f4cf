import { formatTimeRange, getLocalDate } from '@ramplight/domain';
import { useNow, useSession, useSessionStart } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getStandbyRequestsQuery, leaveStandby } from '../../lib/api/bookings';
import { formatAircraftName } from '../../lib/text/bookingText';
import { Card, DateTile, ListRow, RequestButton, Section } from '../ui';

/** The times that the member is waiting for, if any. */
export function StandbySection() {
  const { member, timeZone, aircraftById } = useSession();
  const now = useNow();
  const { data } = useSubscription({ requests: getStandbyRequestsQuery(member.id, useSessionStart()) });
  const requests = data?.requests.filter(({ endAt }) => endAt > now) ?? [];

  if (requests.length === 0) {
    return null;
  }
  return (
    <Section title="On standby">
      <Card isList>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            leading={<DateTile date={getLocalDate(request.startAt, timeZone)} tone="tentative" />}
            title={formatTimeRange(request, timeZone)}
            detail={formatAircraftName(request, aircraftById)}
            trailing={
              <RequestButton
                label="Leave"
                request={leaveStandby}
                input={{ standbyId: request.id }}
                successMessage="You're off standby"
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
