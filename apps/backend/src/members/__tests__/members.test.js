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

function updateMember(caller, member, changes) {
  return school.callOperation(caller, 'updateMember', { ...member, memberId: member.id, ...changes });
}

function createMember(caller, fields, requestId) {
  return school.callOperation(caller, 'createMember', { fullName: 'Sam Adler', role: 'pilot', ...fields }, requestId);
}

describe('roles', () => {
  it.each(['pilot', 'student', 'instructor', 'dispatcher'])('keeps a %s from raising their own role', async (role) => {
    const member = await school.addMember({ role });

    expect(await getErrorCode(updateMember(member, member, { role: 'admin' }))).toBe('forbidden');
  });

  it('does not replace the member whose id is the requestId', async () => {
    const request = createMember(admin, {}, admin.id);

    expect(await getErrorCode(request)).toBe('request_id_reused');

    expect(await school.readRecord('members', admin.id)).toMatchObject({ role: 'admin', userId: admin.userId });
  });

  it('ignores a userId in the input', async () => {
    const { memberId } = await createMember(admin, { role: 'admin', userId: pilot.userId });

    expect(await school.readRecord('members', memberId)).toMatchObject({ userId: null });
  });

  it.each([[{ role: 'pilot' }], [{ active: false }]])(
    'refuses %j for the last admin who can sign in',
    async (changes) => {
      await school.addMember({ role: 'admin', userId: null });

      expect(await getErrorCode(updateMember(admin, admin, changes))).toBe('last_admin');
    },
  );

  it('keeps one of two admins who demote themselves concurrently', async () => {
    const admins = [admin, await school.addMember({ role: 'admin' })];

    expect(await listErrorCodes(admins.map((member) => updateMember(member, member, { role: 'pilot' })))).toEqual([
      'last_admin',
    ]);
  });
});

describe('unique values', () => {
  it.each([
    ['duplicate_email', { email: 'sam@example.com' }, { email: ' SAM@example.com ' }],
    ['duplicate_account_no', { billingAccountNo: '123' }, { billingAccountNo: '123' }],
  ])('gives one of two simultaneous admins %s', async (code, firstFields, secondFields) => {
    const otherAdmin = await school.addMember({ role: 'admin' });

    expect(await listErrorCodes([createMember(admin, firstFields), createMember(otherAdmin, secondFields)])).toEqual([
      code,
    ]);
  });

  it('treats 00123 and 123 as different account numbers', async () => {
    await createMember(admin, { billingAccountNo: '123' });

    expect(await getErrorCode(createMember(admin, { billingAccountNo: '00123' }))).toBeNull();
  });
});

describe('updateMember', () => {
  it('lists the future bookings before a deactivation', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });

    await expect(updateMember(admin, pilot, { active: false })).rejects.toMatchObject({
      code: 'bookings_affected',
      details: { bookings: [{ id: bookingId }] },
    });
  });

  it.each([
    [true, 'cancelled'],
    [false, 'confirmed'],
  ])('with shouldCancel=%s leaves a reviewed booking %s', async (shouldCancel, status) => {
    const bookingId = await school.addBooking(pilot, { aircraftId });

    await updateMember(admin, pilot, { active: false, affectedBookings: { bookingIds: [bookingId], shouldCancel } });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status });
  });

  it('removes a demoted instructor from the instructor list', async () => {
    await updateMember(admin, instructor, { role: 'pilot' });

    expect(await school.listRecords('instructors')).toEqual([]);
  });

  it('keeps the currency summary', async () => {
    await updateMember(admin, pilot, { fullName: 'Maya Lee' });

    expect(await school.readRecord('memberProfiles', pilot.id)).toMatchObject({
      fullName: 'Maya Lee',
      currency: { medicalClass: 'third' },
    });
  });

  it('never changes the address of the Auth user', async () => {
    const member = await school.addMember({ password: 'correct-horse' });

    await updateMember(admin, member, { email: 'new@example.com' });

    expect((await services.auth.getUser(member.userId)).email).toBe(member.email);
  });
});
