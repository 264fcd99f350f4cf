import { formatCount } from '../../lib/text/commonText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function UnverifiedItemsCard({ item: { unverifiedCount }, onNavigate }) {
  return (
    <AttentionCard
      icon="shield-search"
      tone="primary"
      title={`${formatCount(unverifiedCount, 'item')} to verify`}
      detail="Solo needs a verified medical and flight review"
    >
      <TextButton
        label="Review"
        accessibilityLabel="Review the items to verify"
        onPress={() => onNavigate('UnverifiedItems')}
      />
    </AttentionCard>
  );
}
