import { screen, waitFor } from '@testing-library/react-native';
import { openBooking, openGridForTomorrow, pressBookBlock } from '../../../test/navigation';
import {
  createSchoolWithPilot,
  fillField,
  openFromMore,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';
import { addCompletedFlight, addOpenFlight, saveOwnItem, updateRules } from '../../../test/schoolData';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

function addLandings(dayOffset, fields) {
  return saveOwnItem(school, pilot, {
    kind: 'day_landings',
    lastDate: school.getDate(dayOffset),
    count: 3,
    aircraftClass: 'asel',
    ...fields,
  });
}

async function openCurrency() {
  await renderApp(pilot);
  await pressText('Currency');
}

describe('typed landings', () => {
  it('take the class and the tailwheel that the pilot chooses', async () => {
    await school.addAircraft({ registration: 'N5032G', type: 'Citabria', hasTailwheel: true });
    await addLandings(-5);
    await openCurrency();

    await pressLabel('Add an item');
    await pressText('Day landings');
    await screen.findByLabelText('Class: Single-engine land');
    await pressText('In a tailwheel airplane');
    await pressLabel('Save');

    expect(await screen.findByLabelText('Day passengers · tailwheel: allowed')).toBeOnTheScreen();
  });

  it('say that they count as single-engine land when they have no class', async () => {
    await addLandings(-5, { aircraftClass: null });
    await openCurrency();

    await pressText('Day landings');

    expect(await screen.findByText(/No class recorded, so counted as single-engine land/)).toBeOnTheScreen();
  });

  it('can be found after a year, and warn of their date when edited', async () => {
    await addLandings(-365);
    await openCurrency();
    await pressText('Day landings');

    await pressLabel('Show older entries');
    await pressLabel('Edit');

    expect(await screen.findByText('That is more than 90 days ago')).toBeOnTheScreen();
  });
});

describe('an aircraft without a class', () => {
  beforeEach(() =>
    school.callOperation(school.admin, 'updateAircraft', { aircraftId: aircraft.id, changes: { aircraftClass: null } }),
  );

  it('can be booked, and Confirm says that passenger currency is not checked', async () => {
    await renderApp(pilot);
    await openGridForTomorrow(school);

    await pressBookBlock();

    expect(await screen.findByText('Passenger currency is not checked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book flight')).toBeEnabled();
  });

  it('gets its class from the screen that the board asks for, and its landings then count', async () => {
    await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -4 }, { dayLandingCount: 3 });
    await renderApp(school.admin);

    await pressText("Set your fleet's classes");
    await pressLabel(/^N172SP · Cessna 172/);
    await pressText('Multi-engine land');
    await pressLabel('Save classes');

    await waitFor(async () =>
      expect((await school.readRecord('memberProfiles', pilot.id)).currency.landingEntries).toMatchObject([
        { aircraftClass: 'amel' },
      ]),
    );
  });
});

describe('Check in', () => {
  async function openCheckIn(aircraftFields) {
    const { id } = await school.addAircraft({ registration: 'N5032G', type: 'Other', ...aircraftFields });
    await openBooking(school, school.admin, await addOpenFlight(school, pilot, { aircraftId: id }));
    await pressLabel('Check in');
    await screen.findByLabelText('Hobbs in');
  }

  /** Puts the airport on the equator, where it is now about `solarHour` by the sun. */
  function setLongitude(solarHour) {
    const longitude = (((solarHour - new Date().getUTCHours()) * 15 + 540) % 360) - 180;
    return updateRules(school, { latitude: 0, longitude });
  }

  it('asks for full-stop landings in a tailwheel airplane', async () => {
    await openCheckIn({ hasTailwheel: true });

    expect(screen.getByLabelText('Full-stop landings: one more')).toBeOnTheScreen();
  });

  it('takes only Hobbs for a simulator', async () => {
    await openCheckIn({ aircraftClass: 'simulator' });
    expect(screen.queryByLabelText(/Tach in|Fuel|landings/)).toBeNull();

    await fillField('Hobbs in', '1200.4');
    await pressLabel('Check in');

    expect(await screen.findByText('1200.0 to 1200.4 · 0.4 h')).toBeOnTheScreen();
  });

  it.each([
    [12, 0],
    [0, 1],
  ])('at solar hour %i has %i fields for night landings', async (solarHour, expectedCount) => {
    await setLongitude(solarHour);

    await openCheckIn();

    expect(screen.queryAllByLabelText('Night, full stop: one more')).toHaveLength(expectedCount);
  });
});

it('shades the night on the board once an admin has entered the coordinates', async () => {
  await renderApp(school.admin);
  await openFromMore('Settings');
  await pressText('Booking rules');
  await pressLabel('Edit rules');
  await fillField('Latitude', '39.5701');
  await fillField('Longitude', '-104.8493');

  await pressLabel('Save rules');

  expect(await screen.findAllByTestId('night', { includeHiddenElements: true })).not.toEqual([]);
  expect((await school.loadContext()).organization).toMatchObject({ latitude: 39.5701, longitude: -104.8493 });
});
