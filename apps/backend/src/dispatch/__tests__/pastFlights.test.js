import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';
const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

const readAircraft = () => school.readRecord('aircraft', aircraftId);

function recordFlight(startTime, endTime, fields) {
  const readings = { hobbsOut: 1200, hobbsIn: 1201, tachOut: 980, tachIn: 980.8 };
  return school.callOperation(admin, 'recordFlight', {
    memberId: pilot.id,
    aircraftId,
    ...school.getInterval(startTime, endTime, -1),
    ...readings,
    ...fields,
  });
}

describe('recordFlight', () => {
  it('updates the meters', async () => {
    await recordFlight('10:00', '12:00', { dayLandingCount: 2 });

    expect(await readAircraft()).toMatchObject({ hobbs: 1201, tach: 980.8 });
  });

  it('records the landings', async () => {
    await recordFlight('10:00', '12:00', { dayLandingCount: 2 });
    expect(await school.listRecords('currencyItems')).toContainEqual(
      expect.objectContaining({ count: 2, lastDate: school.getDate(-1) }),
    );
  });

  it('queues one delivery', async () => {
    await school.callOperation(admin, 'saveBillingLink', { isEnabled: true, url: 'https://billing.example.com' });

    await recordFlight('10:00', '12:00', { dayLandingCount: 2 });
    expect(await school.listRecords('billingDeliveries')).toMatchObject([{ body: { hobbsTime: 1 } }]);
  });

  it('completes a booking that was never checked out, and only once', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });
    school.now = school.getInstant('09:00', 2);

    const codes = [
      await getErrorCode(recordFlight('10:00', '12:00', { bookingId })),
      await getErrorCode(recordFlight('10:00', '12:00', { bookingId })),
    ];

    expect(codes).toEqual([null, 'invalid_transition']);
  });

  it('refuses a flight that has not ended', async () => {
    expect(await getErrorCode(recordFlight('10:00', '12:00', school.getInterval('08:00', '10:00', 0)))).toBe(
      'flight_in_future',
    );
  });

  describe('between flights that end at Hobbs 1201 and begin at 1203', () => {
    beforeEach(async () => {
      await recordFlight('08:00', '10:00');
      await recordFlight('16:00', '18:00', { hobbsOut: 1203, hobbsIn: 1204, tachOut: 982, tachIn: 983 });
    });

    const recordBetween = (hobbsOut, hobbsIn) =>
      recordFlight('11:00', '15:00', { hobbsOut, hobbsIn, tachOut: 980.8, tachIn: 982 });

    it('refuses an overlap', async () => {
      expect(await getErrorCode(recordFlight('09:00', '11:00', { memberId: (await school.addPilot()).id }))).toBe(
        'slot_taken',
      );
    });

    it.each([
      [1200.9, 1202],
      [1201, 1203.1],
    ])('refuses Hobbs %s to %s', async (hobbsOut, hobbsIn) => {
      expect(await getErrorCode(recordBetween(hobbsOut, hobbsIn))).toBe('meter_out_of_order');
    });

    it("closes the gap and leaves the aircraft's meters", async () => {
      await recordBetween(1201, 1203);

      expect(await readAircraft()).toMatchObject({ hobbs: 1204, hobbsGaps: [] });
    });

    it('keeps the part of the gap that it does not explain', async () => {
      await recordBetween(1201, 1202.5);

      expect((await readAircraft()).hobbsGaps).toMatchObject([{ from: { hobbs: 1202.5 }, to: { hobbs: 1203 } }]);
    });

    it("is not needed when staff dismiss the gap, which goes into the aircraft's history", async () => {
      await school.callOperation(admin, 'dismissHobbsGap', {
        aircraftId,
        gapId: (await readAircraft()).hobbsGaps[0].id,
      });

      expect((await readAircraft()).hobbsGaps).toEqual([]);
      expect(await school.listRecords('aircraftEvents')).toMatchObject([{ kind: 'gap_dismissed' }]);
    });
  });

  it('leaves a meter that was replaced since', async () => {
    await school.callOperation(admin, 'resetMeter', { aircraftId, meter: 'hobbs', reading: 0 });

    await recordFlight('10:00', '12:00');

    expect(await readAircraft()).toMatchObject({ hobbs: 0, tach: 980.8 });
  });
});

describe('correctReadings', () => {
  const correctFlight = async (bookingId, changes) =>
    school.callOperation(admin, 'correctReadings', {
      ...(await school.readRecord('bookings', bookingId)),
      bookingId,
      ...changes,
    });

  it("asks before it puts a reading below the previous flight's", async () => {
    await recordFlight('08:00', '10:00');
    const { bookingId } = await recordFlight('10:00', '12:00', {
      hobbsOut: 1201,
      hobbsIn: 1202,
      tachOut: 980.8,
      tachIn: 981.5,
    });

    expect(await getErrorCode(correctFlight(bookingId, { tachOut: 98, tachIn: 99 }))).toBe('low_reading_unconfirmed');
  });

  it("corrects the next lesson's instructor time along with its Hobbs time", async () => {
    const { bookingId } = await recordFlight('08:00', '10:00');
    const next = await recordFlight('10:00', '12:00', {
      instructorId: instructor.id,
      hobbsOut: 1201,
      hobbsIn: 1202.8,
      tachOut: 980.8,
      tachIn: 982,
    });

    await correctFlight(bookingId, { hobbsIn: 1201.5, nextFlight: next });

    expect(await school.readRecord('bookings', next.bookingId)).toMatchObject({ instructorTime: 1.3 });
  });

  it("does not bring back a deleted member's landings", async () => {
    const { bookingId } = await recordFlight('08:00', '10:00', { dayLandingCount: 1 });
    await school.callOperation(pilot, 'requestDeletion');
    await school.callOperation(admin, 'completeDeletion', { memberId: pilot.id });

    await correctFlight(bookingId, { hobbsIn: 1201.2 });

    expect(await school.listRecords('currencyItems')).toEqual([]);
  });
});
