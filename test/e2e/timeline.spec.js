import { expect, expectAccessible, test } from './fixtures.js';
import { formatDate } from '@ramplight/domain';

const TABLET_VIEWPORT = { width: 1180, height: 820 };
const FLEET_TYPES = [
  ...Array(3).fill('Cessna 172'),
  ...Array(2).fill('Piper PA-28'),
  'DA40',
  'Cessna 182',
  'Seminole',
  'Citabria',
];
const PILOT_NAMES = ['Hana Sato', 'Maximiliana Featherstonehaugh', 'Wendy Wommack', 'Émile Müller', '山田 太郎'];

/** Adds 9 aircraft and a simulator, each with a booking at opening and one until closing tomorrow. */
async function addBusyFleet(school) {
  for (const [index, type] of [...FLEET_TYPES, 'Redbird'].entries()) {
    const { id } = await school.addAircraft({
      registration: `N${100 + index}WM`,
      type,
      aircraftClass: type === 'Redbird' ? 'simulator' : 'asel',
    });
    const pilot = await school.addPilot({ fullName: PILOT_NAMES[index % PILOT_NAMES.length] });
    await school.addBooking(pilot, { aircraftId: id, ...school.getInterval('07:00', index < 5 ? '09:00' : '08:30') });
    await school.addBooking(pilot, {
      aircraftId: id,
      ...school.getInterval('16:00', '19:00'),
      destination: 'Steamboat Springs',
    });
  }
}

async function openTomorrow(app, member) {
  await app.signIn(member);
  await app.tapButton('Next day');
}

test('full-day timeline: every flight of 10 aircraft is in view between the safe areas', async ({
  app,
  school,
  dispatcher,
}) => {
  await addBusyFleet(school);
  await app.emulateSafeAreas();

  await openTomorrow(app, dispatcher);

  const blocks = app.page.getByRole('button', { name: /Confirmed$/ });
  await expect(blocks).toHaveCount(20);
  for (const block of await blocks.all()) {
    await expect(block).toBeInViewport({ ratio: 0.99 });
  }
  await expectAccessible(app);
});

test('full-day timeline: no block cuts its text', async ({ app, school, dispatcher }) => {
  await addBusyFleet(school);
  await openTomorrow(app, dispatcher);
  await expect(app.getText('Sato')).toBeVisible();

  const cutTexts = await app.page
    .locator('[aria-label$="Confirmed"] [dir]')
    .evaluateAll((lines) =>
      lines.filter((line) => line.scrollWidth > line.clientWidth).map((line) => line.textContent),
    );

  expect(cutTexts).toEqual([]);
});

test('full-day timeline: a tap just beside a 30-minute block opens it', async ({
  app,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '10:30') });
  await openTomorrow(app, dispatcher);
  const { x, y, height } = await app.getButton(/^Maya Chen/).boundingBox();

  await app.page.touchscreen.tap(x - 8, y + height / 2);

  await expect(app.getControl('dialog', 'Maya Chen')).toBeVisible();
});

test('full-day timeline: the day widens to an early flight', async ({ app, school, aircraft, pilot, dispatcher }) => {
  await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('04:30', '06:00') });

  await openTomorrow(app, dispatcher);

  await expect(app.getButton(/^Maya Chen/)).toBeInViewport({ ratio: 0.99 });
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('full-day timeline: a lesson is on its aircraft and on its instructor', async ({
    app,
    school,
    aircraft,
    pilot,
    instructor,
    dispatcher,
  }) => {
    await school.addBooking(pilot, { aircraftId: aircraft.id, instructorId: instructor.id });

    await openTomorrow(app, dispatcher);

    await expect(app.getButton(/^Maya Chen, N172SP/)).toBeVisible();
    await expect(app.getButton(/^Maya Chen, D. Ortiz/)).toBeVisible();
  });

  test('week view: the board shows how full each aircraft is, and opens a day', async ({
    app,
    school,
    aircraft,
    pilot,
    dispatcher,
  }) => {
    await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '13:00', 2) });
    await app.signIn(dispatcher);

    await app.tapTab('Week');
    await app.tapButton(`N172SP, ${formatDate(school.getDate(2))}: 25% booked`);

    await expect(app.getButton(/^Maya Chen, N172SP/)).toBeVisible();
  });

  test('a person opens beside the list of people', async ({ app, pilot, dispatcher }) => {
    await app.signIn(dispatcher);
    await app.tapTab('People');

    await app.tapButton(/^Maya Chen/);

    await expect(app.getText(pilot.email)).toBeVisible();
    await expect(app.getButton(/^Noor Haddad/)).toBeVisible();
  });
});

test('a board that is first drawn under another screen opens on the opening hours', async ({ app, school }) => {
  await app.signIn(school.admin);
  await app.tapButton('Next day');
  await app.tapButton(/^Finish setting up/);
  const { id: aircraftId } = await school.addAircraft();
  await school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('17:00', '19:00') });
  await expect(app.getButton(/^Add your aircraft Done/)).toBeVisible();

  await app.tapButton('Back');

  await expect(app.getButton(/^Maya Chen, N172SP/)).toBeInViewport();
});
