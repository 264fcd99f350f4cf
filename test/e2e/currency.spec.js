import { School } from '../../apps/backend/test/School.js';
import { expect, expectAccessible, PASSWORD, test } from './fixtures.js';

const AMBER_TEXT_COLOR = 'rgb(143, 71, 0)';

test('acceptance 9: a flight review from 23 months and 10 days ago is amber until the end of next month', async ({
  app,
  services,
}) => {
  const now = Date.parse('2027-03-31T16:00Z');
  const school = await School.create(services, { now });
  const pilot = await school.addPilot({ flightReviewDate: '2025-04-20', password: PASSWORD });
  await app.page.clock.setSystemTime(now);
  await app.page.route(/handlePublicRequest/, (route) =>
    route.fulfill({ json: { result: { now } }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.signIn(pilot);

  await app.tapTab('Currency');

  const card = app.getButton(/^Flight review Valid through Apr 30/);
  await expect(card.getByText('30 days')).toHaveCSS('color', AMBER_TEXT_COLOR);
  await expectAccessible(app);
});

test("an instructor's endorsement lets a student who is on Confirm book solo", async ({
  app,
  secondApp,
  school,
  aircraft,
  instructor,
}) => {
  await app.signIn(await school.addPilot({ role: 'student', fullName: 'Lee Kim', password: PASSWORD }));
  await app.tapButton('Book a flight');
  await app.tapButton(/^Book N172SP/);
  await expect(app.getText('Instructor required')).toBeVisible();

  await secondApp.signIn(instructor);
  await secondApp.openFromMore('Students and pilots');
  await secondApp.tapButton(/^Lee Kim/);
  await secondApp.tapButton('Endorse');
  await secondApp.chooseOption(aircraft.type);
  await secondApp.tapButton('Record endorsement');

  await expect(app.getButton('Book flight')).toBeEnabled();
});
