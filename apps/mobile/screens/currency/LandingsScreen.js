import {
  CURRENCY_KIND_LABELS,
  getLandingWindowStart,
  LANDING_WINDOW_DAYS,
  REQUIRED_LANDING_COUNT,
} from '@ramplight/domain';
import { useState } from 'react';
import { CurrencyItemSheet } from '../../components/currency/CurrencyItemSheet';
import { CurrencyRecordRow } from '../../components/currency/CurrencyRecordRow';
import { Button, Card, EmptyState, ExpandableList, Notice, PendingScreen, Screen } from '../../components/ui';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getRecentLandingsQuery } from '../../lib/api/currency';
import { getLandingStatus } from '../../lib/currencyRecords';
import { CURRENCY_ICONS, describeRemedy, describeValidity, TONE_BY_STATUS } from '../../lib/text/currencyText';

/** The dated entries that count towards day or night currency. */
export function LandingsScreen({ route }) {
  const { memberId, kind } = route.params;
  const { sessionDate } = useSession();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const subscription = useSubscription({ landings: getRecentLandingsQuery(memberId, sessionDate) });
  const label = CURRENCY_KIND_LABELS[kind];

  if (!subscription.data) {
    return <PendingScreen title={label} source={subscription} />;
  }
  const { landings } = subscription.data;
  const status = getLandingStatus(kind, landings, today);
  const entries = landings.filter(
    (entry) => entry.lastDate >= getLandingWindowStart(today) && (kind === 'day_landings' || entry.kind === kind),
  );
  const rule = kind === 'day_landings' ? 'Night landings count too.' : 'Only full-stop landings count.';

  return (
    <Screen
      title={label}
      subscription={subscription}
      footer={<Button requiresConnection icon="plus" label="Add landings" onPress={() => setIsAdding(true)} />}
    >
      <Notice
        tone={TONE_BY_STATUS[status.status]}
        icon={CURRENCY_ICONS[kind]}
        title={status.status === 'expired' ? describeRemedy(status) : describeValidity(status, today)}
        detail={`Passengers need ${REQUIRED_LANDING_COUNT} in the last ${LANDING_WINDOW_DAYS} days. ${rule}`}
      />
      {entries.length > 0 ? (
        <ExpandableList items={entries}>
          {(visibleEntries) => (
            <Card isList>
              {visibleEntries.map((entry) => (
                <CurrencyRecordRow key={entry.id} record={entry} />
              ))}
            </Card>
          )}
        </ExpandableList>
      ) : (
        <EmptyState
          icon="airplane-landing"
          title={`None in the last ${LANDING_WINDOW_DAYS} days`}
          detail="Landings here are logged at check-in. Add the ones flown elsewhere."
        />
      )}
      {isAdding && (
        <CurrencyItemSheet memberId={memberId} requirement={{ kind, label }} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
