import { listEmails } from '@ramplight/fakes/clients';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { sendNotificationEmail } from '../../notifications/sendNotificationEmail.js';
import { captureDomainError } from '../../requests/captureDomainError.js';
const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, dispatcher;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services, { phone: '555-0100' }));
  dispatcher = await school.addMember({ role: 'dispatcher' });
});

describe('a guest', () => {
  let guest, bookingId;

  const saveGuestAccount = () =>
    school.callOperation(admin, 'saveBillingLink', { isEnabled: false, guestAccountNo: 'GUESTS' });

  beforeEach(async () => {
    const { memberId } = await school.callOperation(dispatcher, 'saveGuest', {
      fullName: 'Gil Ward',
      phone: '555-0199',
      email: `${school.id}@example.com`,
    });
    guest = await school.readRecord('members', memberId);
    bookingId = await school.addBooking(dispatcher, { memberId, aircraftId, instructorId: instructor.id });
  });

  it("gets a confirmation with the school's phone number and no link", async () => {
    await sendNotificationEmail(school.context, {
      orgId: school.id,
      notificationId: (await listNotifications(school, guest))[0].id,
    });

    const [{ subject, text }] = await listEmails(guest.email);
    expect(subject).toBe('Cedar Ridge Aviation: New booking');
    expect(text).toMatch(/Thu, Mar 11, 10:00 AM[^]*555-0100\.\s*$/);
    expect(text).not.toContain('http');
  });

  it('is billed to the guest account', async () => {
    await saveGuestAccount();

    await school.completeFlight(bookingId);

    expect(await school.readRecord('flightCharges', bookingId)).toMatchObject({ accountNo: 'GUESTS' });
  });

  it('needs their own account number once they are a member, and keeps their bookings', async () => {
    await saveGuestAccount();

    await school.callOperation(dispatcher, 'setGuest', { memberId: guest.id, isGuest: false });

    expect(await getErrorCode(school.completeFlight(bookingId))).toBe('account_no_missing');
  });

  it('has contact details that a dispatcher can edit, unlike a member', async () => {
    const editPhone = ({ id, fullName }) =>
      getErrorCode(school.callOperation(dispatcher, 'saveGuest', { memberId: id, fullName, phone: '555-0111' }));

    expect([await editPhone(guest), await editPhone(pilot)]).toEqual([null, 'not_a_guest']);
  });

  it('cannot be a member who has a login', async () => {
    expect(await getErrorCode(school.callOperation(admin, 'setGuest', { memberId: pilot.id, isGuest: true }))).toBe(
      'forbidden',
    );
  });

  it('is not added under a known address, whose owner is named', async () => {
    const error = await captureDomainError(
      school.callOperation(dispatcher, 'saveGuest', { fullName: 'M. Chen', email: pilot.email }),
    );

    expect(error).toMatchObject({ code: 'duplicate_email', details: { otherMemberId: pilot.id } });
  });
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

  it('is told, and can book again when it is lifted', async () => {
    await school.callOperation(dispatcher, 'setHold', { memberId: pilot.id, reason: null });

    expect(await listNotifications(school, pilot)).toHaveLength(2);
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
