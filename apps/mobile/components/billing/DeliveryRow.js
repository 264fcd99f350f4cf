import { StyleSheet } from 'react-native';
import { useDeliverySummary } from '../../hooks/useDeliverySummary';
import { useSession, useToday } from '../../hooks/useSession';
import { describeDelivery } from '../../lib/text/billingText';
import { joinParts } from '../../lib/text/commonText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Hint, ListRow, Row, StatusChip } from '../ui';
import { RetryBillingButton } from './RetryBillingButton';
import { SettleBillingButton } from './SettleBillingButton';

export function DeliveryRow({ delivery }) {
  const { timeZone } = useSession();
  const today = useToday();
  const summary = useDeliverySummary(delivery);
  const { label, tone, detail } = describeDelivery(delivery);
  const chip = <StatusChip label={label} tone={tone} />;

  return (
    <ListRow
      title={summary}
      detail={joinParts(`Account ${delivery.body.accountNo}`, formatRelativeTime(delivery.updatedAt, today, timeZone))}
      status={!detail && chip}
    >
      {detail && (
        <>
          <Hint>{detail}</Hint>
          <Row gap={16} style={styles.state}>
            {chip}
            {delivery.state === 'stopped' && <RetryBillingButton bookingId={delivery.id} />}
            {delivery.state === 'stopped' && <SettleBillingButton delivery={delivery} />}
          </Row>
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  state: { minHeight: MIN_TOUCH_SIZE, marginBottom: -8 },
});
