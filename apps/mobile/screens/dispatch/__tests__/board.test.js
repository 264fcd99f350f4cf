import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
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

const SLOT_WIDTH = 34;
const ROW_HEIGHT = 58;

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

async function openBoardForTomorrow() {
  await renderApp(school.admin);
  await pressLabel('Next day');
  return screen.findByLabelText(/^Maya Chen, N172SP/);
}

describe('Board gestures', () => {
  /** Drags from 10:15 on the first row. */
  async function dragBlock(translation) {
    const start = { x: 20.5 * SLOT_WIDTH, y: ROW_HEIGHT / 2 };
    const events = [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      translation,
      { state: State.END, ...translation },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId('board-drag'), events));
  }

  it('snaps a dragged block to 30 minutes and to the row under it', async () => {
    const secondAircraft = await school.addAircraft({ registration: 'N734QD' });
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await openBoardForTomorrow();

    await dragBlock({ translationX: 3.3 * SLOT_WIDTH, translationY: 0.8 * ROW_HEIGHT });
    await pressLabel('Move booking');

    await waitForBooking(school, bookingId, { aircraftId: secondAircraft.id, ...school.getInterval('11:30', '13:30') });
  });

  it('refuses a drop on taken time', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await school.addBooking(await school.addPilot({ fullName: 'Ravi Patel' }), {
      aircraftId: aircraft.id,
      ...school.getInterval('12:00', '14:00'),
    });
    await openBoardForTomorrow();

    await dragBlock({ translationX: SLOT_WIDTH, translationY: 0 });

    expect(await screen.findByLabelText('The aircraft is booked then')).toBeDisabled();
  });

  it('doubles the width of a slot after a pinch to twice the size', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    const block = await openBoardForTomorrow();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('timeline-pinch'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { scale: 2 },
        { state: State.END },
      ]),
    );

    await waitFor(() => expect(block).toHaveStyle({ left: 20 * 2 * SLOT_WIDTH + 2 }));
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

    const block = await openBoardForTomorrow();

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

  it('says what changed when another dispatcher acts first', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await openBoardForTomorrow();
    await pressText('M. Chen');
    await pressLabel('Check out');

    await school.callOperation(await school.addMember({ role: 'dispatcher' }), 'cancelBooking', {
      bookingId,
      reason: 'other',
    });
    await pressLabel('Check out early');

    expect(await screen.findByText(/^This booking (was just|is already) cancelled$/)).toBeOnTheScreen();
  });

  it('reassigns a booking to a free aircraft', async () => {
    const secondAircraft = await school.addAircraft({ registration: 'N734QD' });
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await openBoardForTomorrow();
    await pressText('M. Chen');

    await pressText('Reassign');
    await screen.findByRole('radio');
    await pressText('N734QD');
    await pressLabel('Reassign');

    await waitForBooking(school, bookingId, { aircraftId: secondAircraft.id });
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

  it('cancels the flights of a weather closure', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await openBoardForTomorrow();
    await pressLabel('Weather closure');

    await pressLabel('Cancel 1 flight');

    await waitForBooking(school, bookingId, { status: 'cancelled', cancelReason: 'weather' });
  });
});
