import {
  createScenario,
  getErrorCode,
  listErrorCodes,
  listEvents,
  listNotifications,
  setUpServices,
} from '../../../test/scenario.js';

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

function callAction(member, operation, input) {
  return school.callOperation(member, operation, { bookingId, ...input });
}

function readBooking() {
  return school.readRecord('bookings', bookingId);
}

describe('rescheduleBooking', () => {
  it('moves a booking over its own slots under the same id', async () => {
    const interval = school.getInterval('10:30', '12:30');

    await callAction(pilot, 'rescheduleBooking', interval);

    expect(await school.listRecords('bookings')).toMatchObject([{ id: bookingId, ...interval }]);
    expect(await listEvents(school, bookingId)).toMatchObject([
      { kind: 'created' },
      { kind: 'rescheduled', details: { isLate: false } },
    ]);
  });

  it('frees the previous time', async () => {
    await callAction(pilot, 'rescheduleBooking', school.getInterval('14:00', '16:00'));

    expect(await getErrorCode(school.addBooking(await school.addPilot(), { aircraftId }))).toBeNull();
  });

  it('refuses a taken time', async () => {
    await school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('14:00', '16:00') });

    expect(await getErrorCode(callAction(pilot, 'rescheduleBooking', school.getInterval('13:00', '15:00')))).toBe(
      'slot_taken',
    );
  });

  it('marks a move inside the notice period as late', async () => {
    school.now = school.getInstant('05:00');

    await callAction(pilot, 'rescheduleBooking', school.getInterval('10:00', '12:00', 5));

    expect((await listEvents(school, bookingId)).at(-1).details.isLate).toBe(true);
  });

  it('does not let a student drop the instructor', async () => {
    const student = await school.addPilot({ role: 'student' });
    const interval = school.getInterval('14:00', '16:00');
    bookingId = await school.addBooking(student, { aircraftId, instructorId: instructor.id, ...interval });

    expect(await getErrorCode(callAction(student, 'rescheduleBooking', { ...interval, instructorId: null }))).toBe(
      'not_eligible',
    );
  });
});

describe('cancelBooking', () => {
  it('flags a cancellation 5 hours ahead as late and frees the slots', async () => {
    school.now = school.getInstant('05:00');

    await callAction(pilot, 'cancelBooking', { reason: 'illness' });

    expect(await readBooking()).toMatchObject({
      status: 'cancelled',
      cancelReason: 'illness',
      lateCancel: true,
      lateCancelWaived: false,
    });
    expect(await school.listRecords('slots')).toEqual([]);
  });

  it('lets staff waive a late cancellation', async () => {
    school.now = school.getInstant('05:00');
    await callAction(pilot, 'cancelBooking', { reason: 'illness' });

    await callAction(admin, 'waiveLateCancel');

    expect(await readBooking()).toMatchObject({ lateCancelWaived: true });
  });

  it('does not let a pilot waive', async () => {
    expect(await getErrorCode(callAction(pilot, 'cancelBooking', { reason: 'other', shouldWaive: true }))).toBe(
      'forbidden',
    );
  });

  it("refuses another pilot who reuses the id of the booking's event as requestId", async () => {
    const request = school.callOperation(
      await school.addMember(),
      'cancelBooking',
      { bookingId, reason: 'other' },
      bookingId,
    );

    expect(await getErrorCode(request)).toBe('request_id_reused');
  });
});

describe('with an approval step', () => {
  beforeEach(async () => {
    await school.callOperation(admin, 'updateOrganization', { ...school.organization, requiresApproval: true });
    bookingId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('14:00', '16:00') });
  });

  it('holds the slots of a request', async () => {
    const request = school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('14:00', '16:00') });

    expect(await getErrorCode(request)).toBe('slot_taken');
  });

  it.each([
    ['approveBooking', 'confirmed'],
    ['declineBooking', 'cancelled'],
  ])('%s makes a request %s', async (operation, status) => {
    await callAction(admin, operation);

    expect(await readBooking()).toMatchObject({ status, lateCancel: false });
  });

  it("needs approval again after a pilot's reschedule", async () => {
    await callAction(admin, 'approveBooking');

    await callAction(pilot, 'rescheduleBooking', school.getInterval('16:00', '18:00'));

    expect(await readBooking()).toMatchObject({ status: 'requested' });
  });

  it('checks eligibility again at approval', async () => {
    await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { status: 'maintenance' } });

    expect(await getErrorCode(callAction(admin, 'approveBooking'))).toBe('not_eligible');
  });
});

describe('staff actions', () => {
  it('frees the slots of a no-show', async () => {
    school.now = school.getInstant('10:30');

    await callAction(admin, 'markNoShow');

    expect(await readBooking()).toMatchObject({ status: 'no_show' });
    expect(await school.listRecords('slots')).toEqual([]);
  });

  it('lets one of two concurrent dispatchers succeed and refuses the other', async () => {
    const dispatcher = await school.addMember({ role: 'dispatcher' });

    const errorCodes = await listErrorCodes([
      school.checkOut(bookingId, { expectedRevision: 1 }),
      callAction(dispatcher, 'cancelBooking', { reason: 'weather', expectedRevision: 1 }),
    ]);

    expect(errorCodes).toEqual(['booking_changed']);
    expect(await listEvents(school, bookingId)).toHaveLength(2);
  });

  it.each([
    'approveBooking',
    'declineBooking',
    'checkOutBooking',
    'undoCheckOut',
    'checkInBooking',
    'extendBooking',
    'rescheduleBooking',
    'reassignBooking',
    'markNoShow',
    'cancelBooking',
    'correctReadings',
    'waiveLateCancel',
  ])('refuses %s on a no-show', async (operation) => {
    school.now = school.getInstant('10:30');
    await callAction(admin, 'markNoShow');

    expect(
      await getErrorCode(callAction(admin, operation, { reason: 'other', ...school.getInterval('14:00', '16:00') })),
    ).toBe('invalid_transition');
  });
});

describe('applyReplacements', () => {
  it('moves the bookings that it can and reports the others', async () => {
    const spareAircraft = await school.addAircraft({ registration: 'N734KT' });
    const laterBookingId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('14:00', '16:00') });
    await school.addBooking(await school.addPilot(), { aircraftId: spareAircraft.id });
    const replacements = [bookingId, laterBookingId].map((id) => ({ bookingId: id, aircraftId: spareAircraft.id }));

    const { results } = await school.callOperation(admin, 'applyReplacements', { replacements });

    expect(results).toMatchObject([{ error: { code: 'slot_taken' } }, { error: null }]);
    expect(await listNotifications(school, pilot)).toMatchObject([
      { title: 'Aircraft changed', target: { bookingId: laterBookingId } },
    ]);
  });

  it('refuses two replacements for one booking', async () => {
    const replacements = [
      { bookingId, instructorId: instructor.id },
      { bookingId, aircraftId: null },
    ];

    expect(await getErrorCode(school.callOperation(admin, 'applyReplacements', { replacements }))).toBe(
      'invalid_input',
    );
  });
});
