import { canEditCurrencyItem, canVerifyCurrencyItem, getLocalDate } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { useMemberName } from '../../hooks/useMemberName';
import { useRecordSource } from '../../hooks/useRecordSource';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { deleteCurrencyItem } from '../../lib/api/currency';
import { joinParts } from '../../lib/text/commonText';
import { describeEntryClass, getRecordTitle, isLandingStatus } from '../../lib/text/currencyText';
import { formatRelativeDate } from '../../lib/text/timeText';
import { ConfirmSheet, Icon, InlineActions, ListRow, StatusChip, TextButton } from '../ui';
import { CurrencyItemSheet } from './CurrencyItemSheet';
import { VerifyButton } from './VerifyButton';

function getRecordChip(record, isReplaced) {
  if (record.revokedAt) {
    return <StatusChip tone="error" label="Revoked" />;
  }
  return isReplaced && <StatusChip tone="neutral" label="Replaced" />;
}

/** One currency item or endorsement. An item offers verify, edit and delete to those who may. */
export function CurrencyRecordRow({ record, isReplaced = false, showsClass = false }) {
  const { member, timeZone, definitionsById } = useSession();
  const revokerName = useMemberName(record.revokedBy);
  const today = useToday();
  const source = useRecordSource(record);
  const { openSheet, isOpen, closeSheet } = useSheets();
  const isItem = Boolean(record.kind);
  const canEdit = isItem && canEditCurrencyItem(member, record, definitionsById.get(record.definitionId));
  const canVerify = isItem && !record.verified && canVerifyCurrencyItem(member, record);
  const title = getRecordTitle(record, today);
  const lines = [
    source,
    isLandingStatus(record) && (showsClass || !record.aircraftClass) && describeEntryClass(record),
    record.revokedAt &&
      `Revoked ${formatRelativeDate(getLocalDate(record.revokedAt, timeZone), today)}${revokerName ? ` by ${revokerName}` : ''}`,
  ];

  return (
    <>
      <ListRow
        title={title}
        detail={compact(lines).join('\n')}
        status={getRecordChip(record, isReplaced)}
        trailing={!canEdit && !canVerify && <Icon name="lock-outline" size={18} />}
      >
        {(canEdit || canVerify) && (
          <InlineActions>
            {canVerify && <VerifyButton item={record} />}
            {canEdit && <TextButton requiresConnection label="Edit" onPress={() => openSheet('edit')} />}
            {canEdit && (
              <TextButton requiresConnection label="Delete" color="error" onPress={() => openSheet('delete')} />
            )}
          </InlineActions>
        )}
      </ListRow>
      {isOpen('edit') && (
        <CurrencyItemSheet memberId={record.memberId} requirement={record} item={record} onClose={closeSheet} />
      )}
      {isOpen('delete') && (
        <ConfirmSheet
          title="Delete this entry?"
          subtitle={joinParts(record.label, title)}
          message="It stops counting towards currency, which can block solo flights."
          confirmLabel="Delete entry"
          isDestructive
          request={deleteCurrencyItem}
          input={{ itemId: record.id }}
          successMessage="Entry deleted"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
