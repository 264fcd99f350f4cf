import { screen } from '@testing-library/react-native';
import {
  addBookingFromNow,
  createSchoolWithPilot,
  fillField,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

async function openAttention() {
  await renderApp(school.admin);
  await pressLabel('1 Need attention');
}

it("completes yesterday's booking that was never checked out", async () => {
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -20 });
  await openAttention();

  await pressLabel('Review the bookings that were not flown');
  await pressLabel('Record flight');
  await fillField('Hobbs in', '1201.5');
  await fillField('Tach in', '981.2');
  await pressLabel('Record flight');

  expect(await screen.findByText('All accounted for')).toBeOnTheScreen();
  await waitForBooking(school, bookingId, { status: 'completed', hobbsOut: 1200, hobbsIn: 1201.5 });
});

describe('a Hobbs gap', () => {
  beforeEach(async () => {
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
    await school.checkOut(bookingId, { hobbsOut: 1201.2, tachOut: 981 });
    await openAttention();
    await screen.findByText('N172SP: 1.2 h on the Hobbs with no flight');
  });

  it('is closed by recording its flight, for which only the pilot is needed', async () => {
    await pressLabel('Record flight');
    await pressLabel('Pilot: Choose');
    await pressText('Maya Chen');
    await pressLabel('Record flight');

    expect(await screen.findByLabelText('0 Need attention')).toBeOnTheScreen();
    expect(await school.listRecords('bookings')).toContainEqual(
      expect.objectContaining({ status: 'completed', hobbsOut: 1200, hobbsIn: 1201.2, tachIn: 981 }),
    );
  });

  it('can be dismissed', async () => {
    await pressLabel('Dismiss the gap');
    await pressLabel('Dismiss gap');

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });
});
