import { getHobbsTime, INSPECTION_PRESETS } from '@ramplight/domain';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { captureDomainError } from '../../requests/captureDomainError.js';

const services = setUpServices();
let school, admin, instructor, aircraftId, pilot, bookingId;

beforeEach(async () => {
  ({ school, admin, instructor, aircraftId } = await createScenario(services));
  pilot = await school.addSelfDispatcher();
  bookingId = await school.addBooking(pilot, { aircraftId });
  school.now = school.getInstant('09:00');
});

const callAsPilot = (operation, input) => school.callOperation(pilot, operation, { bookingId, ...input });
const checkOut = (input) =>
  callAsPilot('checkOutBooking', { hobbsOut: 1200, tachOut: 980, isEarlyConfirmed: true, ...input });
const checkIn = (input) =>
  callAsPilot('checkInBooking', { hobbsIn: 1201.5, tachIn: 981.2, dayLandingCount: 1, ...input });
const readAircraft = () => school.readRecord('aircraft', aircraftId);
const updatePilot = (changes) =>
  school.callOperation(admin, 'updateMember', { ...pilot, memberId: pilot.id, ...changes });

async function getFailureCodes(request) {
  return (await captureDomainError(request)).details.failureCodes;
}

describe('a pilot checking out their own flight', () => {
  it.each([
    ['08:59', 'self_check_out_too_early'],
    ['09:00', null],
    ['12:00', 'booking_ended'],
  ])('at %s, for a booking from 10:00 to 12:00, gets %s', async (wallTime, expectedCode) => {
    school.now = school.getInstant(wallTime, 0);

    expect(await getErrorCode(checkOut())).toBe(expectedCode);
  });

  it('needs the permission', async () => {
    await school.callOperation(admin, 'setSelfDispatch', { members: [{ memberId: pilot.id, canSelfDispatch: false }] });

    expect(await getErrorCode(checkOut())).toBe('forbidden');
  });

  it('cannot check out a lesson', async () => {
    await school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: instructor.id });

    expect(await getErrorCode(checkOut())).toBe('forbidden');
  });

  it("cannot check out another pilot's flight", async () => {
    expect(
      await getErrorCode(school.callOperation(await school.addSelfDispatcher(), 'checkOutBooking', { bookingId })),
    ).toBe('forbidden');
  });

  it('needs an account number', async () => {
    await updatePilot({ billingAccountNo: null });

    expect(await getFailureCodes(checkOut())).toEqual(['account_no_missing']);
  });

  it('needs verified items, and cannot override', async () => {
    const medical = (await school.listRecords('currencyItems')).find(
      ({ memberId, kind }) => memberId === pilot.id && kind === 'medical',
    );
    await school.callOperation(pilot, 'saveCurrencyItem', {
      ...medical,
      itemId: medical.id,
      expiresAt: school.getDate(500),
    });

    expect(await getFailureCodes(checkOut({ overrideReason: 'I am sure' }))).toEqual(['medical_unverified']);
  });

  it('must have read every unresolved squawk', async () => {
    const { squawkId } = await school.callOperation(admin, 'reportSquawk', { aircraftId, description: 'Loose visor' });

    expect([await getErrorCode(checkOut()), await getErrorCode(checkOut({ readSquawkIds: [squawkId] }))]).toEqual([
      'squawks_unread',
      null,
    ]);
  });
});

