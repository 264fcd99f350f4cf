import { text } from 'node:stream/consumers';
import { expect, expectAccessible, test } from './fixtures.js';

async function openFile(app, school, lines) {
  await app.signIn(school.admin);
  await app.openFromMore('Import people');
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
