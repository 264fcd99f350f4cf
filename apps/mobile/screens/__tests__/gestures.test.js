import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GROUP_HEADER_HEIGHT, LABEL_WIDTH, ROW_HEIGHT } from '../../components/timeline/timeScale';
import { openBoardForTomorrow } from '../../test/navigation';
import {
  addInstructor,
  closeApp,
  createSchoolWithPilot,
  pressLabel,
  renderApp,
  waitForBooking,
} from '../../test/renderApp';

// The 24 slots of the opening hours fill the phone's width.
const SLOT_WIDTH = (390 - LABEL_WIDTH) / 24;

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

describe('Board gestures', () => {
  /** Drags from 10:15 on the first row. */
  async function dragBooking(translation) {
    const start = { x: 20.5 * SLOT_WIDTH, y: GROUP_HEADER_HEIGHT + ROW_HEIGHT / 2 };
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
    await openBoardForTomorrow(school.admin);

    await dragBooking({ translationX: 3.3 * SLOT_WIDTH, translationY: 0.8 * ROW_HEIGHT });
    await pressLabel('Move booking');

    await waitForBooking(school, bookingId, { aircraftId: secondAircraft.id, ...school.getInterval('11:30', '13:30') });
  });

  it('refuses a drop on taken time', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await school.addBooking(await school.addPilot({ fullName: 'Ravi Patel' }), {
      aircraftId: aircraft.id,
      ...school.getInterval('12:00', '14:00'),
    });
    await openBoardForTomorrow(school.admin);

    await dragBooking({ translationX: SLOT_WIDTH, translationY: 0 });

    expect(await screen.findByLabelText('The aircraft is booked then')).toBeDisabled();
  });

  it("refuses an instructor's own rental as their ground lesson", async () => {
    const instructor = await addInstructor(school);
    await school.addBooking(instructor, { aircraftId: aircraft.id });
    await school.addBooking(pilot, { instructorId: instructor.id, ...school.getInterval('14:00', '15:00') });
    await renderApp(school.admin);
    await pressLabel('Next day');
    await screen.findByLabelText(/^Dana Ortiz, N172SP/);

    await dragBooking({ translationX: 0, translationY: ROW_HEIGHT });

    expect(await screen.findByLabelText("That instructor can't take this booking")).toBeDisabled();
  });

  function pinchBoard(scale) {
    const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { scale }, { state: State.END }];
    return act(async () => fireGestureHandler(getByGestureTestId('timeline-pinch'), events));
  }

  it('doubles the width of a slot after a pinch to twice the size', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    const block = await openBoardForTomorrow(school.admin);

    await pinchBoard(2);

    await waitFor(() => expect(block).toHaveStyle({ left: 20 * (2 * SLOT_WIDTH) + 1 }));
  });

  it('keeps the zoom after a restart', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await openBoardForTomorrow(school.admin);
    await pinchBoard(2);

    await closeApp();
    expect(await openBoardForTomorrow(school.admin)).toHaveStyle({ left: 20 * (2 * SLOT_WIDTH) + 1 });
  });
});
