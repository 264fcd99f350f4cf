import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

const bookLesson = (caller, ...times) =>
  school.addBooking(caller, {
    memberId: pilot.id,
    aircraftId,
    instructorId: instructor.id,
    ...school.getInterval(...times),
  });

describe('working hours on Thursdays from 9 to 5', () => {
  const workingHours = [{ weekday: 3, startMinute: 9 * 60, endMinute: 17 * 60 }];

  beforeEach(() => school.callOperation(instructor, 'saveWorkingHours', { memberId: instructor.id, workingHours }));

  it.each([
    [['15:00', '17:00', 1], null],
    [['16:00', '17:30', 1], 'outside_working_hours'],
    [['10:00', '12:00', 2], 'outside_working_hours'],
  ])("answer a student's booking of %j with %s", async (times, expected) => {
    expect(await getErrorCode(bookLesson(pilot, ...times))).toBe(expected);
  });

  it('bind neither the instructor nor staff', async () => {
    expect([
      await getErrorCode(bookLesson(instructor, '03:00', '04:00')),
      await getErrorCode(bookLesson(admin, '20:00', '21:00')),
    ]).toEqual([null, null]);
  });

  it('cannot be set by another instructor', async () => {
    const other = await school.addMember({ role: 'instructor' });

    expect(
      await getErrorCode(
        school.callOperation(other, 'saveWorkingHours', { memberId: instructor.id, workingHours: null }),
      ),
    ).toBe('forbidden');
  });

  it('survive an edit of the member and of their currency', async () => {
    await school.callOperation(admin, 'updateMember', { ...instructor, memberId: instructor.id, phone: '555-0101' });
    await school.callOperation(instructor, 'saveCurrencyItem', {
      memberId: instructor.id,
      kind: 'flight_review',
      lastDate: '2027-01-05',
    });

    expect(await school.readRecord('instructors', instructor.id)).toMatchObject({ workingHours });
  });
});

describe("an instructor's types", () => {
  const setTypes = (teachingTypes) =>
    school.callOperation(admin, 'saveTeachingTypes', { memberId: instructor.id, teachingTypes });

  it('refuse another type, even to staff', async () => {
    await setTypes(['PA-28']);

    expect(await getErrorCode(bookLesson(admin, '10:00', '12:00'))).toBe('type_not_taught');
  });

  it('follow a renamed type', async () => {
    await setTypes(['cessna-172']);

    await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { type: 'Skyhawk' } });

    expect(await school.readRecord('instructors', instructor.id)).toMatchObject({ teachingTypes: ['Skyhawk'] });
    expect(await getErrorCode(bookLesson(pilot, '10:00', '12:00'))).toBeNull();
  });
});

describe("an instructor's block", () => {
  const saveBlock = (input) =>
    school.callOperation(instructor, 'saveUnavailability', {
      memberId: instructor.id,
      ...school.getInterval('09:00', '17:00'),
      ...input,
    });

  it('is refused when its rule has no occurrence', async () => {
    expect(await getErrorCode(saveBlock({ recurrence: { weekdays: [0], untilDate: school.getDate(3) } }))).toBe(
      'no_occurrence',
    );
  });

  describe('with a skipped date', () => {
    let occurrence;

    beforeEach(async () => {
      occurrence = { ...(await saveBlock({ recurrence: { weekdays: [3] } })), date: school.getDate(1) };
      await school.callOperation(instructor, 'skipOccurrence', occurrence);
    });

    const restoreDate = () => school.callOperation(instructor, 'skipOccurrence', { ...occurrence, isSkipped: false });

    it('can have it restored', async () => {
      await restoreDate();

      expect(await getErrorCode(bookLesson(pilot, '10:00', '12:00'))).toBe('resource_unavailable');
    });

    it('is not restored over a lesson', async () => {
      await bookLesson(pilot, '10:00', '12:00');

      expect(await getErrorCode(restoreDate())).toBe('occurrence_booked');
    });
  });

  describe('for the day on which a lesson is out', () => {
    let bookingId;

    beforeEach(async () => {
      bookingId = await bookLesson(pilot, '09:00', '11:00', 0);
      await school.checkOut(bookingId);
    });

    it('is saved', async () => {
      expect(await getErrorCode(saveBlock(school.getInterval('09:00', '17:00', 0)))).toBeNull();
    });

    it('does not stop that lesson from being extended', async () => {
      await saveBlock(school.getInterval('09:00', '17:00', 0));

      expect(
        await getErrorCode(
          school.callOperation(admin, 'extendBooking', { bookingId, endAt: school.getInstant('11:30', 0) }),
        ),
      ).toBeNull();
    });
  });
});
