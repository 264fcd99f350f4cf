import { expect, expectAccessible, test } from './fixtures.js';

const TABS_BY_ROLE = {
  pilot: ['Home', 'Book', 'Schedule', 'Currency', 'More'],
  admin: ['Dispatch', 'Book', 'Aircraft', 'People', 'More'],
};

for (const [role, colorScheme] of [
  ['pilot', 'light'],
  ['pilot', 'dark'],
  ['admin', 'light'],
  ['admin', 'dark'],
]) {
  test(`accessibility: each tab of the ${role} in ${colorScheme}`, async ({ app, school, aircraft, pilot }) => {
    await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('15:00', '17:00', 0) });
    await app.page.emulateMedia({ colorScheme });
    await app.signIn(role === 'admin' ? school.admin : pilot);

    for (const name of TABS_BY_ROLE[role]) {
      await app.tapTab(name);
      await expect(app.page.getByRole('progressbar')).toHaveCount(0);
      await expectAccessible(app);
    }
  });
}
