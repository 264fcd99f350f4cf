import { getLocalDate } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useOtherParticipantName } from '../../hooks/useOtherParticipantName';
import { useSession, useToday } from '../../hooks/useSession';
import { formatRelativeDate, joinParts } from '../../lib/text/commonText';
import { BookingHero } from '../booking/BookingHero';
import { DueBackHero } from '../booking/DueBackHero';

export function NextFlightHero({ booking }) {
  const navigation = useNavigation();
  const { member, timeZone } = useSession();
  const today = useToday();
  const otherParticipantName = useOtherParticipantName(booking, member.id);
  const relativeDate = formatRelativeDate(getLocalDate(booking.startAt, timeZone), today);
  const companionText = otherParticipantName && `With ${otherParticipantName}`;
  const openBooking = () => navigation.navigate('BookingDetail', { bookingId: booking.id });

  if (booking.status === 'checked_out') {
    return <DueBackHero booking={booking} footnote={companionText} onPress={openBooking} />;
  }

  return (
    <BookingHero
      booking={booking}
      caption={joinParts(booking.aircraftId ? 'Next flight' : 'Next lesson', relativeDate)}
      footnote={companionText ?? 'Solo'}
      onPress={openBooking}
    />
  );
}
