import { createScenario, getErrorCode, listErrorCodes, listEvents, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;
let bookingId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  bookingId = await school.addBooking(pilot, { aircraftId });
});

function saveMedical(expiresAt) {
  return school.callOperation(admin, 'saveCurrencyItem', {
    memberId: pilot.id,
    kind: 'medical',
    medicalClass: 'third',
    expiresAt,
  });
}

describe('checkOutBooking', () => {
  it('records the readings', async () => {
    await school.checkOut(bookingId);

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      status: 'checked_out',
      hobbsOut: 1200,
      tachOut: 980,
    });
  });

  it.each([
    [{ isEarlyConfirmed: false }, 'early_check_out_unconfirmed'],
    [{ hobbsOut: null }, 'meter_reading_missing'],
  ])('refuses %j with %s', async (input, code) => {
    expect(await getErrorCode(school.checkOut(bookingId, input))).toBe(code);
  });

  it('lets an instructor check out only once assigned', async () => {
    const checkOut = () =>
      school.callOperation(instructor, 'checkOutBooking', {
        bookingId,
        hobbsOut: 1200,
        tachOut: 980,
        isEarlyConfirmed: true,
      });
    expect(await getErrorCode(checkOut())).toBe('forbidden');

    await school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: instructor.id });

    expect(await getErrorCode(checkOut())).toBeNull();
  });

  it('refuses an early check-out while an earlier booking holds the aircraft', async () => {
    const laterBookingId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('12:00', '14:00') });

    expect(await getErrorCode(school.checkOut(laterBookingId))).toBe('earlier_booking_open');
  });

  it('allows one open check-out per aircraft', async () => {
    const laterBookingId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('12:00', '14:00') });
    school.now = school.getInstant('12:00');

    expect(await listErrorCodes([school.checkOut(bookingId), school.checkOut(laterBookingId)])).toEqual([
      'aircraft_checked_out',
    ]);
  });

  it('refuses a pilot who is no longer current', async () => {
    await saveMedical(school.getDate());

    expect(await getErrorCode(school.checkOut(bookingId))).toBe('not_eligible');
  });

  it('checks currency for today when the booked date has passed', async () => {
    await saveMedical(school.getDate(1));
    school.now = school.getInstant('10:00', 2);

    expect(await getErrorCode(school.checkOut(bookingId))).toBe('not_eligible');
  });

  it('records a staff override in the history', async () => {
    await saveMedical(school.getDate());

    await school.checkOut(bookingId, { overrideReason: 'Saw the new certificate' });

    expect((await listEvents(school, bookingId)).at(-1)).toMatchObject({
      note: 'Saw the new certificate',
      details: { overriddenCodes: ['medical_expired'] },
    });
  });

  it('never overrides an aircraft in maintenance', async () => {
    await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { status: 'maintenance' } });

    expect(await getErrorCode(school.checkOut(bookingId, { overrideReason: 'Short flight' }))).toBe('not_eligible');
  });
});

describe('a flight that is out', () => {
  beforeEach(() => school.checkOut(bookingId));

  it('releases the aircraft when the check-out is undone', async () => {
    await school.callOperation(admin, 'undoCheckOut', { bookingId });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'confirmed', hobbsOut: null });
    expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({ openBookingId: null });
  });

  it.each([
    ['11:00', 'invalid_time_range'],
    ['13:00', null],
    ['13:30', 'slot_taken'],
  ])('answers an extension to %s before a 13:00 booking with %s', async (endTime, expected) => {
    await school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('13:00', '14:00') });

    expect(
      await getErrorCode(
        school.callOperation(admin, 'extendBooking', { bookingId, endAt: school.getInstant(endTime) }),
      ),
    ).toBe(expected);
  });
});
