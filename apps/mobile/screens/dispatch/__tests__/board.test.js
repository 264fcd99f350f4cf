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

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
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

  it('books free time for a walk-in with an instructor', async () => {
    await addInstructor(school);
    await renderApp(school.admin);
    await pressLabel('Next day');
    await pressLabel('N172SP free all day');

    await pressLabel('Pilot: Choose');
    await fillField('Search by name', 'Sam Adler');
    await pressLabel('Add “Sam Adler” as a walk-in');
    await pressLabel('Add Dana Ortiz, free at this time');
    await pressLabel('Book flight');

    expect(await screen.findByText('Booked and confirmed')).toBeOnTheScreen();
  });

  it("books a lesson from an instructor's row", async () => {
    const instructor = await addInstructor(school);
    await renderApp(school.admin);
    await pressLabel('Next day');
    await pressText('Instructors');
    await pressLabel('D. Ortiz free all day');

    await pressLabel('Pilot: Choose pilot');
    await pressText('Maya Chen');
    await pressText('Tap to confirm');
    await pressLabel('Book flight');

    await screen.findByText('Booked and confirmed');
    expect(await school.listRecords('bookings')).toMatchObject([{ memberId: pilot.id, instructorId: instructor.id }]);
  });

  it('extends an overdue flight from "Need attention"', async () => {
    await school.checkOut(await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 }));
    await renderApp(school.admin);
    await pressLabel('1 Need attention');

    await pressLabel('Extend');
    await pressLabel(/^Extend to/);

    expect(await screen.findByText('Extended')).toBeOnTheScreen();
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
