import { isHoldingSlots } from '@ramplight/domain';
import { compact, sortBy, uniq } from 'es-toolkit';

/** Returns the lessons that `member` teaches `today`, flown or not, earliest first. `schedule` is from useUpcomingBookings. */
export function listTodaysLessons({ upcoming, ended }, member, today) {
  const lessons = [...ended, ...upcoming].filter(
    (booking) =>
      booking.instructorId === member.id && booking.status !== 'cancelled' && booking.localDates.includes(today),
  );
  return sortBy(lessons, ['startAt']);
}

/** Returns the students of today's lessons and of the next one, whose notes Home shows. */
export function listCurrentStudentIds(schedule, member, today) {
  const nextLesson = schedule.upcoming.find(({ instructorId }) => instructorId === member.id);
  const lessons = compact([...listTodaysLessons(schedule, member, today), nextLesson]).filter(isHoldingSlots);
  return uniq(lessons.map(({ memberId }) => memberId));
}
