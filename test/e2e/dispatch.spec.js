import { addBookingFromNow } from '../support/morningSchool.js';
import { BILLING_TIMEOUT, enableBilling, expect, expectAccessible, test } from './fixtures.js';

async function checkInFromBoard(app) {
  await app.tapButton(/^Maya Chen.*Checked out$/);
  await app.tapButton('Check in');
  await app.fillField('Hobbs in', '1201,5');
  await app.fillField('Tach in', '981.2');
  await app.tapButton('Check in');
  await expect(app.getButton(/^Maya Chen, .*Completed/)).toBeVisible();
}

test('acceptance 7: a flight is checked out in 3 taps, checked in, and sent to billing', async ({
  app,
  services,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  const endpoint = await enableBilling(school);
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
  const syncStates = new Set();
  const unsubscribe = services.firestore
    .doc(`organizations/${school.id}/bookings/${bookingId}`)
    .onSnapshot((snapshot) => syncStates.add(snapshot.get('billingSyncState')));
  await app.signIn(dispatcher);

  await app.tapButton(/^Maya Chen/);
  await app.tapButton('Check out');
  await expect(app.getControl('textbox', 'Hobbs out')).toHaveValue('1200.0');
  await app.tapButton('Check out');
  await checkInFromBoard(app);

  await expect.poll(() => [...syncStates], BILLING_TIMEOUT).toEqual(['none', 'pending', 'sent']);
  unsubscribe();
  expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'completed' });
  expect(await school.readRecord('aircraft', aircraft.id)).toMatchObject({ hobbs: 1201.5 });
  expect((await endpoint.readState()).charges.map(({ body }) => body)).toEqual([
    { accountNo: pilot.billingAccountNo, rateCode: 'C172-WET', hobbsTime: 1.5, instructorTime: 0 },
  ]);
});

test('acceptance 8: a billing outage shows "Billing not sent", and Retry sends the flight', async ({
  app,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  const endpoint = await enableBilling(school);
  await endpoint.setBehavior('unavailable');
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
  const readSyncState = async () => (await school.readRecord('bookings', bookingId)).billingSyncState;
  await school.checkOut(bookingId);
  await app.signIn(dispatcher);

  await checkInFromBoard(app);
  await app.tapButton(/Need attention$/);

  await expect(app.getText('Billing not sent')).toBeVisible(BILLING_TIMEOUT);
  expect(await readSyncState()).toBe('failed');
  expect((await endpoint.readState()).requests).toHaveLength(6);
  await expectAccessible(app);

  await endpoint.setBehavior('accept');
  await app.tapButton('Retry');

  await expect.poll(readSyncState, BILLING_TIMEOUT).toBe('sent');
  await expect(app.getText('All clear')).toBeVisible();
});

test('dragging a block to another row and time moves the booking after confirmation', async ({
  app,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  const secondAircraft = await school.addAircraft({ registration: 'N734QD' });
  const bookingId = await school.addBooking(pilot, {
    aircraftId: aircraft.id,
    ...school.getInterval('08:00', '10:00'),
  });
  await app.signIn(dispatcher);
  await app.tapButton('Next day');
  const { x, y, width } = await app.getButton(/^Maya Chen/).boundingBox();

  await app.page.mouse.move(x + 20, y + 20);
  await app.page.mouse.down();
  await expect(app.getText('Free')).toBeVisible();
  await app.page.mouse.move(x + 20 + width / 2, y + 20 + 44, { steps: 10 });
  await expect(app.getText(/^9:00(\sAM)?$/)).toBeVisible();
  await app.page.mouse.up();
  await app.tapButton('Move booking');

  await expect(app.getButton(/^Maya Chen, N734QD, 9:00 – 11:00 AM/)).toBeVisible();
  expect(await school.readRecord('bookings', bookingId)).toMatchObject({ aircraftId: secondAircraft.id });
});

test('an admin sets a missing account number during check-in and the typed readings stay', async ({
  app,
  school,
  aircraft,
}) => {
  const pilotWithoutAccount = await school.addPilot({ billingAccountNo: null });
  await school.checkOut(await addBookingFromNow(school, pilotWithoutAccount, { aircraftId: aircraft.id }));
  await app.signIn(school.admin);
  await app.tapButton(/^Maya Chen/);
  await app.tapButton('Check in');
  await app.fillField('Hobbs in', '1201.5');
  await app.fillField('Tach in', '981.2');
  await expect(app.getButton('Account number needed')).toBeDisabled();

  await app.tapButton('Set account number');
  await app.fillField('Account number', '00123');
  await app.tapButton('Save');
  await app.tapButton('Check in');

  await expect(app.getButton(/^Maya Chen, .*Completed/)).toBeVisible();
});
