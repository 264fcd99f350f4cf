import { useState } from 'react';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useToday } from '../../hooks/useSession';
import { getOlderLandingsQuery } from '../../lib/api/currency';
import { Button, Hint, PendingContent, Section } from '../ui';
import { LandingCard } from './LandingList';

/** A member's landing entries from before the 90 days, loaded when they are asked for. */
export function OlderLandings({ memberId, showsClass }) {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const subscription = usePagedSubscription((maxCount) =>
    isExpanded ? getOlderLandingsQuery(memberId, today, maxCount) : null,
  );
  if (!isExpanded) {
    return <Button isCompact variant="outlined" label="Show older entries" onPress={() => setIsExpanded(true)} />;
  }
  const entries = subscription.data?.records;
  return (
    <Section title="Older">
      {!entries && <PendingContent source={subscription} shape="rows" isCompact />}
      {entries?.length === 0 && <Hint>There are none.</Hint>}
      {entries?.length > 0 && <LandingCard entries={entries} showsClass={showsClass} />}
      {entries?.length === subscription.maxCount && (
        <Button isCompact variant="outlined" label="Show more" onPress={subscription.loadMore} />
      )}
    </Section>
  );
}
