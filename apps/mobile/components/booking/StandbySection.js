import { useNow, useSession, useSessionStart } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getStandbyRequestsQuery } from '../../lib/api/bookings';
import { Card, Section } from '../ui';
import { StandbyRow } from './StandbyRow';

/** The times that the member is waiting for, if any. */
export function StandbySection() {
  const { member } = useSession();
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
          <StandbyRow key={request.id} request={request} />
        ))}
      </Card>
    </Section>
  );
}
