import { sortBy } from 'es-toolkit';
import { DeletionRequestRow } from '../../components/members/DeletionRequestRow';
import { Card, EmptyState, PendingScreen, Screen } from '../../components/ui';
import { useSubscription } from '../../hooks/useSubscription';
import { getOpenDeletionRequestsQuery } from '../../lib/api/members';

const TITLE = 'Deletion requests';

export function DeletionRequestsScreen() {
  const subscription = useSubscription({ requests: getOpenDeletionRequestsQuery() });

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  const requests = sortBy(subscription.data.requests, ['requestedAt']);
  return (
    <Screen title={TITLE} subscription={subscription}>
      {requests.length > 0 ? (
        <Card isList>
          {requests.map((request) => (
            <DeletionRequestRow key={request.id} request={request} />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon="shield-account-outline"
          title="No open requests"
          detail="When a member asks for their data to be deleted, it appears here. You can also record a request on their page."
        />
      )}
    </Screen>
  );
}
