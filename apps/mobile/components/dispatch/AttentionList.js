import { useNavigation } from '@react-navigation/native';
import { EmptyState, ExpandableList, PendingContent } from '../ui';
import { AircraftAttentionCard } from './AircraftAttentionCard';
import { BillingDifferenceCard } from './BillingDifferenceCard';
import { BillingNotSentCard } from './BillingNotSentCard';
import { HobbsGapCard } from './HobbsGapCard';
import { LeftOpenCard } from './LeftOpenCard';
import { MeterDecreaseCard } from './MeterDecreaseCard';
import { NotCurrentCard } from './NotCurrentCard';
import { OverdueCard } from './OverdueCard';
import { RequestsCard } from './RequestsCard';
import { UnverifiedItemsCard } from './UnverifiedItemsCard';

const CARD_BY_KIND = {
  overdue: OverdueCard,
  notCurrent: NotCurrentCard,
  billing: BillingNotSentCard,
  billingDifference: BillingDifferenceCard,
  requests: RequestsCard,
  unverified: UnverifiedItemsCard,
  grounded: AircraftAttentionCard,
  inspection: AircraftAttentionCard,
  squawks: AircraftAttentionCard,
  meterDecrease: MeterDecreaseCard,
  unsafe: AircraftAttentionCard,
  blocked: AircraftAttentionCard,
  hobbsGap: HobbsGapCard,
  leftOpen: LeftOpenCard,
};

/** `onLeave` runs before a card opens another screen or sheet. */
export function AttentionList({ attention, onAction, onLeave }) {
  const navigation = useNavigation();

  function handleAction(action, booking) {
    onLeave?.();
    onAction(action, booking);
  }

  function handleNavigate(routeName, params) {
    onLeave?.();
    navigation.navigate(routeName, params);
  }

  if (!attention.data) {
    return <PendingContent source={attention} shape="rows" isCompact />;
  }
  if (attention.data.items.length === 0) {
    return <EmptyState isCompact icon="check" tone="success" title="All clear" detail="Nothing needs you right now." />;
  }
  return (
    <ExpandableList items={attention.data.items}>
      {(items) =>
        items.map((item) => {
          const AttentionItemCard = CARD_BY_KIND[item.kind];
          return <AttentionItemCard key={item.key} item={item} onAction={handleAction} onNavigate={handleNavigate} />;
        })
      }
    </ExpandableList>
  );
}
