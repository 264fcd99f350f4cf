import {
  CURRENCY_KIND_LABELS,
  isUnmet,
  LANDING_WINDOW_DAYS,
  RENEWAL_ADVICE,
  REQUIRED_LANDING_COUNT,
  SOLO_ENDORSEMENT_VALIDITY_DAYS,
} from '@ramplight/domain';
import { upperFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useRecordSource } from '../../hooks/useRecordSource';
import { useSession, useToday } from '../../hooks/useSession';
import { getLandingStatus, listStatusRecords } from '../../lib/currencyRecords';
import { formatCount } from '../../lib/text/commonText';
import {
  CURRENCY_ICONS,
  describeRemedy,
  describeValidity,
  getCurrencyChip,
  getCurrencyTitle,
  isLandingStatus,
} from '../../lib/text/currencyText';
import { Card, Hint, IconTile, ListRow, ProgressBar, StatusChip, Text } from '../ui';

/** The number of remaining days at which the bar of each kind is full. */
const FULL_BAR_DAYS = {
  medical: 365,
  flight_review: 730,
  day_landings: LANDING_WINDOW_DAYS,
  night_landings: LANDING_WINDOW_DAYS,
  endorsement: SOLO_ENDORSEMENT_VALIDITY_DAYS,
  custom: 365,
};

export function CurrencyCard({ status, records, onPress }) {
  const today = useToday();
  const isOwn = useSession().member.id === records.profile.id;
  const isLanding = isLandingStatus(status);
  const isExpired = isUnmet(status);
  const source = useRecordSource(isLanding ? null : listStatusRecords(status, records)[0]);
  const landingCount = isLanding ? getLandingStatus(status, records.landings, today).landingCount : 0;
  const isLapsedLanding = isLanding && isExpired;
  const currentFootnote = isLanding
    ? `${formatCount(landingCount, 'landing')} in the last ${LANDING_WINDOW_DAYS} days`
    : (source ??
      (status.dayCount && `Solo needs a flight or an endorsement within ${formatCount(status.dayCount, 'day')}`));
  const { label, tone } = getCurrencyChip(status);

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={<IconTile icon={CURRENCY_ICONS[status.kind]} tone={tone} />}
        title={isLanding ? CURRENCY_KIND_LABELS[status.kind] : getCurrencyTitle(status)}
        detail={
          isLapsedLanding
            ? `${landingCount} of ${REQUIRED_LANDING_COUNT} in the last ${LANDING_WINDOW_DAYS} days`
            : describeValidity(status, today)
        }
        status={<StatusChip label={label} tone={tone} />}
      >
        {status.className && <Text variant="detailStrong">{upperFirst(status.className)}</Text>}
      </ListRow>
      <ProgressBar
        tone={tone}
        fraction={
          isLapsedLanding
            ? landingCount / REQUIRED_LANDING_COUNT
            : status.daysRemaining / (status.dayCount ?? FULL_BAR_DAYS[status.kind])
        }
      />
      <View style={styles.footnotes}>
        {isOwn && status.status === 'due_soon' && <Hint>{RENEWAL_ADVICE[status.kind]}</Hint>}
        <Hint>{isExpired ? describeRemedy(status) : currentFootnote}</Hint>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2 },
  footnotes: { paddingTop: 8 },
});
