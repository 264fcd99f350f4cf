import { formatTimeRange, getLocalDate, hasLessonNotes } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getLatestLessonsQuery } from '../../lib/api/instruction';
import { formatAircraftName, formatBriefingStart, getNotablePurpose } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { formatNearTime, formatRelativeDate } from '../../lib/text/timeText';
import { RADIUS } from '../../theme/tokens';
import { BookingHero } from '../booking/BookingHero';
import { Text } from '../ui';

function formatCaption(booking, today, timeZone) {
  if (booking.status === 'checked_out') {
    return `${booking.aircraftId ? 'Due back' : 'Ends'} ${formatNearTime(booking.endAt, today, timeZone)}`;
  }
  const date = getLocalDate(booking.startAt, timeZone);
  const briefingText = date === today && formatBriefingStart(booking, timeZone);
  return joinParts('Next lesson', briefingText || formatRelativeDate(date, today));
}

/** The next lesson that the member teaches: who it is with, and what was planned for it. */
export function NextLessonHero({ booking }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { timeZone, aircraftById } = useSession();
  const today = useToday();
  const studentName = useMemberName(booking.memberId);
  const lessons = useSubscription({ lessons: getLatestLessonsQuery(booking.memberId) }).data?.lessons;
  const plan = lessons?.find(hasLessonNotes)?.nextPlan;

  return (
    <BookingHero
      booking={booking}
      caption={formatCaption(booking, today, timeZone)}
      title={studentName ?? 'Lesson'}
      subtitle={joinParts(formatTimeRange(booking, timeZone), formatAircraftName(booking, aircraftById))}
      footnote={getNotablePurpose(booking)}
      hasStatus={booking.status !== 'confirmed'}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      {plan && (
        <View style={[styles.plan, { backgroundColor: colors.heroContainer }]}>
          <Text variant="detail" color="onHeroVariant">
            Planned last time
          </Text>
          <Text color="onHero" numberOfLines={4}>
            {plan}
          </Text>
        </View>
      )}
    </BookingHero>
  );
}

const styles = StyleSheet.create({
  plan: { marginTop: 10, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.field },
});
