import { CURRENCY_KIND_LABELS, sortByName } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { VerifyButton } from '../../components/currency/VerifyButton';
import { CardList, EmptyState, Hint, IconTile, ListRow, PendingScreen, Row, Screen } from '../../components/ui';
import { useRoster } from '../../hooks/useRoster';
import { useSession, useToday } from '../../hooks/useSession';
import { listUnverifiedItems } from '../../lib/currencyRecords';
import { joinParts } from '../../lib/text/commonText';
import { CURRENCY_ICONS, getRecordTitle } from '../../lib/text/currencyText';

const TITLE = 'Items to verify';

export function UnverifiedItemsScreen({ navigation }) {
  const session = useSession();
  const today = useToday();
  const subscription = useRoster();
  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  const entries = listUnverifiedItems(sortByName(subscription.data), session, today);

  function renderEntry({ profile, item }) {
    const label = session.definitionsById.get(item.definitionId)?.label ?? CURRENCY_KIND_LABELS[item.kind];
    return (
      <Row gap={12} style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            leading={<IconTile icon={CURRENCY_ICONS[item.kind]} />}
            title={profile.fullName}
            detail={joinParts(label, getRecordTitle(item, today))}
            onPress={() => navigation.navigate('MemberCurrency', { memberId: profile.id })}
          />
        </View>
        <VerifyButton key={item.id} item={item} accessibilityLabel={`Verify ${profile.fullName}: ${label}`} />
      </Row>
    );
  }

  return (
    <Screen title={TITLE} isScrollable={false} subscription={subscription}>
      <CardList
        header={entries.length > 0 && <Hint>Verify an item once you have seen the certificate or the logbook.</Hint>}
        sections={[{ items: entries }]}
        getKey={getEntryKey}
        renderRow={renderEntry}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title="Everything is verified"
            detail="What pilots enter themselves appears here."
          />
        }
      />
    </Screen>
  );
}

function getEntryKey({ item }) {
  return item.id;
}

const styles = StyleSheet.create({
  row: { flexWrap: 'nowrap' },
  summary: { flex: 1 },
});
