import { getLocalDate } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useOtherParticipantName } from '../../hooks/useOtherParticipantName';
import { useSession, useToday } from '../../hooks/useSession';
import { formatRelativeDate, joinParts } from '../../lib/text/commonText';
import { BookingHero } from '../booking/BookingHero';

export function NextFlightHero({ booking }) {
  const navigation = useNavigation();
  const { member, timeZone } = useSession();
  const today = useToday();
  const otherParticipantName = useOtherParticipantName(booking, member.id);
  const relativeDate = formatRelativeDate(getLocalDate(booking.startAt, timeZone), today);
  const caption =
    booking.status === 'checked_out'
      ? 'In progress'
      : joinParts(booking.aircraftId ? 'Next flight' : 'Next lesson', relativeDate);

  return (
    <BookingHero
      booking={booking}
      caption={caption}
      footnote={otherParticipantName ? `With ${otherParticipantName}` : 'Solo'}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
