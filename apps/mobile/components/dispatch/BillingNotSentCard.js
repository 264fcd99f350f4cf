import { useDeliverySummary } from '../../hooks/useDeliverySummary';
import { RetryBillingButton } from '../billing/RetryBillingButton';
import { SettleBillingButton } from '../billing/SettleBillingButton';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function BillingNotSentCard({ item: { delivery }, onNavigate }) {
  const summary = useDeliverySummary(delivery);
  return (
    <AttentionCard icon="receipt-text-outline" tone="warning" title="Billing not sent" detail={summary}>
      <RetryBillingButton bookingId={delivery.id} />
      <SettleBillingButton delivery={delivery} />
      <TextButton label="Details" onPress={() => onNavigate('BookingDetail', { bookingId: delivery.id })} />
    </AttentionCard>
  );
}
