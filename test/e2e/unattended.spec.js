import { addBookingFromNow } from '../support/morningSchool.js';
import {
  BILLING_TIMEOUT,
  enableBilling,
  expect,
  expectAccessible,
  openConfirmForTomorrow,
  PASSWORD,
  test,
  waitForEmail,
} from './fixtures.js';

function expectCharges(endpoint, expectedBodies) {
  const listBodies = async () => (await endpoint.readState()).charges.map(({ body }) => body);
  return expect.poll(listBodies, BILLING_TIMEOUT).toMatchObject(expectedBodies);
}

async function checkIn(app) {
  await app.tapButton('Check in');
  await app.fillField('Hobbs in', '1201.5');
  await app.fillField('Tach in', '981.2');
  await app.tapButton('Check in');
}

test.describe("a renter's booking that starts within the hour", () => {
  let renter, bookingId;

  test.beforeEach(async ({ school, aircraft }) => {
    renter = await school.addSelfDispatcher({ password: PASSWORD });
    bookingId = await addBookingFromNow(school, renter, { aircraftId: aircraft.id, hourOffset: 0.5 });
    await school.callOperation(school.admin, 'saveKeyInstructions', { aircraftId: aircraft.id, text: 'Key box 3' });
  });

  test('self check-out: 3 taps from Home give the key, and check-in takes it back and bills', async ({
    app,
    school,
    aircraft,
  }) => {
    const endpoint = await enableBilling(school);
    await school.callOperation(renter, 'reportSquawk', { aircraftId: aircraft.id, description: 'Loose visor' });
    await app.signIn(renter);

    await app.tapButton('Check out');
    await app.getControl('checkbox', 'I have read the squawks').tap();
    await app.tapButton('Check out and get the key');

    await expect(app.getText('Key box 3')).toBeVisible();
    await expectAccessible(app);
    await checkIn(app);
    await expect(app.getText('Key box 3')).toBeHidden();
    await expectCharges(endpoint, [{ accountNo: renter.billingAccountNo, hobbsTime: 1.5 }]);
  });

  test("self check-out: an unsafe squawk stops it until the dispatcher's review", async ({
    app,
    secondApp,
    school,
    aircraft,
    dispatcher,
  }) => {
    await school.callOperation(renter, 'reportSquawk', {
      aircraftId: aircraft.id,
      description: 'Soft brake',
      isUnsafe: true,
    });
    await Promise.all([app.signIn(renter), secondApp.signIn(dispatcher)]);
    await app.tapButton('Check out');
    await expect(app.getText('A squawk says this aircraft is unsafe')).toBeVisible();

    await secondApp.tapButton('1 Need attention');
    await secondApp.tapButton('Open aircraft');
    await secondApp.tapButton(/^Soft brake/);
    await secondApp.tapButton('Save');
    await app.tapButton('Check out and get the key');

    await expect(app.getText('Key box 3')).toBeVisible();
    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      status: 'checked_out',
      isSelfDispatched: true,
    });
  });
});

test('discovery flight: a dispatcher books a new guest, who gets a confirmation', async ({
  app,
  school,
  aircraft,
  instructor,
  dispatcher,
}) => {
  const email = `guest-${school.id}@example.com`;
  await app.signIn(dispatcher);
  await app.tapButton('Next day');
  await app.tapButton(`${aircraft.registration} free all day`);

  await app.fillField('Search by name', 'Sam Adler');
  await expect(app.getText('Nobody by that name.')).toBeInViewport();
  await app.tapButton('Add “Sam Adler” as a guest');
  await app.fillField('Phone (optional)', '303-555-0199');
  await app.fillField('E-mail (optional)', email);
  await app.tapButton('Add guest');
  await app.tapButton('Add Dana Ortiz, free at this time');
  await app.tapButton('Book flight');

  await expect(app.getButton(/^Sam Adler, N172SP.*Discovery flight/)).toBeVisible();
  expect((await waitForEmail(email, /./)).text).toContain(instructor.fullName);
});

test('discovery flight: its check-in bills the guest account', async ({
  app,
  school,
  aircraft,
  instructor,
  dispatcher,
}) => {
  const endpoint = await enableBilling(school, { guestAccountNo: 'GUEST' });
  const { memberId } = await school.callOperation(dispatcher, 'saveGuest', { fullName: 'Sam Adler' });
  await school.checkOut(
    await addBookingFromNow(school, dispatcher, { memberId, aircraftId: aircraft.id, instructorId: instructor.id }),
  );
  await app.signIn(dispatcher);
  await app.tapButton(/^Sam Adler/);

  await checkIn(app);

  await expectCharges(endpoint, [{ accountNo: 'GUEST', hobbsTime: 1.5 }]);
});

test('booking limit: Confirm counts ahead, and refuses once another phone takes the last one', async ({
  app,
  school,
  aircraft,
  pilot,
}) => {
  await school.callOperation(school.admin, 'updateOrganization', { ...school.organization, maxSoloBookings: 3 });
  const bookOnDay = (dayOffset) =>
    school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '12:00', dayOffset) });
  await bookOnDay(2);
  await bookOnDay(3);
  await app.signIn(pilot);
  await openConfirmForTomorrow(app, school, aircraft);
  await expect(app.getText('This is solo booking 3 of 3.')).toBeVisible();

  await bookOnDay(4);

  await expect(app.getButton('Booking limit reached')).toBeDisabled();
});
