import { BillingLinkForm } from '../../components/billing/BillingLinkForm';
import { PendingScreen } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { getBillingLink } from '../../lib/api/billing';

export function BillingLinkScreen() {
  const request = useRequest(getBillingLink);
  return request.data ? (
    <BillingLinkForm savedLink={request.data} />
  ) : (
    <PendingScreen title="Billing link" source={request} shape="form" />
  );
}
