import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, dispatcher;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services, { phone: '555-0100' }));
  dispatcher = await school.addMember({ role: 'dispatcher' });
});

describe('a member on hold', () => {
  let bookingId;

  const laterBooking = () => ({ memberId: pilot.id, aircraftId, ...school.getInterval('14:00', '15:00') });

  beforeEach(async () => {
    bookingId = await school.addBooking(pilot, { aircraftId });
    await school.callOperation(dispatcher, 'setHold', { memberId: pilot.id, reason: 'Unpaid invoice' });
  });

  it('cannot book, while staff can book for them', async () => {
    expect([
      await getErrorCode(school.addBooking(pilot, laterBooking())),
      await getErrorCode(school.addBooking(dispatcher, laterBooking())),
    ]).toEqual(['member_on_hold', null]);
  });

  it('can cancel', async () => {
    expect(await getErrorCode(school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'other' }))).toBeNull();
  });

  it("is checked out only with staff's override", async () => {
    expect([
      await getErrorCode(school.checkOut(bookingId)),
      await getErrorCode(school.checkOut(bookingId, { overrideReason: 'Paid today' })),
    ]).toEqual(['not_eligible', null]);
  });

  it('has a reason that is in no document but their own', async () => {
    const paths = Object.entries(await readAllDocuments(school))
      .filter(([, data]) => JSON.stringify(data).includes('Unpaid'))
      .map(([path]) => path);

    expect(paths).toEqual([`organizations/${school.id}/members/${pilot.id}`]);
  });

  it('is told when it is lifted', async () => {
    await school.callOperation(dispatcher, 'setHold', { memberId: pilot.id, reason: null });

    expect(await listNotifications(school, pilot)).toHaveLength(2);
  });

  it('can book again when it is lifted', async () => {
    await school.callOperation(dispatcher, 'setHold', { memberId: pilot.id, reason: null });
    expect(await getErrorCode(school.addBooking(pilot, laterBooking()))).toBeNull();
  });
});

describe('a hold on whoever checks out', () => {
  async function checkOutOnHold(member, bookingId) {
    await school.callOperation(admin, 'setHold', { memberId: member.id, reason: 'Unpaid invoice' });
    const input = { bookingId, hobbsOut: 1200, tachOut: 980, isEarlyConfirmed: true, overrideReason: 'Agreed' };
    return getErrorCode(school.callOperation(member, 'checkOutBooking', input));
  }

  it("stops an instructor's check-out of a lesson", async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId, instructorId: instructor.id });

    expect(await checkOutOnHold(instructor, bookingId)).toBe('not_eligible');
  });

  it('cannot be overridden by a dispatcher for their own flight', async () => {
    const flyingDispatcher = await school.addPilot({ role: 'dispatcher' });

    expect(await checkOutOnHold(flyingDispatcher, await school.addBooking(flyingDispatcher, { aircraftId }))).toBe(
      'not_eligible',
    );
  });
});
