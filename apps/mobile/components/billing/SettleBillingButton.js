import { buildBillingBody } from '@ramplight/domain';
import { useState } from 'react';
import { useDeliverySummary } from '../../hooks/useDeliverySummary';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { settleDelivery } from '../../lib/api/billing';
import { getBookingReference } from '../../lib/api/bookings';
import { LoadedBooking } from '../dispatch/LoadedBooking';
import { ConfirmSheet, TextButton } from '../ui';

function SettleSheet({ delivery, initialBooking, onClose }) {
  // Like a correction, it applies to any completed flight.
  const { booking, change } = useOpenedBooking('correctReadings', initialBooking);
  const summary = useDeliverySummary({ ...delivery, body: buildBillingBody(booking, delivery.body) });
  const duplicateText =
    delivery.state === 'stopped' && delivery.hasUnansweredAttempt
      ? ' An earlier attempt may have charged it, so look there first.'
      : '';
  return (
    <ConfirmSheet
      title="Settled by hand?"
      subtitle={summary}
      message={`Confirm that this flight is in your billing system with its current times. It won't be sent again.${duplicateText}`}
      confirmLabel="Mark as settled"
      change={change}
      request={settleDelivery}
      input={getBookingReference(booking)}
      successMessage="Marked as settled"
      onClose={onClose}
    />
  );
}

export function SettleBillingButton({ delivery, color }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const handleClose = () => setIsConfirming(false);
  return (
    <>
      <TextButton requiresConnection color={color} label="Mark settled" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <LoadedBooking booking={{ id: delivery.id, isSummary: true }} onClose={handleClose}>
          {(booking) => <SettleSheet delivery={delivery} initialBooking={booking} onClose={handleClose} />}
        </LoadedBooking>
      )}
    </>
  );
}
