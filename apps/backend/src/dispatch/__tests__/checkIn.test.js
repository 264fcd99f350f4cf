import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let aircraftId;
let bookingId;

beforeEach(async () => {
  ({ school, admin, pilot, aircraftId } = await createScenario(services));
  bookingId = await school.addBooking(pilot, { aircraftId });
  await school.checkOut(bookingId);
  school.now = school.getInstant('11:50');
});

describe('checkInBooking', () => {
  it('completes the booking and updates the meters', async () => {
    await school.checkIn(bookingId, { hobbsIn: 1201.5, tachIn: 981.2 });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'completed', instructorTime: 0 });
    expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({
      hobbs: 1201.5,
      tach: 981.2,
      openBookingId: null,
    });
  });

  it('queues nothing while the billing link is off', async () => {
    await school.checkIn(bookingId);

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ billingSyncState: 'none' });
    expect(await school.listRecords('billingDeliveries')).toEqual([]);
  });

  it.each([
    [{ hobbsIn: 1199.9 }, 'meter_decreased'],
    [{ tachIn: 979 }, 'meter_decreased'],
    [{ hobbsIn: null }, 'meter_reading_missing'],
    [{ hobbsIn: 12015 }, 'long_flight_unconfirmed'],
    [{ hobbsIn: 1203, isLongFlightConfirmed: true }, null],
    [{ hobbsIn: 1200 }, null],
  ])('answers %j with %s', async (input, expected) => {
    expect(await getErrorCode(school.checkIn(bookingId, input))).toBe(expected);
  });

  it('waits until an admin sets a missing account number', async () => {
    await school.callOperation(admin, 'updateMember', { ...pilot, memberId: pilot.id, billingAccountNo: null });
    expect(await getErrorCode(school.checkIn(bookingId))).toBe('account_no_missing');

    await school.callOperation(admin, 'setAccountNo', { memberId: pilot.id, billingAccountNo: '00123' });

    expect(await getErrorCode(school.checkIn(bookingId))).toBeNull();
  });

  it('frees the remaining slots after an early check-in', async () => {
    school.now = school.getInstant('11:10', 0);

    await school.checkIn(bookingId);

    expect(
      await getErrorCode(school.addBooking(pilot, { aircraftId, ...school.getInterval('11:30', '12:30', 0) })),
    ).toBeNull();
  });

  it('dates the landings of a next-day check-in on the day of the flight', async () => {
    await school.callOperation(admin, 'undoCheckOut', { bookingId });
    school.now = school.getInstant('10:00', 0);
    await school.checkOut(bookingId);
    school.now = school.getInstant('08:00');

    await school.checkIn(bookingId, { dayLandingCount: 3 });

    const { currency } = await school.readRecord('memberProfiles', pilot.id);
    expect(currency.landingEntries).toMatchObject([{ date: '2027-03-11', dayLandingCount: 3, nightLandingCount: 0 }]);
  });

  it('grounds the aircraft with a grounding squawk', async () => {
    await school.checkIn(bookingId, { squawk: { description: 'Oil leak', isGrounding: true } });

    expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({ status: 'maintenance', hobbs: 1201.5 });
  });
});

describe('correctReadings', () => {
  const correctFlight = () =>
    school.callOperation(admin, 'correctReadings', {
      bookingId,
      hobbsOut: 1200,
      hobbsIn: 1201.3,
      tachOut: 980,
      tachIn: 981,
      dayLandingCount: 0,
    });

  beforeEach(() => school.checkIn(bookingId, { dayLandingCount: 3 }));

  it("changes the meters for the aircraft's latest flight", async () => {
    await correctFlight();

    expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({ hobbs: 1201.3, tach: 981 });
  });

  it('leaves the meters after a later flight', async () => {
    const laterBookingId = await school.addBooking(pilot, { aircraftId });
    await school.checkOut(laterBookingId, { hobbsOut: 1201.5, tachOut: 981.2 });
    await school.checkIn(laterBookingId, { hobbsIn: 1203 });

    await correctFlight();

    expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({ hobbs: 1203 });
  });

  it('leaves a meter that was replaced since', async () => {
    await school.callOperation(admin, 'resetMeter', { aircraftId, meter: 'hobbs', reading: 0 });

    await correctFlight();

    expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({ hobbs: 0, tach: 981 });
  });

  it('removes landings that are corrected to 0', async () => {
    await correctFlight();

    expect((await school.readRecord('memberProfiles', pilot.id)).currency.landingEntries).toEqual([]);
  });
});
