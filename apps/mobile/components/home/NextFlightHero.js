import { getLocalDate } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useOtherParticipantName } from '../../hooks/useOtherParticipantName';
import { useSession, useToday } from '../../hooks/useSession';
import { formatBriefingStart } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { formatRelativeDate } from '../../lib/text/timeText';
import { BookingHero } from '../booking/BookingHero';
import { DueBackHero } from '../booking/DueBackHero';
import { NextLessonHero } from './NextLessonHero';

export function NextFlightHero({ booking }) {
  const navigation = useNavigation();
  const { member, timeZone } = useSession();
  const today = useToday();
  const otherParticipantName = useOtherParticipantName(booking, member.id);
  const relativeDate = formatRelativeDate(getLocalDate(booking.startAt, timeZone), today);
  const companionText = otherParticipantName && `With ${otherParticipantName}`;
  const openBooking = () => navigation.navigate('BookingDetail', { bookingId: booking.id });

  if (booking.instructorId === member.id) {
    return <NextLessonHero booking={booking} />;
  }
  if (booking.status === 'checked_out') {
    return <DueBackHero booking={booking} footnote={companionText} onPress={openBooking} />;
  }

  return (
    <BookingHero
      booking={booking}
      caption={joinParts(booking.aircraftId ? 'Next flight' : 'Next lesson', relativeDate)}
      footnote={joinParts(companionText ?? 'Solo', formatBriefingStart(booking, timeZone))}
      onPress={openBooking}
    />
  );
}
