import { formatDate } from '@ramplight/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { openAircraftDetail, openGridForTomorrow, openNextBooking, pressBookBlock } from '../../../test/navigation';
import {
  addBookingFromNow,
  createSchoolWithPilot,
  fillField,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';
import { addCompletedFlight, recordInspection } from '../../../test/schoolData';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

async function readInspection() {
  return (await school.readRecord('aircraft', aircraft.id)).inspections[0];
}

describe('booking', () => {
  it('does not offer an aircraft whose annual is overdue', async () => {
    await recordInspection(school, aircraft, 'annual', { lastDate: school.getDate(-400) });
    await renderApp(pilot);

    await pressText('Book');

    expect(await screen.findByText('Nothing to book here right now')).toBeOnTheScreen();
  });

  it('gives notice on Confirm of an inspection that falls due before the flight', async () => {
    await recordInspection(school, aircraft, 'vor', { lastDate: school.getDate(-30) });
    await renderApp(pilot);
    await openGridForTomorrow(school);

    await pressBookBlock();

    expect(await screen.findByText('VOR check falls due before this flight')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book flight')).toBeEnabled();
  });

  it('shows the pilot that the booked aircraft is grounded, and that cancelling is waived', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 3 });
    await school.callOperation(school.admin, 'updateAircraft', {
      aircraftId: aircraft.id,
      changes: { status: 'maintenance' },
    });
    await openNextBooking(pilot);
    await screen.findByText('N172SP is out of service');

    await pressText('Cancel');

    expect(await screen.findByText('The late cancellation is waived')).toBeOnTheScreen();
  });
});

describe('inspections', () => {
  it('adds the VOR check, which runs in days', async () => {
    await openAircraftDetail(school.admin);

    await pressLabel('Add an inspection');
    await pressText('VOR check');
    await pressLabel(/^Done on/);
    await pressLabel(formatDate(school.getDate(0), 'EEEE, MMMM d, yyyy'));
    await pressLabel('Save');

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });

  it('does not offer a second annual', async () => {
    await recordInspection(school, aircraft, 'annual', { lastDate: school.getDate(-10) });
    await openAircraftDetail(school.admin);

    await pressLabel('Add an inspection');

    await screen.findByRole('radio', { name: '100-hour' });
    expect(screen.queryByRole('radio', { name: 'Annual' })).toBeNull();
  });

  it('corrects the due reading of the 100-hour', async () => {
    await recordInspection(school, aircraft, 'hundred_hour', { lastInspectionHours: 950 });
    await openAircraftDetail(school.admin);

    await pressText('100-hour');
    await pressText('Edit');
    await fillField('Due at tach', '1046');
    await pressLabel('Save');

    expect(await screen.findByText('66.0 h left')).toBeOnTheScreen();
  });

  it('edits a negative reading that a tach reset left', async () => {
    await recordInspection(school, aircraft, 'hundred_hour', { lastInspectionHours: 950 });
    await school.callOperation(school.admin, 'resetMeter', { aircraftId: aircraft.id, meter: 'tach', reading: 0 });
    await openAircraftDetail(school.admin);

    await pressText('100-hour');
    await pressText('Edit');
    await fillField('Done at tach', '-25');
    await pressLabel('Save');

    await waitFor(async () => expect(await readInspection()).toMatchObject({ lastInspectionHours: -25 }));
  });
});

describe('the page of an aircraft', () => {
  it('leads from a lower reading in Edit aircraft to Reset a meter', async () => {
    await openAircraftDetail(school.admin);
    await pressLabel('Edit aircraft');
    await fillField('Tach', '0');
    expect(await screen.findByLabelText('Confirm the readings first')).toBeDisabled();

    await pressLabel('Replaced it? Reset a meter');
    await pressLabel('Reset meter');
    await pressLabel('Save aircraft');

    expect(await screen.findByText('Tach replaced')).toBeOnTheScreen();
  });

  it("grounds the aircraft from a pilot's squawk", async () => {
    await school.callOperation(pilot, 'reportSquawk', { aircraftId: aircraft.id, description: 'Oil on the cowling' });
    await openAircraftDetail(school.admin);

    await pressText('Oil on the cowling');
    await pressText('Unsafe to fly');
    await pressLabel('Ground N172SP');

    await screen.findByText('No bookings are affected');
    expect(await school.readRecord('aircraft', aircraft.id)).toMatchObject({ status: 'maintenance' });
  });

  it('lists flights and sign-offs in its history', async () => {
    await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -24 });
    const { inspectionId } = await recordInspection(school, aircraft, 'annual', { lastDate: school.getDate(-300) });
    await recordInspection(school, aircraft, 'annual', {
      inspectionId,
      lastDate: school.getDate(0),
      isNewSignOff: true,
    });

    await openAircraftDetail(school.admin);

    expect(await screen.findByText('Annual signed off')).toBeOnTheScreen();
    expect(await screen.findByText('Maya Chen · 1.5 h')).toBeOnTheScreen();
  });

  it('says that a block is in progress', async () => {
    await school.callOperation(school.admin, 'saveUnavailability', {
      aircraftId: aircraft.id,
      label: 'Oil change',
      ...school.getInterval('07:00', '11:00', 0),
    });

    await openAircraftDetail(school.admin);

    expect(await screen.findByText('Blocked until 11:00 AM')).toBeOnTheScreen();
  });
});
