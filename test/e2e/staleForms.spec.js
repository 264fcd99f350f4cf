import { addBookingFromNow } from '../support/morningSchool.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { INSPECTION_PRESETS } from '@ramplight/domain';

async function openMemberForm(app, school) {
  await app.signIn(school.admin);
  await app.tapTab('People');
  await app.tapButton(/^Maya Chen/);
  await app.tapButton('Edit person');
}

function updatePilot(school, pilot, changes) {
  return school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, ...changes });
}

test('stale form: a reschedule is refused once and then keeps the instructor who was assigned meanwhile', async ({
  app,
  school,
  aircraft,
  pilot,
  instructor,
}) => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await app.signIn(pilot);
  await app.tapButton(/^Next flight/);
  await app.tapButton('Reschedule');
  await app.chooseStartTime('11:00 AM');
  await school.callOperation(school.admin, 'reassignBooking', { bookingId, instructorId: instructor.id });
  await app.tapButton('Book N172SP, 11:00 AM – 1:00 PM');

  await app.tapButton('Move booking');

  await expect(app.getText(/Instructor: Dana Ortiz, was None \(solo\)\sYour change was not saved/)).toBeVisible();
  expect(await school.readRecord('bookings', bookingId)).toMatchObject(school.getInterval('10:00', '12:00'));
  await expectAccessible(app);
  await app.tapButton('Move booking');
  await expect(app.getText('Rescheduled from 10:00 AM')).toBeVisible();
  expect(await school.readRecord('bookings', bookingId)).toMatchObject({ instructorId: instructor.id });
});

test('stale form: a check-out is refused after a change of aircraft, and its meters are reloaded', async ({
  app,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  const otherAircraft = await school.addAircraft({ registration: 'N734QD', hobbs: 455.5, tach: 400 });
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
  await app.signIn(dispatcher);
  await app.tapButton(/^Maya Chen, N172SP/);
  await app.tapButton('Check out');
  await expect(app.getControl('textbox', 'Hobbs out')).toHaveValue('1200.0');
  await school.callOperation(school.admin, 'reassignBooking', { bookingId, aircraftId: otherAircraft.id });
  await expect(app.getText(/^Aircraft: N734QD, was N172SP/)).toBeVisible();

  await app.tapButton('Check out');
  await expect(app.getControl('textbox', 'Hobbs out')).toHaveValue('455.5');
  expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'confirmed' });
});

test('stale form: Edit person saves only the phone that was typed', async ({ app, school, pilot }) => {
  await openMemberForm(app, school);
  await app.fillField('Phone', '555-0100');
  await updatePilot(school, pilot, { active: false, billingAccountNo: '777' });

  await app.tapButton('Save person');

  await expect(app.getText('Person saved')).toBeVisible();
  expect(await school.readRecord('members', pilot.id)).toMatchObject({
    active: false,
    billingAccountNo: '777',
    phone: '555-0100',
  });
});

test("stale form: a field that both changed is marked and offers the other's value", async ({ app, school, pilot }) => {
  await openMemberForm(app, school);
  await app.fillField('Phone', '555-0100');
  await updatePilot(school, pilot, { phone: '555-0199' });

  await app.tapButton('Save person');

  await expect(app.getText('Someone else has just changed this.')).toBeVisible();
  await app.tapButton('Use theirs');
  await expect(app.getControl('textbox', 'Phone')).toHaveValue('555-0199');
});

test('stale form: Edit inspection keeps a sign-off', async ({ app, school, aircraft }) => {
  const annual = { aircraftId: aircraft.id, kind: 'annual', ...INSPECTION_PRESETS.annual, isRequired: true };
  const { inspectionId } = await school.callOperation(school.admin, 'saveInspection', {
    ...annual,
    lastDate: school.getDate(-100),
  });
  await app.signIn(school.admin);
  await app.tapTab('Aircraft');
  await app.tapButton(/^N172SP Cessna/);
  await app.tapButton(/^Annual/);
  await app.tapButton('Edit');
  await app.toggleSwitch(/^Required to fly/);
  await school.callOperation(school.admin, 'saveInspection', {
    ...annual,
    inspectionId,
    lastDate: school.getDate(),
    isNewSignOff: true,
  });

  await app.tapButton('Save');

  await expect(app.getText('Inspection saved')).toBeVisible();
  expect((await school.readRecord('aircraft', aircraft.id)).inspections).toMatchObject([
    { lastDate: school.getDate(), isRequired: false },
  ]);
});
