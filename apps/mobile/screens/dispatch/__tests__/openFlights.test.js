import { formatInterval } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { openBooking, openFromBoardMenu } from '../../../test/navigation';
import {
  addBookingFromNow,
  createSchoolWithPilot,
  fillField,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';
import { addOpenFlight, recordInspection } from '../../../test/schoolData';

let school, aircraft, pilot, otherPilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  otherPilot = await school.addPilot({ fullName: 'Ravi Patel' });
});

describe('an overdue flight', () => {
  it('holds its aircraft on the grid without naming its pilot', async () => {
    await addOpenFlight(school, otherPilot, { aircraftId: aircraft.id, hourOffset: -3 });
    await renderApp(pilot);

    await pressText('Book');

    expect(await screen.findByLabelText('N172SP is not back yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Patel/)).toBeNull();
  });

  it('is marked on the next booking on the board', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 0.5 });
    await addOpenFlight(school, otherPilot, { aircraftId: aircraft.id, hourOffset: -3 });

    await renderApp(school.admin);

    expect(await screen.findByLabelText(/^Maya Chen.*Aircraft not back$/)).toBeOnTheScreen();
  });

  it("is shown on the next pilot's Home", async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 0.5 });
    await addOpenFlight(school, otherPilot, { aircraftId: aircraft.id, hourOffset: -3 });

    await renderApp(pilot);

    expect(await screen.findByText('N172SP is not back yet')).toBeOnTheScreen();
  });

  it('is listed on the weather closure screen', async () => {
    await addOpenFlight(school, otherPilot, { aircraftId: aircraft.id, hourOffset: -3 });
    await renderApp(school.admin);

    await openFromBoardMenu('Weather closure');

    expect(await screen.findByText('In the air now')).toBeOnTheScreen();
    expect(await screen.findByText('N172SP · Ravi Patel')).toBeOnTheScreen();
  });
});

describe('a flight that is out since yesterday', () => {
  beforeEach(() => addOpenFlight(school, otherPilot, { aircraftId: aircraft.id, hourOffset: -20 }));

  it("is drawn on today's board", async () => {
    await renderApp(school.admin);

    expect(await screen.findByLabelText(/^Ravi Patel, N172SP.*Overdue$/)).toBeOnTheScreen();
  });

  it('names its due day on its card', async () => {
    await renderApp(school.admin);

    await pressLabel('1 Need attention');

    expect(await screen.findByText(/due back yesterday, /)).toBeOnTheScreen();
  });

  it('can be extended past the length limit by staff', async () => {
    await renderApp(school.admin);
    await pressLabel('1 Need attention');

    await pressLabel('Extend');
    await pressLabel(/^Extend to/);

    expect(await screen.findByText('Extended')).toBeOnTheScreen();
  });

  it('extends only to the next booking', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 1.5 });
    await renderApp(school.admin);
    await pressLabel('1 Need attention');
    await pressLabel('Extend');
    await screen.findByText(/^The next booking starts today/);
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('offers to move the booking that limits an extension', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 1.5 });
    await renderApp(school.admin);
    await pressLabel('1 Need attention');
    await pressLabel('Extend');
    await screen.findByText(/^The next booking starts today/);

    await pressLabel('Move that booking');

    expect(await screen.findByLabelText(/^Booked now/)).toBeOnTheScreen();
  });
});

describe('Check out', () => {
  let bookingId;

  beforeEach(async () => {
    bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  });

  async function openCheckOut() {
    await openBooking(school, school.admin, bookingId);
    await pressLabel('Check out');
  }

  it("says that another day's booking holds the aircraft from now", async () => {
    await openCheckOut();

    expect(await screen.findByText('N172SP is held from now until tomorrow, 12:00 PM.')).toBeOnTheScreen();
  });

  it('keeps the booked times on the record of an early flight', async () => {
    await openCheckOut();

    await pressLabel('Check out early');

    expect(
      await screen.findByText(formatInterval(school.getInterval('10:00', '12:00'), school.organization.timezone)),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Booked for')).toBeOnTheScreen();
  });

  it('is refused during a maintenance block', async () => {
    await school.callOperation(school.admin, 'saveUnavailability', {
      aircraftId: aircraft.id,
      ...school.getInterval('07:00', '11:00', 0),
    });

    await openCheckOut();

    expect(await screen.findByText('The aircraft is unavailable then')).toBeOnTheScreen();
    expect(screen.getByLabelText("Can't be checked out yet")).toBeDisabled();
  });

  it('checks inspections against the typed tach', async () => {
    await recordInspection(school, aircraft, 'hundred_hour', { lastInspectionHours: 881 });
    await openCheckOut();

    await fillField('Tach out', '985');

    expect(await screen.findByText('100-hour inspection is overdue')).toBeOnTheScreen();
  });

  it('takes a lower reading only once it is confirmed', async () => {
    await openCheckOut();
    await fillField('Hobbs out', '120');
    expect(await screen.findByLabelText('Confirm the readings first')).toBeDisabled();

    await pressText('The lower reading is correct');
    await pressLabel('Check out early');

    await waitForBooking(school, bookingId, { status: 'checked_out', hobbsOut: 120 });
  });

  it('puts a confirmed lower reading into "Need attention"', async () => {
    await school.checkOut(bookingId, { hobbsOut: 120, isLowReadingConfirmed: true });
    await renderApp(school.admin);

    await pressLabel('1 Need attention');

    expect(await screen.findByText('N172SP: Hobbs went back from 1200.0 to 120.0')).toBeOnTheScreen();
  });
});
