import { range } from 'es-toolkit';
import { takeErrorLog } from '../../../test/errorLog.js';
import { commitRows, previewCsv } from '../../../test/importCsv.js';
import { createScenario, listNotifications, NOW, setUpServices } from '../../../test/scenario.js';
import { School } from '../../../test/School.js';
import { runCurrencyJob } from '../runCurrencyJob.js';

const services = setUpServices();
let school;
let instructor;

beforeEach(async () => {
  ({ school, instructor } = await createScenario(services));
});

// The job visits every organization of the project.
afterEach(() => services.firestore.recursiveDelete(services.firestore.collection('organizations')));

async function runJobOnDays(dayOffsets) {
  for (const dayOffset of dayOffsets) {
    await runCurrencyJob({ ...services, now: school.getInstant('07:00', dayOffset) });
  }
}

async function listReminderTitles(member) {
  const notifications = await listNotifications(school, member);
  return notifications.sort((first, second) => first.createdAt - second.createdAt).map(({ title }) => title);
}

describe('runCurrencyJob', () => {
  it('reminds once at 30 days, at 7 days and on the day', async () => {
    const pilot = await school.addPilot({ medicalExpiresAt: school.getDate(31) });

    await runJobOnDays([0, 1, 1, 2, 23, 24, 25, 31, 31, 32]);

    expect(await listReminderTitles(pilot)).toEqual([
      'Medical expires in 30 days',
      'Medical expires in 7 days',
      'Medical expires today',
    ]);
  });

  it('loses no reminder when its day is skipped', async () => {
    const pilot = await school.addPilot({ medicalExpiresAt: school.getDate(31) });

    await runJobOnDays([0, 2, 25, 32]);

    expect(await listReminderTitles(pilot)).toEqual([
      'Medical expires in 29 days',
      'Medical expires in 6 days',
      'Medical expired Apr 10',
    ]);
  });

  it('reminds once when two runs overlap', async () => {
    const pilot = await school.addPilot({ medicalExpiresAt: school.getDate(7) });

    await Promise.all([runJobOnDays([0]), runJobOnDays([0])]);

    expect(await listReminderTitles(pilot)).toEqual(['Medical expires in 7 days']);
  });

  it("uses the organization's local date", async () => {
    school = await School.create(services, { now: NOW, timezone: 'Pacific/Auckland' });
    const pilot = await school.addPilot({ medicalExpiresAt: '2027-03-11' });

    await runCurrencyJob({ ...services, now: Date.parse('2027-03-10T18:00Z') });

    expect(await listReminderTitles(pilot)).toEqual(['Medical expires today']);
  });

  it("clears soloEndorsed when a student's endorsement expires", async () => {
    const student = await school.addMember({ role: 'student' });
    await school.callOperation(instructor, 'recordEndorsement', {
      memberId: student.id,
      aircraftType: 'Cessna 172',
      date: school.getDate(-90),
    });
    expect(await school.readRecord('members', student.id)).toMatchObject({ soloEndorsed: true });

    await runJobOnDays([1]);

    expect(await school.readRecord('members', student.id)).toMatchObject({ soloEndorsed: false });
  });

  it('continues after an organization fails', async () => {
    await services.firestore.doc('organizations/0-first').set({ timezone: 'Invalid/Zone' });
    const pilot = await school.addPilot({ medicalExpiresAt: school.getDate(7) });

    await runJobOnDays([0]);

    expect(await listReminderTitles(pilot)).toEqual(['Medical expires in 7 days']);
    expect(takeErrorLog()).toEqual([expect.stringContaining('Currency job failed: orgId=0-first')]);
  });

  it('reaches the members past the first page', async () => {
    const text = ['Name,Medical expires', ...range(205).map((index) => `Pilot ${index},2027-03-17`)].join('\n');
    await commitRows(school, await previewCsv(school, text));

    await runJobOnDays([0]);

    expect(await school.listRecords('notifications')).toHaveLength(205);
  });
});