describe('a pilot who has checked out', () => {
  beforeEach(() => checkOut());

  it('can extend', async () => {
    expect(await getErrorCode(callAsPilot('extendBooking', { endAt: school.getInstant('13:00', 0) }))).toBeNull();
  });

  it('can check in after losing the permission', async () => {
    await updatePilot({ canSelfDispatch: false });

    expect(await getErrorCode(checkIn())).toBeNull();
  });

  it('records their landings as unverified', async () => {
    await checkIn();

    expect((await school.listRecords('currencyItems')).find(({ isFromFlight }) => isFromFlight)).toMatchObject({
      verified: false,
    });
  });

  it('is billed from the corrected out reading', async () => {
    await callAsPilot('correctOutReadings', { hobbsOut: 1200.4, tachOut: 980.3 });
    await checkIn();

    expect(getHobbsTime(await school.readRecord('bookings', bookingId))).toBe(1.1);
  });

  it('records the gap before the corrected out reading', async () => {
    await callAsPilot('correctOutReadings', { hobbsOut: 1200.4, tachOut: 980.3 });
    await checkIn();
    expect((await readAircraft()).hobbsGaps).toMatchObject([{ from: { hobbs: 1200 }, to: { hobbs: 1200.4 } }]);
  });

  it('leaves no gap after correcting the reading back', async () => {
    await callAsPilot('correctOutReadings', { hobbsOut: 1200.4, tachOut: 980 });

    await callAsPilot('correctOutReadings', { hobbsOut: 1200, tachOut: 980 });

    expect((await readAircraft()).hobbsGaps).toEqual([]);
  });

  it('cannot ground the aircraft', async () => {
    expect(await getErrorCode(checkIn({ squawk: { description: 'Rough engine', isGrounding: true } }))).toBe(
      'forbidden',
    );
  });

  describe('and marks a squawk as unsafe', () => {
    let nextPilot, nextId;

    beforeEach(async () => {
      nextPilot = await school.addPilot();
      nextId = await school.addBooking(nextPilot, { aircraftId, ...school.getInterval('13:00', '15:00', 0) });
      await checkIn({ squawk: { description: 'Rough engine', isUnsafe: true } });
    });

    it('stops check-outs until it is reviewed', async () => {
      const checkOutNext = () => getErrorCode(school.checkOut(nextId, { hobbsOut: 1201.5, tachOut: 981.2 }));
      const codeBeforeReview = await checkOutNext();

      await school.callOperation(admin, 'updateSquawk', {
        squawkId: (await readAircraft()).unsafeSquawkIds[0],
        state: 'deferred',
      });

      expect([codeBeforeReview, await checkOutNext()]).toEqual(['squawk_unreviewed', null]);
    });

    it('tells staff and the next pilot', async () => {
      expect(await listNotifications(school, admin)).toMatchObject([{ title: 'N172SP was reported unsafe to fly' }]);
      expect(await listNotifications(school, nextPilot)).toMatchObject([
        { title: 'N172SP is waiting for a safety check' },
      ]);
    });
  });
});

it('lets no other pilot stop an aircraft with an unsafe squawk', async () => {
  expect(
    await getErrorCode(
      school.callOperation(await school.addPilot(), 'reportSquawk', { aircraftId, description: 'Odd', isUnsafe: true }),
    ),
  ).toBe('forbidden');
});

it('tells staff when a corrected tach is past a required inspection', async () => {
  await school.callOperation(admin, 'saveInspection', {
    aircraftId,
    ...INSPECTION_PRESETS.hundred_hour,
    kind: 'hundred_hour',
    isRequired: true,
    lastInspectionHours: 881,
  });
  await checkOut();

  await callAsPilot('correctOutReadings', { hobbsOut: 1202, tachOut: 981.6 });

  expect(await listNotifications(school, admin)).toContainEqual(
    expect.objectContaining({ title: 'N172SP is out past an inspection' }),
  );
});

describe('a Hobbs gap before a flight that is out', () => {
  beforeEach(() => checkOut({ hobbsOut: 1201.5, tachOut: 981 }));

  it('is not billed twice when it is recorded and the check-out is undone', async () => {
    await school.callOperation(admin, 'recordFlight', {
      memberId: pilot.id,
      aircraftId,
      ...school.getInterval('06:00', '08:00', 0),
      hobbsOut: 1200,
      hobbsIn: 1201.5,
      tachOut: 980,
      tachIn: 981,
    });

    await school.callOperation(admin, 'undoCheckOut', { bookingId });

    expect(await readAircraft()).toMatchObject({ hobbs: 1201.5, tach: 981, hobbsGaps: [] });
  });

  it('stays dismissed when only the tach is corrected', async () => {
    await school.callOperation(admin, 'dismissHobbsGap', { aircraftId, gapId: bookingId });

    await callAsPilot('correctOutReadings', { hobbsOut: 1201.5, tachOut: 981.2 });

    expect((await readAircraft()).hobbsGaps).toEqual([]);
  });
});
