import { useStandbyRequests } from '../../hooks/useStandbyRequests';
import { Card, Section } from '../ui';
import { StandbyRow } from './StandbyRow';

/** The times that the member is waiting for, if any. */
export function StandbySection() {
  const requests = useStandbyRequests();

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
