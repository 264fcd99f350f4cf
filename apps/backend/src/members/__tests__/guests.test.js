import { listEmails } from '@ramplight/fakes/clients';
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

  it('needs their own account number once they are a member', async () => {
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
