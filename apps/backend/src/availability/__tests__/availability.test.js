import {
  createScenario,
  getErrorCode,
  listErrorCodes,
  listNotifications,
  setUpServices,
} from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function saveUnavailability(member, input, requestId) {
  return school.callOperation(
    member,
    'saveUnavailability',
    { memberId: instructor.id, ...school.getInterval('13:00', '15:00'), ...input },
    requestId,
  );
}

function bookLesson(interval) {
  return school.addBooking(pilot, { aircraftId, instructorId: instructor.id, ...interval });
}

describe('unavailability', () => {
  it('reports the lesson when an unavailability is edited over it', async () => {
    const bookingId = await bookLesson();
    const { unavailabilityId } = await saveUnavailability(instructor);

    await expect(
      saveUnavailability(instructor, { unavailabilityId, ...school.getInterval('11:00', '15:00') }),
    ).rejects.toMatchObject({ code: 'bookings_affected', details: { bookings: [{ id: bookingId }] } });
  });

  it('cancels a reviewed lesson with the late flag waived', async () => {
    const interval = school.getInterval('13:00', '15:00', 0);
    const bookingId = await bookLesson(interval);

    await saveUnavailability(instructor, {
      ...interval,
      affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
    });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      status: 'cancelled',
      lateCancelWaived: true,
    });
  });

  it('is never saved over an aircraft that is out', async () => {
    const bookingId = await bookLesson(school.getInterval('13:00', '15:00'));
    await school.checkOut(bookingId);

    expect(
      await getErrorCode(
        saveUnavailability(admin, {
          memberId: null,
          aircraftId,
          affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
        }),
      ),
    ).toBe('bookings_affected');
  });

  it('blocks the same wall time each week except a skipped one', async () => {
    const { unavailabilityId } = await saveUnavailability(instructor, {
      recurrence: { weekdays: [3], untilDate: school.getDate(15) },
    });
    await school.callOperation(instructor, 'skipOccurrence', { unavailabilityId, date: school.getDate(8) });

    const errorCodes = await Promise.all(
      [1, 8, 15, 22].map((dayOffset) => getErrorCode(bookLesson(school.getInterval('13:00', '13:30', dayOffset)))),
    );

    expect(errorCodes).toEqual(['resource_unavailable', null, 'resource_unavailable', null]);
  });

  it('blocks an aircraft for several days until its end time', async () => {
    await saveUnavailability(admin, {
      memberId: null,
      aircraftId,
      startAt: school.getInstant('00:30', 22),
      endAt: school.getInstant('12:00', 33),
    });

    expect(await getErrorCode(bookLesson(school.getInterval('14:00', '16:00', 26)))).toBe('resource_unavailable');
    expect(await getErrorCode(bookLesson(school.getInterval('12:00', '14:00', 33)))).toBeNull();
  });

  it("keeps an instructor from changing another's unavailability", async () => {
    const other = await school.addMember({ role: 'instructor' });
    const { unavailabilityId } = await saveUnavailability(instructor);

    const errorCodes = await listErrorCodes([
      saveUnavailability(other),
      saveUnavailability(other, { unavailabilityId, memberId: other.id }),
      saveUnavailability(other, { memberId: other.id }, unavailabilityId),
      school.callOperation(other, 'skipOccurrence', { unavailabilityId, date: school.getDate(1) }),
      school.callOperation(other, 'deleteUnavailability', { unavailabilityId }),
    ]);

    expect(errorCodes).toEqual(['forbidden', 'forbidden', 'request_id_reused', 'forbidden', 'forbidden']);
  });

  it("stores no text on an instructor's unavailability", async () => {
    await saveUnavailability(instructor, { label: 'Dentist' });

    expect(await school.listRecords('unavailabilities')).toMatchObject([{ label: null }]);
  });
});

describe('closeForWeather', () => {
  const closeForWeather = (input) =>
    school.callOperation(admin, 'closeForWeather', {
      ...school.getInterval('11:00', '18:00', 0),
      scope: 'solo_flights',
      shouldBlock: true,
      ...input,
    });
  const bookSolo = () => school.addBooking(pilot, { aircraftId, ...school.getInterval('10:00', '12:00', 0) });

  it('lists only the solo flights for a solo closure', async () => {
    const bookingId = await bookSolo();
    await bookLesson(school.getInterval('13:00', '14:00', 0));

    await expect(closeForWeather()).rejects.toMatchObject({
      code: 'bookings_affected',
      details: { bookings: [{ id: bookingId }] },
    });
  });

  it('cancels with the late flag waived and offers rebooking', async () => {
    const bookingId = await bookSolo();

    await closeForWeather({ affectedBookings: { bookingIds: [bookingId], shouldCancel: true } });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      cancelReason: 'weather',
      lateCancelWaived: true,
    });
    expect(await listNotifications(school, pilot)).toMatchObject([{ target: { type: 'rebook', bookingId } }]);
  });

  it.each([
    [true, 'resource_unavailable'],
    [false, null],
  ])('with shouldBlock=%s answers a new booking with %s', async (shouldBlock, expected) => {
    await closeForWeather({ shouldBlock });

    expect(await getErrorCode(bookSolo())).toBe(expected);
  });

  it('leaves a ground lesson', async () => {
    await school.addBooking(pilot, { instructorId: instructor.id, ...school.getInterval('13:00', '14:00', 0) });

    expect(await closeForWeather({ scope: 'all_flights' })).toEqual({ cancelledCount: 0 });
  });
});
