import { screen } from '@testing-library/react-native';
import { openBoardForTomorrow } from '../../../test/navigation';
import {
  addBookingFromNow,
  addInstructor,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';
import { addCompletedFlight, addOpenFlight, saveOwnItem } from '../../../test/schoolData';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

describe('Board menu', () => {
  it("has every row before the day's bookings load, so that none moves under a finger", async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await renderApp(school.admin);
    await screen.findByLabelText('Board menu');

    await pressLabel('Next day');
    await pressLabel('Board menu');

    expect(screen.getByText(/^Cancelled and no-shows/)).toBeOnTheScreen();
  });

  it("lists the day's cancellations once they load", async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'other' });
    await renderApp(school.admin);

    await pressLabel('Next day');
    await pressLabel('Board menu');
    await pressText(/^Cancelled and no-shows/);

    expect(await screen.findByText(/Maya Chen/)).toBeOnTheScreen();
  });
});

describe('Board', () => {
  it('marks a booking whose pilot is not current', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await school.callOperation(pilot, 'saveCurrencyItem', {
      memberId: pilot.id,
      kind: 'medical',
      medicalClass: 'third',
      expiresAt: school.getDate(-1),
    });

    const block = await openBoardForTomorrow(school.admin);

    expect(block).toHaveAccessibleName(/Not current$/);
  });

  it('shortens the text of an overdue flight to the room before the next booking', async () => {
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 });
    await addBookingFromNow(school, await school.addPilot(), { aircraftId: aircraft.id, hourOffset: -1 });
    await school.checkOut(bookingId);

    await renderApp(school.admin);

    expect(await screen.findByLabelText(/^Maya Chen, .*Overdue/)).toHaveTextContent(/Late$/);
  });

  it('books free time for a guest with an instructor', async () => {
    await addInstructor(school);
    await renderApp(school.admin);
    await pressLabel('Next day');
    await pressLabel('N172SP free all day');

    await fillField('Search by name', 'Sam Adler');
    await pressLabel('Add “Sam Adler” as a guest');
    await pressLabel('Add guest');
    await pressLabel('Add Dana Ortiz, free at this time');
    await pressLabel('Book flight');

    expect(await screen.findByLabelText(/^Sam Adler, N172SP.*Dana Ortiz/)).toBeOnTheScreen();
  });

  it("books a lesson from an instructor's row", async () => {
    const instructor = await addInstructor(school);
    await renderApp(school.admin);
    await pressLabel('Next day');
    await pressLabel('Rows: Aircraft');
    await pressText('Instructors');
    await pressLabel('D. Ortiz free all day');
    await pressText('Maya Chen');
    await pressLabel('Book flight');

    await screen.findByText('Booked');
    expect(await school.listRecords('bookings')).toMatchObject([{ memberId: pilot.id, instructorId: instructor.id }]);
  });

  it("fills in the member's usual instructor, so that a lesson takes 3 taps", async () => {
    const instructorId = (await addInstructor(school)).id;
    await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, instructorId, hourOffset: -48 });
    await renderApp(school.admin);
    await pressLabel('Next day');

    await pressLabel('N172SP free all day');
    await pressText('Maya Chen');
    await pressLabel('Book flight');

    expect(await screen.findByLabelText(/^Maya Chen, N172SP.*Dana Ortiz, Confirmed$/)).toBeOnTheScreen();
  });

  it('lists the flights to go with their problem and their next action', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 0.5 });
    await saveOwnItem(school, pilot, { kind: 'medical', medicalClass: 'third', expiresAt: school.getDate(-1) });
    await renderApp(school.admin);

    await pressText('1 to go');

    expect(await screen.findByText('Medical expired')).toBeOnTheScreen();
    expect(screen.getByLabelText('Review: Maya Chen')).toBeOnTheScreen();
  });

  it('checks a flight in from the Out list, which names its destination', async () => {
    await addOpenFlight(school, pilot, { aircraftId: aircraft.id, destination: 'Sedona' });
    await renderApp(school.admin);
    await pressText('1 out');
    await screen.findByText('N172SP · Solo · to Sedona');

    await pressLabel('Check in: Maya Chen');

    expect(await screen.findByLabelText('Hobbs in')).toBeOnTheScreen();
  });

  it('extends an overdue flight from "Need attention"', async () => {
    await school.checkOut(await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 }));
    await renderApp(school.admin);
    await pressLabel('1 Need attention');

    await pressLabel('Extend');
    await pressLabel(/^Extend to/);

    expect(await screen.findByText('Extended')).toBeOnTheScreen();
  });

  it('returns to "Need attention" after an action while other items remain', async () => {
    await school.checkOut(await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 }));
    await school.callOperation(pilot, 'reportSquawk', { aircraftId: aircraft.id, description: 'Dim beacon' });
    await renderApp(school.admin);
    await pressLabel('2 Need attention');

    await pressLabel('Extend');
    await pressLabel(/^Extend to/);

    expect(await screen.findByText(/1 open squawk/)).toBeOnTheScreen();
  });

  it('approves a request', async () => {
    await school.callOperation(school.admin, 'updateOrganization', { ...school.organization, requiresApproval: true });
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await renderApp(school.admin);
    await openFromMore('Requests to approve');

    await pressLabel('Approve');

    await waitForBooking(school, bookingId, { status: 'confirmed' });
  });
});
