import { canSettleDelivery, getBillingAdjustment } from '@ramplight/domain';
import { useSubscription } from '../../hooks/useSubscription';
import { getDeliveryQuery } from '../../lib/api/billing';
import { formatBillingDifference } from '../../lib/text/billingText';
import { Card, InlineActions, Notice, Section } from '../ui';
import { DeliveryRow } from './DeliveryRow';
import { SettleBillingButton } from './SettleBillingButton';

/** A flight's billing delivery, and what to adjust after a correction. Staff only. */
export function BillingSection({ booking }) {
  const delivery = useSubscription({ delivery: getDeliveryQuery(booking.id) }).data?.delivery;
  if (!delivery) {
    return null;
  }
  const difference = getBillingAdjustment(booking, delivery);
  return (
    <Section title="Billing">
      {difference && (
        <Notice
          tone="warning"
          icon="receipt-text-edit-outline"
          title="Adjust this in your billing system"
          detail={`${formatBillingDifference(difference)} for account ${delivery.body.accountNo}`}
        >
          {delivery.state !== 'stopped' && canSettleDelivery(booking, delivery) && (
            <InlineActions>
              <SettleBillingButton color="warning" delivery={delivery} />
            </InlineActions>
          )}
        </Notice>
      )}
      <Card isList>
        <DeliveryRow delivery={delivery} />
      </Card>
    </Section>
  );
}
