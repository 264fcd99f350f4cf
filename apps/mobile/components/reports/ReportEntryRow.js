import {
  CANCEL_REASON_LABELS,
  describeOutcome,
  formatDecimal,
  formatTime,
  getFlightInstructionTime,
  getGroundTime,
  getHobbsTime,
  getLocalDate,
  isWaivedEntry,
  REPORT_FILTERS,
} from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { formatHours, joinParts } from '../../lib/text/commonText';
import { ActionRow, DateTile, StatusChip, Text } from '../ui';

/** A booking behind a figure. With `showsInstruction`, its hours are the instructor's and not the aircraft's. */
export function ReportEntryRow({ entry, showsInstruction, onWaive }) {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const isCompleted = entry.status === 'completed';
  const isWaived = isWaivedEntry(entry);
  const hours = showsInstruction || !entry.aircraftId ? entry.instructorTime : getHobbsTime(entry);

  return (
    <ActionRow
      leading={<DateTile date={getLocalDate(entry.startAt, timeZone)} tone={isCompleted ? 'primary' : 'neutral'} />}
      title={entry.pilotName}
      detail={joinParts(
        describeOutcome(entry),
        formatTime(entry.startAt, timeZone),
        entry.registration,
        entry.instructorName,
        CANCEL_REASON_LABELS[entry.cancelReason],
        showsInstruction &&
          `${formatDecimal(getFlightInstructionTime(entry))} flight, ${formatDecimal(getGroundTime(entry))} ground`,
      )}
      status={isWaived && <StatusChip tone="success" label="Waived" />}
      trailing={isCompleted && <Text variant="figures">{formatHours(hours)}</Text>}
      action={REPORT_FILTERS.late(entry) && !isWaived && { label: 'Waive', onPress: onWaive }}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: entry.bookingId })}
    />
  );
}
