import { formatTimeRange, getLocalDate, isHoldingSlots } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useOtherParticipantName } from '../../hooks/useOtherParticipantName';
import { useNow, useSession } from '../../hooks/useSession';
import {
  formatAircraftName,
  getCancelReasonLabel,
  getNotablePurpose,
  getStatusAppearance,
} from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { DateTile, ListRow, StatusChip } from '../ui';

/**
 * A booking in a list. With `viewerId`, it names that booking's other participant, and otherwise the pilot. It opens the
 * booking unless `onSelect` replaces that or is null.
 */
export function BookingRow({ booking, viewerId, onSelect }) {
  const navigation = useNavigation();
  const { timeZone, aircraftById } = useSession();
  const { label, tone } = getStatusAppearance(booking, useNow());
  const otherParticipantName = useOtherParticipantName(booking, viewerId);
  const handlePress = () =>
    onSelect ? onSelect(booking) : navigation.navigate('BookingDetail', { bookingId: booking.id });

  return (
    <ListRow
      leading={
        <DateTile
          date={getLocalDate(booking.startAt, timeZone)}
          tone={isHoldingSlots(booking) ? 'primary' : 'neutral'}
        />
      }
      title={formatTimeRange(booking, timeZone)}
      detail={joinParts(
        formatAircraftName(booking, aircraftById),
        otherParticipantName ?? (!booking.cancelReason && 'Solo'),
        getNotablePurpose(booking),
        getCancelReasonLabel(booking),
        booking.lateCancel && !booking.lateCancelWaived && 'Late',
      )}
      status={<StatusChip label={label} tone={tone} />}
      onPress={onSelect === null ? undefined : handlePress}
    />
  );
}
