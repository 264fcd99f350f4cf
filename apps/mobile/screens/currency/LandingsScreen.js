import {
  getLandingWindowStart,
  hasSeveralClasses,
  isCountingEntry,
  LANDING_WINDOW_DAYS,
  listFleetClasses,
  REQUIRED_LANDING_COUNT,
  toLandingEntry,
} from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { CurrencyItemSheet } from '../../components/currency/CurrencyItemSheet';
import { LandingList } from '../../components/currency/LandingList';
import { OlderLandings } from '../../components/currency/OlderLandings';
import { Button, EmptyState, Notice, PendingScreen, Screen, Section } from '../../components/ui';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getRecentLandingsQuery } from '../../lib/api/currency';
import { getLandingStatus } from '../../lib/currencyRecords';
import { CURRENCY_ICONS, describeRemedy, describeValidity, TONE_BY_STATUS } from '../../lib/text/currencyText';

function describeRule({ kind, landingClass }) {
  if (kind === 'night_landings') {
    return 'Only full-stop landings count.';
  }
  return landingClass.hasTailwheel
    ? 'Only full-stop landings in a tailwheel airplane count.'
    : 'Night landings count too.';
}

/** The dated entries that count towards one landing status, and below them the member's others. */
export function LandingsScreen({ route }) {
  const { memberId, status: requirement } = route.params;
  const { kind, label, landingClass } = requirement;
  const { sessionDate, fleet } = useSession();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const subscription = useSubscription({ landings: getRecentLandingsQuery(memberId, sessionDate) });

  if (!subscription.data) {
    return <PendingScreen title={label} source={subscription} />;
  }
  const landings = subscription.data.landings.filter(({ lastDate }) => lastDate >= getLandingWindowStart(today));
  const status = getLandingStatus(requirement, landings, today);
  const [entries, otherEntries] = partition(
    landings.filter((entry) => kind === 'day_landings' || entry.kind === kind),
    (entry) => isCountingEntry(toLandingEntry(entry), kind, landingClass),
  );
  const showsClass = hasSeveralClasses(landings.map(toLandingEntry), listFleetClasses(fleet));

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
        detail={`Passengers need ${REQUIRED_LANDING_COUNT} in the last ${LANDING_WINDOW_DAYS} days. ${describeRule(requirement)}`}
      />
      {entries.length > 0 ? (
        <LandingList entries={entries} showsClass={showsClass} />
      ) : (
        <EmptyState
          isCompact
          icon="airplane-landing"
          title={`None in the last ${LANDING_WINDOW_DAYS} days`}
          detail="Landings here are logged at check-in. Add the ones flown elsewhere."
        />
      )}
      {otherEntries.length > 0 && (
        <Section title="Not counted here">
          <LandingList entries={otherEntries} showsClass />
        </Section>
      )}
      <OlderLandings memberId={memberId} showsClass={showsClass} />
      {isAdding && (
        <CurrencyItemSheet memberId={memberId} requirement={requirement} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
