import { listInspectionStatuses } from '@ramplight/domain';
import { createScenario, getErrorCode, listErrorCodes, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function callOnAircraft(operation, input, member = admin) {
  return school.callOperation(member, operation, { aircraftId, ...input });
}

function readAircraft() {
  return school.readRecord('aircraft', aircraftId);
}

describe('aircraft', () => {
  it('creates one of two simultaneous aircraft whose registrations differ in case and spacing', async () => {
    expect(
      await listErrorCodes(['N734KT', 'n 734-kt'].map((registration) => school.addAircraft({ registration }))),
    ).toEqual(['duplicate_registration']);
  });

  it('lists the future bookings before a retirement', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });

    await expect(callOnAircraft('updateAircraft', { changes: { status: 'retired' } })).rejects.toMatchObject({
      code: 'bookings_affected',
      details: { bookings: [{ id: bookingId }] },
    });
  });

  it('refuses a meter reset during a check-out', async () => {
    await school.checkOut(await school.addBooking(pilot, { aircraftId }));

    expect(await getErrorCode(callOnAircraft('resetMeter', { meter: 'hobbs', reading: 0 }))).toBe(
      'aircraft_checked_out',
    );
  });
});

describe('squawks', () => {
  const reportSquawk = (member, isGrounding) =>
    callOnAircraft('reportSquawk', { description: 'Oil leak', isGrounding }, member);

  it("leaves the aircraft available after a pilot's report", async () => {
    await reportSquawk(pilot, false);

    expect(await school.listRecords('squawks')).toMatchObject([{ state: 'open', description: 'Oil leak' }]);
    expect(await readAircraft()).toMatchObject({ status: 'available' });
  });

  it('does not let a pilot ground the aircraft', async () => {
    expect(await getErrorCode(reportSquawk(pilot, true))).toBe('forbidden');
  });

  it('lets an instructor ground the aircraft', async () => {
    await reportSquawk(instructor, true);

    expect(await readAircraft()).toMatchObject({ status: 'maintenance' });
  });

  it.each([
    ['returnToService', {}],
    ['updateAircraft', { changes: { status: 'available' } }],
  ])('refuses %s while a grounding squawk is open', async (operation, input) => {
    await reportSquawk(admin, true);

    expect(await getErrorCode(callOnAircraft(operation, input))).toBe('grounding_squawk_open');
  });

  it.each(['deferred', 'resolved'])('returns the aircraft to service when its squawk is %s', async (state) => {
    const { squawkId } = await reportSquawk(admin, true);

    await school.callOperation(admin, 'updateSquawk', { squawkId, state, shouldReturnToService: true });

    expect(await readAircraft()).toMatchObject({ status: 'available' });
  });
});

describe('inspections', () => {
  const saveInspection = (input) =>
    callOnAircraft('saveInspection', {
      kind: 'hundred_hour',
      label: '100-hour',
      basis: 'tach',
      interval: 100,
      isRequired: true,
      ...input,
    });
  const readStatuses = async () => listInspectionStatuses(await readAircraft(), school.getDate());

  it.each([
    [true, 'inspection_overdue'],
    [false, null],
  ])('answers a check-out with an overdue inspection and isRequired=%s with %s', async (isRequired, expected) => {
    const bookingId = await school.addBooking(pilot, { aircraftId });
    await saveInspection({ lastInspectionHours: 875, isRequired });

    expect(await getErrorCode(school.checkOut(bookingId, { overrideReason: 'Short flight' }))).toBe(expected);
  });

  it.each([
    ['hundred_hour', 1075],
    ['custom', 1080],
  ])('makes a %s inspection that was due at 975 and done at 980 due at %s', async (kind, dueHours) => {
    const { inspectionId } = await saveInspection({ kind, lastInspectionHours: 875 });

    await saveInspection({ kind, inspectionId, lastInspectionHours: 980, isNewSignOff: true });

    expect(await readStatuses()).toMatchObject([{ dueHours }]);
  });

  it('keeps the remaining hours when the tach is replaced', async () => {
    await saveInspection({ lastInspectionHours: 900 });

    await callOnAircraft('resetMeter', { meter: 'tach', reading: 0 });

    expect(await readStatuses()).toMatchObject([{ remainingHours: 20 }]);
  });

  it('can be edited after the tach is replaced', async () => {
    const { inspectionId } = await saveInspection({ lastInspectionHours: 900 });
    await callOnAircraft('resetMeter', { meter: 'tach', reading: 0 });
    const [inspection] = (await readAircraft()).inspections;

    await saveInspection({ ...inspection, inspectionId, isRequired: false });

    expect(await readStatuses()).toMatchObject([{ remainingHours: 20, isRequired: false }]);
  });

  it('is not restored by an edit after its deletion', async () => {
    const { inspectionId } = await saveInspection({ lastInspectionHours: 900 });
    await callOnAircraft('deleteInspection', { inspectionId });

    expect(await getErrorCode(saveInspection({ inspectionId, lastInspectionHours: 900 }))).toBe('not_found');
  });
});
