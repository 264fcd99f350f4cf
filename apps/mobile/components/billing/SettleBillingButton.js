import { useState } from 'react';
import { useDeliverySummary } from '../../hooks/useDeliverySummary';
import { settleDelivery } from '../../lib/api/billing';
import { ConfirmSheet, TextButton } from '../ui';

export function SettleBillingButton({ delivery }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = useDeliverySummary(delivery);
  const duplicateText = delivery.hasUnansweredAttempt
    ? ' An earlier attempt may have charged it, so look there first.'
    : '';
  return (
    <>
      <TextButton requiresConnection label="Mark settled" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Settled by hand?"
          subtitle={summary}
          message={`Confirm that this flight is in your billing system with its current times. It won't be sent again.${duplicateText}`}
          confirmLabel="Mark as settled"
          request={settleDelivery}
          input={{ bookingId: delivery.id }}
          successMessage="Marked as settled"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
