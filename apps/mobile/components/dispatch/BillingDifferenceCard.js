import { useDeliverySummary } from '../../hooks/useDeliverySummary';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function BillingDifferenceCard({ item: { delivery }, onNavigate }) {
  const summary = useDeliverySummary(delivery);
  return (
    <AttentionCard icon="receipt-text-edit-outline" tone="warning" title="Corrected after billing" detail={summary}>
      <TextButton label="See what to adjust" onPress={() => onNavigate('BookingDetail', { bookingId: delivery.id })} />
    </AttentionCard>
  );
}
