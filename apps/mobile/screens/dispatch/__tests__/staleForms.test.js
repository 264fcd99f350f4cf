import { SLOT_MS } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import {
  addBookingFromNow,
  addInstructor,
  createSchoolWithPilot,
  fillField,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';

// In each test the app has a form open while `dispatcher` changes the booking.

let school, aircraft, pilot, dispatcher;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  dispatcher = await school.addMember({ role: 'dispatcher' });
});

async function openAction(label) {
  await renderApp(school.admin);
  await pressLabel(/^Maya Chen, /);
  await pressText(label);
}

function addLaterBooking() {
  return addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 2 });
}

async function addOpenFlight() {
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
  await school.checkOut(bookingId);
  return bookingId;
}

async function assignInstructor(bookingId) {
  await school.callOperation(dispatcher, 'reassignBooking', {
    bookingId,
    instructorId: (await addInstructor(school)).id,
  });
}

async function expectRefusal(bookingId, expectedFields) {
  await screen.findByText(/Your change was not saved/);
  expect(await school.readRecord('bookings', bookingId)).toMatchObject(expectedFields);
}

it('says what changed when another dispatcher acts first', async () => {
  const bookingId = await addLaterBooking();
  await openAction('Check out');

  await assignInstructor(bookingId);

  expect(await screen.findByText('Instructor: Dana Ortiz, was None (solo)')).toBeOnTheScreen();
});

it('disables a form whose booking was cancelled', async () => {
  const bookingId = await addLaterBooking();
  await openAction('Check out');

  await school.callOperation(dispatcher, 'cancelBooking', { bookingId, reason: 'other' });

  await screen.findByText('This booking is already cancelled');
  expect(screen.getByLabelText('No longer possible')).toBeDisabled();
});

it('refuses Reassign after a change', async () => {
  await school.addAircraft({ registration: 'N734QD', type: 'PA-28' });
  const bookingId = await addLaterBooking();
  await openAction('Reassign');
  await screen.findAllByRole('radio');
  await pressText('N734QD');
  await assignInstructor(bookingId);

  await pressLabel('Reassign');

  await expectRefusal(bookingId, { aircraftId: aircraft.id });
});

it('refuses Cancel after a change', async () => {
  const bookingId = await addLaterBooking();
  await openAction('Cancel');
  await pressText('Illness');
  await assignInstructor(bookingId);

  await pressLabel('Cancel booking');

  await expectRefusal(bookingId, { status: 'confirmed' });
});

it('refuses Approve after a change', async () => {
  await school.callOperation(school.admin, 'updateOrganization', { ...school.organization, requiresApproval: true });
  const bookingId = await addLaterBooking();
  await openAction('Approve');
  await assignInstructor(bookingId);

  await pressLabel('Approve');

  await expectRefusal(bookingId, { status: 'requested' });
});

it('extends once when two people accept the same end', async () => {
  const bookingId = await addOpenFlight();
  const endAt = (await school.readRecord('bookings', bookingId)).endAt + SLOT_MS;
  await openAction('Extend');
  await school.callOperation(dispatcher, 'extendBooking', { bookingId, endAt });
  await screen.findByText('This booking was just extended');

  await pressLabel(/^Extend to/);

  await expectRefusal(bookingId, { endAt });
});

it('says at once that the flight is already checked in', async () => {
  const bookingId = await addOpenFlight();
  await openAction('Check in');
  await fillField('Hobbs in', '1201.5');

  await school.checkIn(bookingId);

  expect(await screen.findByText('This booking is already checked in')).toBeOnTheScreen();
});

it("shows no long-flight warning after someone else's check-in", async () => {
  const bookingId = await addOpenFlight();
  await openAction('Check in');
  await fillField('Hobbs in', '1201.5');

  await school.checkIn(bookingId);

  await screen.findByText('This booking is already checked in');
  expect(screen.queryByText('That is longer than the booking')).toBeNull();
});

it("keeps both corrections once the other dispatcher's is loaded", async () => {
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -2 });
  await school.checkOut(bookingId);
  await school.checkIn(bookingId);
  await openAction('Correct readings');
  await fillField('Hobbs in', '1201.7');
  await school.callOperation(dispatcher, 'correctReadings', {
    ...(await school.readRecord('bookings', bookingId)),
    bookingId,
    fuelGal: 9,
  });

  await pressText('Load the latest');
  await pressLabel('Save correction');

  await waitForBooking(school, bookingId, { hobbsIn: 1201.7, fuelGal: 9 });
});
