import { formatDate } from '@ramplight/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { openBoardForTomorrow, openBooking } from '../../../test/navigation';
import {
  addBookingFromNow,
  addInstructor,
  waitForBooking,
  createSchoolWithPilot,
  openFromMore,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';
import { addCompletedFlight } from '../../../test/schoolData';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

it("names a former member's flight", async () => {
  await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 });
  await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, active: false });

  await renderApp(school.admin);

  expect(await screen.findByLabelText(/^Maya Chen, N172SP/)).toBeOnTheScreen();
});

it('shows the bookings of an organization that is not migrated yet', async () => {
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  const organizationRef = school.services.firestore.doc(`organizations/${school.id}`);
  await organizationRef.update({ formatVersion: 1 });
  for (const name of ['roster', 'daySummaries']) {
    await school.services.firestore.recursiveDelete(organizationRef.collection(name));
  }

  expect(await openBoardForTomorrow(school.admin)).toBeOnTheScreen();
});

it("opens a tapped closure on the board's day", async () => {
  await school.callOperation(school.admin, 'closeForWeather', {
    ...school.getInterval('10:00', '14:00', 1),
    scope: 'all_flights',
    shouldBlock: true,
    affectedBookings: { bookingIds: [], shouldCancel: true },
  });
  await renderApp(school.admin);
  await pressLabel('Next day');

  await pressLabel(/Until 2:00 PM$/);

  expect(await screen.findAllByLabelText(new RegExp(`: ${formatDate(school.getDate(1))}`))).not.toEqual([]);
});

it('draws no closure text under a lesson that it keeps', async () => {
  await school.addAircraft({ registration: 'N734QD' });
  await school.addBooking(pilot, { aircraftId: aircraft.id, instructorId: (await addInstructor(school)).id });
  const closure = { ...school.getInterval('07:00', '19:00'), scope: 'solo_flights', shouldBlock: true };
  await school.callOperation(school.admin, 'closeForWeather', closure);

  await openBoardForTomorrow(school.admin);

  expect(await screen.findAllByLabelText(/^No solo flights/)).toHaveLength(2);
  expect(screen.getAllByText(/^No solo flights/, { includeHiddenElements: true })).toHaveLength(1);
});

describe("the phone row of a booking's sheet", () => {
  async function openSheet(bookedPilot) {
    await school.addBooking(bookedPilot, { aircraftId: aircraft.id });
    const device = await renderApp(school.admin);
    await pressLabel('Next day');
    await pressLabel(/^Maya Chen, N172SP/);
    return device;
  }

  it('calls the pilot', async () => {
    const device = await openSheet(await school.addPilot({ phone: '303-555-0142' }));

    await pressText('Call 303-555-0142');

    expect(device.links.callPhoneNumber).toHaveBeenCalledWith('303-555-0142');
  });

  it('says when the pilot has no number', async () => {
    await openSheet(pilot);

    expect(await screen.findByText('No phone number')).toBeOnTheScreen();
  });
});

describe('Shorten', () => {
  let closure;

  beforeEach(async () => {
    const input = { ...school.getInterval('07:00', '19:00'), scope: 'all_flights', shouldBlock: true };
    await school.callOperation(school.admin, 'closeForWeather', input);
    [closure] = await school.listRecords('unavailabilities');
    await renderApp(school.admin);
    await openFromMore('Weather closure');
    await pressLabel('Shorten');
  });

  async function chooseTime(fieldLabel, time) {
    await pressLabel(new RegExp(`^${fieldLabel}`));
    await pressText(time);
  }

  it("leaves the closure's end where it is when the start passes it", async () => {
    await chooseTime('Start time', '8:00 PM');

    await pressLabel('Reopen the rest');

    expect(await screen.findByText('Choose an end after the start.')).toBeOnTheScreen();
  });

  it('stays open, and says so, when someone else has reopened the closure', async () => {
    await chooseTime('End time', '4:00 PM');
    await school.callOperation(school.admin, 'deleteUnavailability', { unavailabilityId: closure.id });
    await waitFor(() =>
      expect(screen.queryByLabelText('Reopen', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );

    await pressLabel('Reopen the rest');

    expect(await screen.findByText('That no longer exists')).toBeOnTheScreen();
  });
});

it("waives a no-show from the booking's page", async () => {
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -1 });
  await school.callOperation(school.admin, 'markNoShow', { bookingId });
  await openBooking(school, school.admin, bookingId);

  await pressText(/^Waive/);
  await pressLabel(/^Waive/);

  await waitForBooking(school, bookingId, { isNoShowWaived: true });
});

it("offers an inactive member's page for their booking", async () => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(school.admin, 'updateMember', {
    ...pilot,
    memberId: pilot.id,
    active: false,
    affectedBookings: { bookingIds: [bookingId], shouldCancel: false },
  });
  await renderApp(school.admin);

  await pressLabel('1 Need attention');

  expect(await screen.findByText('Maya Chen is inactive')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open person')).toBeOnTheScreen();
});

it("does not count a flight that is checked in among a grounded aircraft's bookings", async () => {
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
  await school.checkOut(bookingId);
  await school.checkIn(bookingId, { hobbsIn: 1200.2, tachIn: 980.1 });
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(school.admin, 'reportSquawk', {
    aircraftId: aircraft.id,
    description: 'Flat tire',
    isGrounding: true,
  });
  await renderApp(school.admin);

  await pressLabel(/^[1-9] Need attention/);

  expect(await screen.findByText(/^1 booking in the next/)).toBeOnTheScreen();
});

it('needs no attention for a lapsed pilot who flies with an instructor', async () => {
  const lapsedPilot = await school.addPilot({ fullName: 'Jo Weber', flightReviewDate: school.getDate(-900) });
  await school.addBooking(lapsedPilot, { aircraftId: aircraft.id, instructorId: (await addInstructor(school)).id });
  await renderApp(school.admin);

  await pressLabel('Next day');

  await screen.findByLabelText(/^Jo Weber.*Not current$/);
  expect(await screen.findByLabelText('0 Need attention')).toBeOnTheScreen();
});
