import { INSPECTION_PRESETS, listInspectionStatuses } from '@ramplight/domain';
import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const ANNUAL = { kind: 'annual', ...INSPECTION_PRESETS.annual, isRequired: true };
const HUNDRED_HOUR = { kind: 'hundred_hour', ...INSPECTION_PRESETS.hundred_hour, isRequired: true };

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

const saveInspection = (input) => school.callOperation(admin, 'saveInspection', { aircraftId, ...input });
const readAircraft = () => school.readRecord('aircraft', aircraftId);
const readInspectionStatus = async () => listInspectionStatuses(await readAircraft(), school.getDate())[0];

describe('an aircraft whose required annual is overdue', () => {
  let bookingId;

  beforeEach(async () => {
    bookingId = await school.addBooking(pilot, { aircraftId });
    await saveInspection({ ...ANNUAL, lastDate: '2026-02-01' });
  });

  it.each(['createBooking', 'rescheduleBooking'])('refuses %s', async (operation) => {
    const input = { bookingId, aircraftId, ...school.getInterval('14:00', '16:00') };

    expect(await getErrorCode(school.callOperation(pilot, operation, input))).toBe('inspection_overdue');
  });

  it('is skipped in a booking by type', async () => {
    const spare = await school.addAircraft({ registration: 'N734QD' });

    const id = await school.addBooking(pilot, {
      aircraftId,
      aircraftType: 'Cessna 172',
      ...school.getInterval('14:00', '16:00'),
    });

    expect(await school.readRecord('bookings', id)).toMatchObject({ aircraftId: spare.id });
  });

  it('lets an existing booking change its instructor', async () => {
    expect(
      await getErrorCode(school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: instructor.id })),
    ).toBeNull();
  });

  it('refuses a second annual', async () => {
    expect(await getErrorCode(saveInspection({ ...ANNUAL, lastDate: '2027-03-01' }))).toBe('duplicate_inspection');
  });
});

describe('a 100-hour inspection on a tach of 980', () => {
  async function signOffAfter(lastInspectionHours) {
    const { inspectionId } = await saveInspection({ ...HUNDRED_HOUR, lastInspectionHours });
    const signedOff = { ...HUNDRED_HOUR, inspectionId, lastInspectionHours: 980 };
    await saveInspection({ ...signedOff, isNewSignOff: true });
    return signedOff;
  }

  it('carries at most 10 hours over', async () => {
    await signOffAfter(760);

    expect(await readInspectionStatus()).toMatchObject({ dueHours: 1070, status: 'current' });
  });

  it('takes a corrected due reading', async () => {
    await saveInspection({ ...(await signOffAfter(760)), dueHours: 1080 });

    expect(await readInspectionStatus()).toMatchObject({ dueHours: 1080 });
  });

  it('records its sign-off in the history', async () => {
    await signOffAfter(890);

    expect(await school.listRecords('aircraftEvents')).toMatchObject([
      { kind: 'signed_off', details: { label: '100-hour', lastInspectionHours: 980 } },
    ]);
  });

  it('refuses a reading above the tach', async () => {
    expect(await getErrorCode(saveInspection({ ...HUNDRED_HOUR, lastInspectionHours: 1430 }))).toBe(
      'inspection_above_tach',
    );
  });

  it('refuses a check-out at a typed tach past its due reading', async () => {
    await saveInspection({ ...HUNDRED_HOUR, lastInspectionHours: 881 });
    const bookingId = await school.addBooking(pilot, { aircraftId });

    expect(await getErrorCode(school.checkOut(bookingId, { tachOut: 985 }))).toBe('inspection_overdue');
  });
});

describe('a reading below 1200 and 980', () => {
  const LOW_READINGS = { hobbsOut: 120, tachOut: 98, hobbsIn: 121.5, tachIn: 99.2 };
  let bookingId;

  beforeEach(async () => {
    await saveInspection({ ...HUNDRED_HOUR, lastInspectionHours: 900 });
    bookingId = await school.addBooking(pilot, { aircraftId });
  });

  const flyWithLowReadings = () => school.completeFlight(bookingId, { ...LOW_READINGS, isLowReadingConfirmed: true });
  const editTach = (tach, input) =>
    school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { tach }, ...input });

  it.each([
    ['a check-out', () => school.checkOut(bookingId, LOW_READINGS)],
    ['an edit', () => editTach(0)],
  ])('refuses %s until it is confirmed', async (_, sendRequest) => {
    expect(await getErrorCode(sendRequest())).toBe('low_reading_unconfirmed');
  });

  it.each([
    ['a flight of 1.2 hours', flyWithLowReadings, 18.8],
    ['an edit', () => editTach(0, { isLowReadingConfirmed: true }), 20],
  ])('gains the inspection no hours after %s', async (_, lowerTach, remainingHours) => {
    await lowerTach();

    expect(await readInspectionStatus()).toMatchObject({ remainingHours });
  });

  it('is resolved by correcting the flight', async () => {
    await flyWithLowReadings();

    await school.callOperation(admin, 'correctReadings', {
      bookingId,
      hobbsOut: 1200,
      tachOut: 980,
      hobbsIn: 1201.5,
      tachIn: 981.2,
    });

    expect(await readAircraft()).toMatchObject({ tach: 981.2, meterDecreases: [] });
  });

  it('is resolved by correcting the flight before it', async () => {
    await school.completeFlight(bookingId, { tachIn: 982 });
    const nextId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('14:00', '16:00') });
    school.now = school.getInstant('14:00');
    await school.checkOut(nextId, { hobbsOut: 1201.5, tachOut: 981.2, isLowReadingConfirmed: true });

    await school.callOperation(admin, 'correctReadings', {
      bookingId,
      hobbsOut: 1200,
      tachOut: 980,
      hobbsIn: 1201.5,
      tachIn: 981.2,
    });

    expect(await readAircraft()).toMatchObject({ tach: 981.2, meterDecreases: [] });
  });

  it('is resolved by a reset, which keeps the remaining hours', async () => {
    await editTach(0, { isLowReadingConfirmed: true });

    await school.callOperation(admin, 'resetMeter', { aircraftId, meter: 'tach', reading: 0 });

    expect(await readAircraft()).toMatchObject({ meterDecreases: [], inspections: [{ lastInspectionHours: -80 }] });
  });

  it('is withdrawn with its check-out', async () => {
    await school.checkOut(bookingId, { ...LOW_READINGS, isLowReadingConfirmed: true });

    await school.callOperation(admin, 'undoCheckOut', { bookingId });

    expect(await readAircraft()).toMatchObject({ meterDecreases: [] });
  });
});

it("grounds an aircraft from a pilot's squawk", async () => {
  const { squawkId } = await school.callOperation(pilot, 'reportSquawk', {
    aircraftId,
    description: 'Brakes are soft',
  });

  await school.callOperation(admin, 'updateSquawk', { squawkId, state: 'grounding' });

  expect(await readAircraft()).toMatchObject({ status: 'maintenance' });
  expect(await school.readRecord('squawks', squawkId)).toMatchObject({ state: 'open', isGrounding: true });
});
