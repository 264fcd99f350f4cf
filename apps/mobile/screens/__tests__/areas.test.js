import { screen, waitFor } from '@testing-library/react-native';
import { openAircraftDetail, openGridForTomorrow, pressBookBlock } from '../../test/navigation';
import {
  addBookingFromNow,
  addInstructor,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../test/renderApp';

// One flow of each area. The files in this directory run under both presets, and the other screen tests under iOS.

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

it('opens Home for the right password', async () => {
  await renderApp(null);

  await fillField('E-mail', pilot.email);
  await fillField('Password', PASSWORD);
  await pressLabel('Sign in');

  expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
});

it('books the offered time', async () => {
  await renderApp(pilot);
  await openGridForTomorrow(school);

  await pressBookBlock();
  await pressLabel('Book flight');

  await screen.findByText('Booked and confirmed');
  expect(await school.listRecords('bookings')).toMatchObject([
    { aircraftId: aircraft.id, ...school.getInterval('10:00', '12:00') },
  ]);
});

it('restores day passengers when three landings are added', async () => {
  await renderApp(pilot);
  await pressText('Currency');
  await pressText('Day landings');

  await pressLabel('Add landings');
  await pressLabel('Save');
  await screen.findByText('Day landings saved');
  await pressLabel('Back');

  expect(await screen.findByLabelText('Day passengers: allowed')).toBeOnTheScreen();
});

it('shows the hours left on a new 100-hour inspection', async () => {
  await openAircraftDetail(school.admin);

  await pressLabel('Add an inspection');
  await pressText('100-hour');
  await fillField('Done at tach', '888.5');
  await pressLabel('Save');

  expect(await screen.findByText('8.5 h left')).toBeOnTheScreen();
});

it('completes a ground lesson with its booked time and no readings', async () => {
  const bookingId = await addBookingFromNow(school, pilot, { instructorId: (await addInstructor(school)).id });
  await renderApp(school.admin);

  await pressLabel(/^Maya Chen, /);
  await pressLabel('Check out');
  await pressLabel('Check out');
  await screen.findByText('Checked out');
  await pressLabel(/^Maya Chen.*Started$/);
  await pressLabel('Check in');
  await pressLabel('Check in');

  await waitForBooking(school, bookingId, { status: 'completed', hobbsIn: null, instructorTime: 2 });
});

it('lets a dispatcher add a guest by name', async () => {
  await renderApp(await school.addMember({ role: 'dispatcher', fullName: 'Noor Haddad', password: PASSWORD }));
  await pressText('People');

  await pressLabel('Add people');
  await fillField('Name', 'Sam Adler');
  await pressLabel('Add guest');

  expect(await screen.findByText('Sam Adler')).toBeOnTheScreen();
});

it("reports the month's hours per aircraft", async () => {
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
  await school.checkOut(bookingId);
  await school.checkIn(bookingId, { hobbsIn: 1201.3 });
  await renderApp(school.admin);

  await openFromMore('Reports');

  expect(await screen.findByText('1.3 h')).toBeOnTheScreen();
});

it('marks a notification as read when it is opened', async () => {
  await school.addBooking(school.admin, { memberId: pilot.id, aircraftId: aircraft.id });
  await renderApp(pilot);
  await pressLabel('Notifications, 1 unread');

  await pressText('New booking');

  await waitFor(async () =>
    expect(await school.listRecords('notifications')).toMatchObject([{ readAt: expect.any(Number) }]),
  );
});
