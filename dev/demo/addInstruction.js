import { DAY_MS, HOUR_MS } from '@ramplight/domain';
import { range, sortBy } from 'es-toolkit';
import { completeFlight, runAt } from './flyBooking.js';

const LESSON_NOTES = [
  { summary: 'Slow flight and stalls, all to standard.', nextPlan: 'Unusual attitudes and VOR tracking' },
  { summary: 'Steep turns and ground reference. Altitude within 100 feet.', nextPlan: 'Pattern work' },
  { summary: 'Pattern work. Flare is still a little high.', nextPlan: 'Crosswind landings, then go-arounds' },
];

/** Runs before the schedule is booked, so that the schedule follows it. */
export async function addTeaching(school, { instructors, dispatcher }) {
  const [dana, , elena, marcus] = instructors;
  const saveHours = ({ id }, weekdays, startHour, endHour) =>
    school.callOperation(dispatcher, 'saveWorkingHours', {
      memberId: id,
      workingHours: weekdays.map((weekday) => ({ weekday, startMinute: startHour * 60, endMinute: endHour * 60 })),
    });
  await saveHours(dana, range(7), 7, 19);
  await saveHours(marcus, range(5), 10, 20);
  await school.callOperation(dispatcher, 'saveTeachingTypes', {
    memberId: elena.id,
    teachingTypes: ['Cessna 152', 'Cessna 172', 'Piper PA-28', 'Redbird FMX'],
  });
}

/** Flies the demo student's earlier lessons, and the last one of a student who has stopped. */
export async function addEarlierLessons(school, { students, instructors, dispatcher, aircraftByRegistration }) {
  const [dana] = instructors;
  const idleStudent = await school.addPilot({ role: 'student', fullName: 'Theo Vance', flightReviewDate: null });
  const lessons = [
    [students[0], -48],
    [students[0], -45],
    [students[0], -42],
    [idleStudent, -41],
  ];
  for (const [student, dayOffset] of lessons) {
    const input = {
      aircraftId: aircraftByRegistration.N172SP.id,
      instructorId: dana.id,
      ...school.getInterval('10:00', '12:00', dayOffset),
    };
    await completeFlight(
      school,
      dispatcher,
      await runAt(school, input.startAt - DAY_MS, () => school.addBooking(student, input)),
      -dayOffset,
    );
  }
  await school.callOperation(students[0], 'setPhoneSharing', { sharesPhone: true });
}

/** Writes notes on the lessons before today, so that today's still ask for theirs. */
export async function addLessonNotes(school, { instructors }) {
  const lessons = (await school.listRecords('lessons')).filter(
    ({ startAt }) => startAt < school.getInstant('00:00', 0),
  );
  for (const [index, { id, instructorId, startAt }] of sortBy(lessons, ['startAt']).entries()) {
    const instructor = instructors.find((candidate) => candidate.id === instructorId);
    await runAt(school, startAt + 3 * HOUR_MS, () =>
      school.callOperation(instructor, 'saveLessonNotes', {
        bookingId: id,
        ...LESSON_NOTES[index % LESSON_NOTES.length],
      }),
    );
  }
}
