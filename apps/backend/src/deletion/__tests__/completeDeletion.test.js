import { listEmails } from '@ramplight/fakes/clients';
import { previewCsv } from '../../../test/importCsv.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { readLatestLink } from '../../../test/readLatestLink.js';
import { createScenario, getErrorCode, NOW, setUpServices } from '../../../test/scenario.js';
import { School } from '../../../test/School.js';
import { sendAccountEmail } from '../../accounts/sendAccountEmail.js';
import { hasAnyMembership } from '../../members/memberDocuments.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;
let member;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  member = await school.addPilot({ fullName: 'Zelda Quist', phone: '303-555-0177', password: 'correct-horse' });
  await school.callOperation(member, 'requestDeletion');
});

function completeDeletion() {
  return school.callOperation(admin, 'completeDeletion', { memberId: member.id });
}

async function completeFlight() {
  const bookingId = await school.addBooking(member, { aircraftId, instructorId: instructor.id });
  await school.checkOut(bookingId);
  await school.checkIn(bookingId, { dayLandingCount: 3 });
  return bookingId;
}

/** Puts the member's details into each kind of free text. */
async function addFreeText() {
  const text = `Ask ${member.fullName.toUpperCase()}, ${member.phone} or ${member.email}`;
  for (const author of [member, pilot]) {
    const bookingId = await school.addBooking(author, { aircraftId, ...school.getInterval('14:00', '16:00') });
    await school.callOperation(author, 'cancelBooking', { bookingId, reason: 'other', note: text });
  }
  const { squawkId } = await school.callOperation(member, 'reportSquawk', { aircraftId, description: text });
  await school.callOperation(admin, 'updateSquawk', { squawkId, state: 'deferred', note: text });
  await school.callOperation(admin, 'saveUnavailability', {
    aircraftId,
    label: text,
    ...school.getInterval('18:00', '19:00'),
  });
  await school.callOperation(admin, 'previewImport', {
    fileName: `${member.fullName}.csv`,
    contentBase64: btoa(`Name,Email\n${member.fullName},${member.email}`),
  });
}

async function listPathsWithPersonalData() {
  const values = [member.fullName, member.email, member.phone].map((value) => value.toLowerCase());
  return Object.entries(await readAllDocuments(school))
    .filter(([, data]) => values.some((value) => JSON.stringify(data).toLowerCase().includes(value)))
    .map(([path]) => path);
}

async function listOwnedRecords() {
  const records = await Promise.all(['currencyItems', 'notifications'].map((name) => school.listRecords(name)));
  return records.flat().filter(({ memberId }) => memberId === member.id);
}

