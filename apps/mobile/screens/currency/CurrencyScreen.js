import { CURRENCY_KIND_LABELS, listCurrencyStatuses } from '@ramplight/domain';
import { differenceBy, pick } from 'es-toolkit';
import { CurrencyCard } from '../../components/currency/CurrencyCard';
import { CurrencyItemSheet } from '../../components/currency/CurrencyItemSheet';
import { InstructorActions } from '../../components/currency/InstructorActions';
import { ItemKindSheet } from '../../components/currency/ItemKindSheet';
import { PrivilegeChips } from '../../components/currency/PrivilegeChips';
import { RequirementSheet } from '../../components/currency/RequirementSheet';
import { Button, Card, EmptyState, IconButton, MenuRow, Notice, PendingScreen, Screen } from '../../components/ui';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubscription } from '../../hooks/useSubscription';
import { getCurrencyRecordQueries } from '../../lib/api/currency';
import { listRevokedStatuses } from '../../lib/currencyRecords';
import { CURRENCY_ICONS, isLandingStatus } from '../../lib/text/currencyText';

/** The member's own currency, or with `params.memberId` another member's for an instructor or staff. */
export function CurrencyScreen({ navigation, route }) {
  const { member, sessionDate } = useSession();
  const facts = useCurrencyFacts();
  const memberId = route.params?.memberId ?? member.id;
  const isOwn = memberId === member.id;
  const { openSheet, isOpen, closeSheet, sheetValue } = useSheets();
  const subscription = useSubscription(getCurrencyRecordQueries(memberId, sessionDate));

  if (!subscription.data) {
    return <PendingScreen title="Currency" source={subscription} />;
  }
  const records = subscription.data;
  const { profile } = records;
  // A revocation can arrive before the profile that reflects it.
  const revokedStatuses = listRevokedStatuses(records, facts.today);
  const statuses = [
    ...differenceBy(listCurrencyStatuses({ ...facts, profile }), revokedStatuses, ({ key }) => key),
    ...revokedStatuses,
  ];
  const isEmpty =
    isOwn &&
    [records.documents, profile.currency.landingEntries, records.endorsements].every((list) => list.length === 0);

  function handleStatusPress(status) {
    if (isLandingStatus(status)) {
      navigation.navigate('Landings', { memberId, status: pick(status, ['kind', 'label', 'landingClass']) });
    } else {
      openSheet('requirement', status.key);
    }
  }

  const selectedStatus = isOpen('requirement') && statuses.find(({ key }) => key === sheetValue);
  return (
    <Screen
      title={isOwn ? 'Currency' : profile.fullName}
      subscription={subscription}
      actions={<IconButton icon="plus" label="Add an item" onPress={() => openSheet('kinds')} />}
    >
      {!isOwn && (
        <Card isList>
          <MenuRow
            icon="notebook-outline"
            title="Hours and lessons"
            onPress={() => navigation.navigate('Student', { memberId }, { pop: true })}
          />
        </Card>
      )}
      {isEmpty ? (
        <EmptyState
          icon="medical-bag"
          title="Add your medical"
          detail="You need it on file to book solo. We'll remind you before it runs out."
        >
          <Button
            requiresConnection
            label="Add medical"
            onPress={() => openSheet('item', { kind: 'medical', label: CURRENCY_KIND_LABELS.medical })}
          />
        </EmptyState>
      ) : (
        <>
          <PrivilegeChips profile={profile} />
          {!isOwn && <InstructorActions profile={profile} onRecord={(requirement) => openSheet('item', requirement)} />}
          {statuses.some(({ isIncomplete }) => isIncomplete) && (
            <Notice
              tone="warning"
              title="Some landings flown here don't count yet"
              detail="They will once an admin has set the class of their aircraft."
            />
          )}
          {statuses.map((status) => (
            <CurrencyCard
              key={status.key}
              status={status}
              records={records}
              onPress={status.kind === 'recent_experience' ? undefined : () => handleStatusPress(status)}
            />
          ))}
          {profile.role === 'student' && records.endorsements.length === 0 && (
            <Notice
              tone="primary"
              icon={CURRENCY_ICONS.endorsement}
              title="No solo endorsement yet"
              detail="Until an instructor records one, every flight is booked with an instructor."
            />
          )}
        </>
      )}
      {isOpen('kinds') && (
        <ItemKindSheet
          profile={profile}
          onSelect={(requirement) => openSheet('item', requirement)}
          onClose={closeSheet}
        />
      )}
      {isOpen('item') && <CurrencyItemSheet memberId={memberId} requirement={sheetValue} onClose={closeSheet} />}
      {selectedStatus && <RequirementSheet status={selectedStatus} records={records} onClose={closeSheet} />}
    </Screen>
  );
}
