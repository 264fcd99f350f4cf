import { retryBilling } from '../../lib/api/billing';
import { RequestButton } from '../ui';

export function RetryBillingButton({ bookingId }) {
  return (
    <RequestButton
      label="Retry"
      request={retryBilling}
      input={{ bookingId }}
      successMessage="Sending to billing again"
    />
  );
}