describe('completeDeletion', () => {
  it('leaves the name, e-mail and phone in no document or invite', async () => {
    await completeFlight();
    await addFreeText();
    await school.callOperation(admin, 'updateMember', { ...member, memberId: member.id, role: 'instructor' });
    expect(await listPathsWithPersonalData()).toHaveLength(10);

    await completeDeletion();

    expect(await listPathsWithPersonalData()).toEqual([]);
  });

  it("removes an instructor's notification that names them as they were called before", async () => {
    await school.addBooking(member, { aircraftId, instructorId: instructor.id });
    await school.callOperation(admin, 'updateMember', { ...member, memberId: member.id, fullName: 'Zelda Brandt' });

    await completeDeletion();

    expect(JSON.stringify(await school.listRecords('notifications'))).not.toContain('Zelda');
  });

  it('removes their first name and their phone number from a squawk that they wrote', async () => {
    await school.callOperation(member, 'reportSquawk', { aircraftId, description: 'Questions: Zelda, (303) 555-0177' });

    await completeDeletion();

    expect(await school.listRecords('squawks')).toMatchObject([{ description: 'Questions: [removed], [removed]' }]);
  });

  it('tells the member that it is done', async () => {
    await completeDeletion();

    await sendAccountEmail(school.context, { emailId: `${school.id}-${member.id}` });

    expect(await listEmails(member.email)).toMatchObject([{ subject: 'Your Ramplight data was deleted' }]);
  });

  it('leaves no first name in what a dispatcher wrote, or in the notifications that quote it', async () => {
    const text = 'Ask Zelda';
    await school.callOperation(admin, 'updateMember', { ...member, memberId: member.id, role: 'dispatcher' });
    const { squawkId } = await school.callOperation(member, 'reportSquawk', {
      aircraftId,
      description: text,
      isUnsafe: true,
    });
    await school.callOperation(member, 'updateSquawk', { squawkId, state: 'resolved', note: text });
    await school.addBooking(member, { memberId: pilot.id, aircraftId, note: text });
    await school.callOperation(member, 'saveAnnouncement', {
      text,
      audience: 'everyone',
      lastDate: school.getDate(),
      shouldEmail: true,
    });

    await completeDeletion();

    expect(JSON.stringify(await readAllDocuments(school))).not.toContain('Zelda');
  });

  it("redacts key instructions and another member's hold", async () => {
    await school.callOperation(admin, 'saveKeyInstructions', { aircraftId, text: `Call ${member.phone}` });
    await school.callOperation(admin, 'setHold', { memberId: pilot.id, reason: `Owes ${member.fullName}` });

    await completeDeletion();

    expect(await listPathsWithPersonalData()).toEqual([]);
  });

  it("lists an instructor's lessons before it cancels them", async () => {
    await school.callOperation(admin, 'updateMember', { ...member, memberId: member.id, role: 'instructor' });
    const bookingId = await school.addBooking(pilot, { aircraftId, instructorId: member.id });

    await expect(completeDeletion()).rejects.toMatchObject({
      code: 'bookings_affected',
      details: { bookings: [{ id: bookingId }] },
    });
  });

  it('removes the invite that the member accepted', async () => {
    const { id, email } = await school.addMember({ userId: null });
    await school.callOperation(admin, 'inviteMembers', { memberIds: [id] });
    const { token } = await readLatestLink(email);
    await school.callPublicOperation('acceptInvite', { token, password: 'correct-horse' });
    member = await school.readRecord('members', id);
    await school.callOperation(member, 'requestDeletion');

    await completeDeletion();

    expect(await getErrorCode(school.callPublicOperation('getInvite', { token }))).toBe('invite_invalid');
  });

  it('removes the login and the membership', async () => {
    await completeDeletion();

    await expect(services.auth.getUserByEmail(member.email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await hasAnyMembership(services, member.userId)).toBe(false);
  });

  it('keeps the login of a member of another organization', async () => {
    await School.create(services, { now: NOW, admin: { userId: member.userId } });

    await completeDeletion();

    expect((await services.auth.getUser(member.userId)).email).toBe(member.email);
  });

  it('keeps a completed booking whole', async () => {
    const bookingId = await completeFlight();
    const booking = await school.readRecord('bookings', bookingId);

    await completeDeletion();

    expect(await school.readRecord('bookings', bookingId)).toEqual(booking);
  });

  it('releases future bookings', async () => {
    await school.addBooking(member, { aircraftId });

    await completeDeletion();

    expect(await school.listRecords('slots')).toEqual([]);
  });

  it('removes currency items and notifications', async () => {
    await completeFlight();

    await completeDeletion();

    expect(await listOwnedRecords()).toEqual([]);
  });

  it('waits for a flight that is out', async () => {
    await school.checkOut(await school.addBooking(member, { aircraftId }));

    expect(await getErrorCode(completeDeletion())).toBe('member_checked_out');
  });

  it('finishes when it is repeated after an interruption', async () => {
    await addFreeText();
    school.services = { ...services, auth: { deleteUser: () => Promise.reject(new Error('Auth is unreachable')) } };
    await expect(completeDeletion()).rejects.toThrow('Auth is unreachable');
    school.services = services;

    await completeDeletion();

    expect(await listPathsWithPersonalData()).toEqual([]);
    expect(await school.readRecord('deletionRequests', member.id)).toMatchObject({ state: 'done' });
    await expect(services.auth.getUser(member.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});

describe('a deleted member', () => {
  it('leaves their account number free', async () => {
    await completeDeletion();

    expect(
      await getErrorCode(
        school.callOperation(admin, 'setAccountNo', { memberId: pilot.id, billingAccountNo: member.billingAccountNo }),
      ),
    ).toBeNull();
  });

  it('leaves their account number free for an import', async () => {
    await completeDeletion();

    expect((await previewCsv(school, `Name,Account\nZelda Quist,${member.billingAccountNo}`)).rows[0].errors).toEqual(
      [],
    );
  });

  it.each([
    ['admin', 'setAccountNo', { billingAccountNo: '417' }],
    ['admin', 'saveCurrencyItem', { kind: 'flight_review', lastDate: '2027-03-01' }],
    ['instructor', 'recordEndorsement', { aircraftType: 'Cessna 172', date: '2027-03-01' }],
  ])("refuses the %s's %s", async (role, operation, input) => {
    await completeDeletion();

    expect(
      await getErrorCode(
        school.callOperation({ admin, instructor }[role], operation, { ...input, memberId: member.id }),
      ),
    ).toBe('not_found');
  });

  it('cannot be restored by an edit', async () => {
    await completeDeletion();

    expect(await getErrorCode(school.callOperation(admin, 'updateMember', { ...member, memberId: member.id }))).toBe(
      'not_found',
    );
  });
});
