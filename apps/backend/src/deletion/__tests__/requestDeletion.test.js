import { listEmails } from '@ramplight/fakes/clients';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { sendNotificationEmail } from '../../notifications/sendNotificationEmail.js';

const services = setUpServices();
let school;
let admin;
let member;

beforeEach(async () => {
  ({ school, admin } = await createScenario(services));
  member = await school.addPilot({ fullName: 'Zelda Quist', phone: '303-555-0177', password: 'correct-horse' });
  await school.callOperation(member, 'requestDeletion');
});

function completeDeletion() {
  return school.callOperation(admin, 'completeDeletion', { memberId: member.id });
}

describe('requestDeletion', () => {
  it('opens a request and notifies the admins', async () => {
    expect(await school.readRecord('deletionRequests', member.id)).toMatchObject({ state: 'open' });
    expect(await listNotifications(school, admin)).toMatchObject([{ title: 'Data deletion requested' }]);
  });

  it('is open to an inactive member', async () => {
    const inactiveMember = await school.addMember({ active: false });

    await school.callOperation(inactiveMember, 'requestDeletion');

    expect(await school.readRecord('deletionRequests', inactiveMember.id)).toMatchObject({ state: 'open' });
  });

  it('is recorded by an admin for a guest', async () => {
    const { memberId } = await school.callOperation(admin, 'saveGuest', { fullName: 'Gil Ward' });

    await school.callOperation(admin, 'recordDeletionRequest', { memberId });

    expect(await school.readRecord('deletionRequests', memberId)).toMatchObject({ state: 'open' });
  });

  it('is e-mailed to an inactive member for whom an admin records it', async () => {
    const inactiveMember = await school.addMember({ active: false });
    await school.callOperation(admin, 'recordDeletionRequest', { memberId: inactiveMember.id });
    const [{ id: notificationId }] = await listNotifications(school, inactiveMember);

    await sendNotificationEmail(school.context, { orgId: school.id, notificationId });

    expect(await listEmails(inactiveMember.email)).toMatchObject([{ subject: 'Your data will be deleted' }]);
  });

  it('cannot be completed once it is withdrawn', async () => {
    await school.callOperation(member, 'withdrawDeletion');

    expect(await getErrorCode(completeDeletion())).toBe('not_found');
  });

  it('cannot be withdrawn once it is completed', async () => {
    await completeDeletion();

    expect(await getErrorCode(school.callOperation(admin, 'removeDeletionRequest', { memberId: member.id }))).toBe(
      'deletion_started',
    );
  });

  it('refuses the last admin', async () => {
    expect(await getErrorCode(school.callOperation(admin, 'requestDeletion'))).toBe('last_admin');
  });
});
