import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getCancellationBatchQuery } from '../../lib/api/bookings';
import { formatCount } from '../../lib/text/commonText';
import { Hint, ProgressBar } from '../ui';

/** How far the server is with the bulk cancellation of the member, while there is one. */
export function CancellationProgress() {
  const { member } = useSession();
  const { data } = useSubscription({ batches: getCancellationBatchQuery(member.id) });
  const batch = data?.batches[0];
  if (!batch) {
    return null;
  }
  return (
    <>
      <Hint accessibilityLiveRegion="polite">
        Cancelled {batch.doneCount} of {formatCount(batch.totalCount, 'booking')}. It carries on if you leave.
      </Hint>
      <ProgressBar tone="primary" fraction={batch.doneCount / batch.totalCount} />
    </>
  );
}
