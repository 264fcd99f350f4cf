import { text } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import { buildWorkbook } from '../../apps/backend/test/buildWorkbook.js';
import { expect, expectAccessible, PASSWORD, test } from './fixtures.js';

async function openFile(app, school, lines) {
  await app.signIn(school.admin);
  await app.openFromMore('Import');
  await app.pickCsvFile(lines.join('\r\n'));
}

test('acceptance 10: a duplicate account number blocks the import until its row is fixed', async ({ app, school }) => {
  await openFile(app, school, ['Name,Account No.', 'Maya Chen,10231', 'Alex Novak,10231']);
  await app.tapButton('Continue');

  await expect(app.getText('Account number 10231 is also on row 2.')).toBeVisible();
  await expect(app.getButton('Fix 1 row to import')).toBeDisabled();
  expect(await school.listRecords('members')).toHaveLength(1);
  await expectAccessible(app);

  await app.tapButton('Fix');
  await app.fillField('Account number', '10232');
  await app.tapButton('Save row');
  await app.tapButton('Import 2 people');

  await expect(app.getText('2 people imported')).toBeVisible();
  expect(await school.listRecords('members')).toContainEqual(
    expect.objectContaining({ fullName: 'Alex Novak', billingAccountNo: '10232' }),
  );
});

test('the import asks when day and month cannot be told apart', async ({ app, school }) => {
  await openFile(app, school, ['Name,Medical expires', 'Maya Chen,05/04/2030']);
  await expect(app.getButton('Answer the date question')).toBeDisabled();

  await app.chooseOption('April 5');
  await app.tapButton('Continue');

  await expect(app.getText('Pilot · Medical through Apr 5, 2030')).toBeVisible();
});

test('the member export keeps a formula as text', async ({ app, school }) => {
  await school.addMember({ fullName: '=SUM(A1)' });
  await app.signIn(school.admin);
  await app.openFromMore('Export');

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton('Share people as CSV')]);

  expect(await text(await download.createReadStream())).toContain(`"'=SUM(A1)"`);
});

test('organization import: three files give a working schedule with no typing', async ({ app, secondApp, school }) => {
  const date = school.getDate(1);
  await app.signIn(school.admin);
  await app.tapButton(/^Finish setting up/);

  await app.tapButton(/^Import aircraft/);
  await app.pickFile(
    'fleet.xlsx',
    buildWorkbook({
      Notes: [['Fleet list']],
      Fleet: [
        ['Tail number', 'Make', 'Model', 'Class', 'Rate code', 'Hobbs', 'Tach', 'Colour'],
        ['N172SP', 'Cessna', '172', 'ASEL', 'C172', 1200, 980, 'White'],
        ['N4521L', 'Piper', 'Archer', 'ASEL', 'PA28', 3412.6, 2980.1, 'Red'],
      ],
    }),
  );
  await expect(app.getText('Colour')).toBeVisible();
  await app.tapButton('Continue');
  await app.tapButton('Import 2 aircraft');

  await app.tapButton('Import people next');
  await app.pickCsvFile(
    [
      'First Name,Last Name,Role,Instructor,Account,Medical Expiration,Last FAA Flight Review',
      `Rosa,Marin,Flyer,No,9001,${school.getDate(400)},${school.getDate(-30)}`,
      `Ines,Wu,Flyer,No,9002,${school.getDate(400)},${school.getDate(-30)}`,
      `Thomas,Ek,"Instructor,Staff",Yes,9003,${school.getDate(200)},${school.getDate(-30)}`,
    ].join('\n'),
  );
  await app.tapButton('Continue');
  await app.tapButton('Choose for Flyer');
  await app.chooseOption('Pilot');
  await app.tapButton('Import 3 people');

  await app.tapButton('Import bookings next');
  await app.pickCsvFile(
    [
      'Date,Start,End,Aircraft,Customer,CFI',
      `${date},8:00 AM,9:45 AM,N172SP,"Marin, Rosa",Tom Ek`,
      `${date},9:45 AM,11:30 AM,N172SP,Ines Wu,Tom Ek`,
      `${date},1:00 PM,3:00 PM,N4521L,Rosa Marin,`,
      `${school.getDate(-3)},1:00 PM,3:00 PM,N4521L,Rosa Marin,`,
    ].join('\n'),
  );
  await app.tapButton('Continue');
  await expect(app.getText('Left out: 1 past')).toBeVisible();
  await app.tapButton('Choose for Tom Ek');
  await app.chooseOption('Thomas Ek');
  await expect(app.getText('2 bookings are rounded to the half hour')).toBeVisible();
  await expectAccessible(app);
  await app.tapButton('Import 3 bookings');
  await expect(app.getText('3 bookings imported')).toBeVisible();

  await secondApp.signIn(await school.addMember({ role: 'dispatcher', password: PASSWORD }));
  await secondApp.tapButton('Next day');
  await expect(secondApp.getButton(/^Ines Wu, N172SP, 9:30/).first()).toBeVisible();
});

test('a large schedule is imported in parts from one screen', async ({ app, school, aircraft, pilot }) => {
  const lines = range(1, 42).flatMap((dayOffset) =>
    range(8, 18).map(
      (hour) => `${school.getDate(dayOffset)},${hour}:00,${hour}:30,${aircraft.registration},${pilot.email}`,
    ),
  );
  await app.signIn(school.admin);
  await app.openFromMore('Import');
  await app.tapTab('Bookings');
  await app.pickCsvFile(['Date,Start,End,Aircraft,Email', ...lines].join('\n'));
  await app.tapButton('Continue');

  await app.tapButton('Import 400 bookings');
  await app.getButton('Import 10 bookings').tap({ timeout: 90_000 });

  await expect(app.getText('410 bookings imported')).toBeVisible();
});
