import { buildBillingBody } from '@ramplight/domain';
import { useState } from 'react';
import { useDeliverySummary } from '../../hooks/useDeliverySummary';
import { useSubscription } from '../../hooks/useSubscription';
import { settleDelivery } from '../../lib/api/billing';
import { getBookingQuery } from '../../lib/api/bookings';
import { ConfirmSheet, TextButton } from '../ui';

function SettleSheet({ delivery, onClose }) {
  const booking = useSubscription({ booking: getBookingQuery(delivery.id) }).data?.booking;
  const summary = useDeliverySummary({
    ...delivery,
    body: booking ? buildBillingBody(booking, delivery.body) : delivery.body,
  });
  const duplicateText =
    delivery.state === 'stopped' && delivery.hasUnansweredAttempt
      ? ' An earlier attempt may have charged it, so look there first.'
      : '';
  return (
    <ConfirmSheet
      title="Settled by hand?"
      subtitle={booking && summary}
      message={`Confirm that this flight is in your billing system with its current times. It won't be sent again.${duplicateText}`}
      confirmLabel="Mark as settled"
      disabledReason={booking ? null : 'Loading the flight…'}
      request={settleDelivery}
      input={{ bookingId: delivery.id }}
      successMessage="Marked as settled"
      onClose={onClose}
    />
  );
}

export function SettleBillingButton({ delivery, color }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton requiresConnection color={color} label="Mark settled" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SettleSheet delivery={delivery} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
