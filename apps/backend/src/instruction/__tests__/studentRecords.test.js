import { getStudentTotals, indexById } from '@ramplight/domain';
import {
  createScenario,
  getErrorCode,
  listErrorCodes,
  listNotifications,
  setUpServices,
} from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, instructor, aircraftId, student, bookingId;

beforeEach(async () => {
  ({ school, admin, instructor, aircraftId } = await createScenario(services));
  student = await school.addPilot({ role: 'student', fullName: 'Lee Kim', phone: '555-0101' });
  bookingId = await school.addBooking(student, { aircraftId, instructorId: instructor.id });
});

const readRecord = () => school.readRecord('studentRecords', student.id);
const readTotals = async () => getStudentTotals(await readRecord(), indexById(await school.listRecords('aircraft')));
const saveNotes = (caller, notes) => school.callOperation(caller, 'saveLessonNotes', { bookingId, ...notes });

describe("a student's instructors", () => {
  it('include the one of a scheduled lesson', async () => {
    expect((await readRecord()).lessonCounts).toEqual({ [instructor.id]: 1 });
  });

  it('lose one whose only lesson is cancelled', async () => {
    await school.callOperation(student, 'cancelBooking', { bookingId, reason: 'illness' });

    expect((await readRecord()).lessonCounts).toEqual({ [instructor.id]: 0 });
  });
});

describe('a completed lesson', () => {
  beforeEach(() => school.completeFlight(bookingId, { groundTime: 0.7, dayLandingCount: 4 }));

  it('has the sum of flight and ground as its instructor time', async () => {
    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ instructorTime: 2.2, groundTime: 0.7 });
  });

  it('adds to the totals', async () => {
    expect(await readTotals()).toEqual({
      dualHours: 1.5,
      soloHours: 0,
      landingCount: 4,
      simulatorHours: 0,
      groundHours: 0.7,
    });
  });

  describe('that is corrected', () => {
    const correctLesson = () =>
      school.callOperation(admin, 'correctReadings', {
        bookingId,
        hobbsOut: 1200,
        hobbsIn: 1201.2,
        tachOut: 980,
        tachIn: 981,
        dayLandingCount: 3,
      });

    it('changes the totals by the difference', async () => {
      await correctLesson();

      expect(await readTotals()).toMatchObject({ dualHours: 1.2, landingCount: 3, groundHours: 0 });
    });

    it('keeps its notes', async () => {
      await saveNotes(instructor, { summary: 'Stalls' });

      await correctLesson();

      expect(await school.readRecord('lessons', bookingId)).toMatchObject({ hobbsTime: 1.2, summary: 'Stalls' });
    });
  });

  it('takes notes from neither an admin nor another instructor', async () => {
    const other = await school.addMember({ role: 'instructor' });

    expect(await listErrorCodes([admin, other].map((caller) => saveNotes(caller, { summary: 'Stalls' })))).toEqual([
      'forbidden',
      'forbidden',
    ]);
  });

  it('tells the student of its first notes only', async () => {
    await saveNotes(instructor, { summary: 'Stalls' });
    await saveNotes(instructor, { summary: 'Stalls and slow flight' });

    expect(await listNotifications(school, student)).toMatchObject([{ title: 'Your lesson has notes' }]);
  });

  it.each(['student', 'instructor'])('loses its notes when its %s is deleted', async (role) => {
    const member = { student, instructor }[role];
    await saveNotes(instructor, { summary: 'Stalls', nextPlan: 'Spins' });
    await school.callOperation(member, 'requestDeletion');

    await school.callOperation(admin, 'completeDeletion', { memberId: member.id });

    expect(await school.readRecord('lessons', bookingId)).toMatchObject({ summary: null, nextPlan: null });
  });
});

describe('notes at check-in', () => {
  const checkIn = (caller) =>
    school.callOperation(caller, 'checkInBooking', {
      bookingId,
      hobbsIn: 1201.5,
      tachIn: 981.2,
      notes: { nextPlan: 'Spins' },
    });

  beforeEach(() => school.checkOut(bookingId));

  it('are stored with the lesson', async () => {
    await checkIn(instructor);

    expect(await school.readRecord('lessons', bookingId)).toMatchObject({ memberId: student.id, nextPlan: 'Spins' });
  });

  it('are announced to the student', async () => {
    await checkIn(instructor);

    expect(await school.listRecords('notifications')).toContainEqual(
      expect.objectContaining({ memberId: student.id, title: expect.stringMatching(/notes/i) }),
    );
  });

  it('are refused from staff', async () => {
    expect(await getErrorCode(checkIn(admin))).toBe('forbidden');
  });
});

describe("a student's phone number", () => {
  it('is not shared by default', async () => {
    expect((await readRecord()).phone).toBeNull();
  });

  it('follows an edit while it is shared', async () => {
    await school.callOperation(student, 'setPhoneSharing', { sharesPhone: true });

    await school.callOperation(admin, 'updateMember', { ...student, memberId: student.id, phone: '555-0199' });

    expect((await readRecord()).phone).toBe('555-0199');
  });

  it('is withdrawn with the consent', async () => {
    await school.callOperation(student, 'setPhoneSharing', { sharesPhone: true });

    await school.callOperation(student, 'setPhoneSharing', { sharesPhone: false });

    expect((await readRecord()).phone).toBeNull();
  });
});

describe('listIdleStudents', () => {
  const listNames = async (caller, input) =>
    (await school.callOperation(caller, 'listIdleStudents', input)).students.map(({ fullName }) => fullName);

  beforeEach(() => school.completeFlight(bookingId));

  it.each([
    [14, []],
    [15, ['Lee Kim']],
  ])('%i days from the day before the last flight gives %j', async (dayOffset, expected) => {
    school.now = school.getInstant('09:00', dayOffset);

    expect(await listNames(instructor)).toEqual(expected);
  });

  it('leaves out a student who has a booking with someone else', async () => {
    school.now = school.getInstant('09:00', 20);
    await school.addBooking(student, { aircraftId, instructorId: (await school.addMember({ role: 'instructor' })).id });

    expect(await listNames(instructor)).toEqual([]);
  });

  it('gives staff the students of the whole school', async () => {
    await school.addMember({ role: 'student', fullName: 'Nina Silva' });
    school.now = school.getInstant('09:00', 20);

    expect(await listNames(admin, { isWholeSchool: true })).toEqual(['Lee Kim', 'Nina Silva']);
  });

  it('gives an instructor none of the students of another', async () => {
    await school.addMember({ role: 'student', fullName: 'Nina Silva' });
    school.now = school.getInstant('09:00', 20);
    expect(await listNames(await school.addMember({ role: 'instructor' }))).toEqual([]);
  });
});
