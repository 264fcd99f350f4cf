import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, pilot, instructor, student;

beforeEach(async () => {
  ({ school, admin, pilot, instructor } = await createScenario(services));
  student = await school.addMember({ role: 'student' });
});

const buildValues = () => ({ text: 'Runway 8 is closed', audience: 'everyone', lastDate: school.getDate(3) });
const saveAnnouncement = (input) => school.callOperation(admin, 'saveAnnouncement', { ...buildValues(), ...input });
const listRecipientIds = async () => (await school.listRecords('notifications')).map(({ memberId }) => memberId).sort();

it('notifies nobody unless it is to be e-mailed', async () => {
  await saveAnnouncement();

  expect(await listRecipientIds()).toEqual([]);
});

it.each([
  ['everyone', () => [pilot, instructor, student]],
  ['students', () => [student]],
  ['instructors', () => [instructor]],
])('for %s notifies its active members who have a login', async (audience, listExpectedMembers) => {
  await school.addMember({ role: 'student', userId: null });
  await school.addMember({ role: 'instructor', active: false });

  await saveAnnouncement({ audience, shouldEmail: true });

  expect(await listRecipientIds()).toEqual(
    listExpectedMembers()
      .map(({ id }) => id)
      .sort(),
  );
});

it('refuses an end date that has passed', async () => {
  expect(await getErrorCode(saveAnnouncement({ lastDate: school.getDate(-1) }))).toBe('end_date_passed');
});

it('keeps both of two edits to different fields', async () => {
  const { announcementId } = await saveAnnouncement();
  const edit = { announcementId, openedValues: buildValues() };

  await saveAnnouncement({ ...edit, text: 'Runway 26 is closed' });
  await saveAnnouncement({ ...edit, lastDate: school.getDate(5) });

  expect(await school.listRecords('announcements')).toMatchObject([
    { text: 'Runway 26 is closed', lastDate: school.getDate(5) },
  ]);
});
