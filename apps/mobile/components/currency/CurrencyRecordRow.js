import { canEditCurrencyItem, canVerifyCurrencyItem, LANDING_KINDS, MEDICAL_CLASS_LABELS } from '@ramplight/domain';
import { useRecordSource } from '../../hooks/useRecordSource';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { deleteCurrencyItem, verifyCurrencyItem } from '../../lib/api/currency';
import { formatCount, formatShortDate, joinParts } from '../../lib/text/commonText';
import { ConfirmSheet, Icon, InlineActions, ListRow, RequestButton, StatusChip, TextButton } from '../ui';
import { CurrencyItemSheet } from './CurrencyItemSheet';

function getRecordTitle({ kind, date, lastDate = date, expiresAt, count, medicalClass }, today) {
  if (LANDING_KINDS.includes(kind)) {
    return joinParts(
      formatShortDate(lastDate, today),
      formatCount(count, kind === 'night_landings' ? 'night landing' : 'day landing'),
    );
  }
  if (lastDate) {
    return `Dated ${formatShortDate(lastDate, today)}`;
  }
  return joinParts(MEDICAL_CLASS_LABELS[medicalClass], expiresAt && `Through ${formatShortDate(expiresAt, today)}`);
}

/** One currency item or endorsement. An item offers verify, edit and delete to those who may. */
export function CurrencyRecordRow({ record, isReplaced = false }) {
  const { member } = useSession();
  const today = useToday();
  const source = useRecordSource(record);
  const { openSheet, isOpen, closeSheet } = useSheets();
  const isItem = Boolean(record.kind);
  const canEdit = isItem && canEditCurrencyItem(member, record);
  const canVerify = isItem && !record.verified && canVerifyCurrencyItem(member, record);
  const title = getRecordTitle(record, today);

  return (
    <>
      <ListRow
        title={title}
        detail={source}
        status={isReplaced && <StatusChip tone="neutral" label="Replaced" />}
        trailing={!canEdit && !canVerify && <Icon name="lock-outline" size={18} />}
      >
        {(canEdit || canVerify) && (
          <InlineActions>
            {canVerify && (
              <RequestButton
                label="Verify"
                request={verifyCurrencyItem}
                input={{ itemId: record.id }}
                successMessage="Verified"
              />
            )}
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
