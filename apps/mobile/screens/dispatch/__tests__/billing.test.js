import { formatDate } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { openBooking } from '../../../test/navigation';
import {
  addBookingFromNow,
  addInstructor,
  createSchoolWithPilot,
  fillField,
  getBillingEndpoint,
  openFromMore,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';
import { addCompletedFlight, addOpenFlight } from '../../../test/schoolData';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

async function openCorrection(bookingId) {
  await openBooking(school, school.admin, bookingId);
  await pressText('Correct readings');
}

describe('Correct readings', () => {
  it('also corrects the next flight, which is still out', async () => {
    const bookingId = await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -4 });
    const nextId = await addBookingFromNow(school, await school.addPilot(), { aircraftId: aircraft.id });
    await school.checkOut(nextId, { hobbsOut: 1201.5, tachOut: 981.2 });
    await openCorrection(bookingId);

    await fillField('Hobbs in', '1201.8');
    await screen.findByText(/Hobbs out 1201.5 becomes 1201.8/);
    await pressLabel('Save correction');

    await waitForBooking(school, nextId, { hobbsOut: 1201.8 });
  });

  it('compares the readings with the booked length after an early check-in', async () => {
    const bookingId = await addOpenFlight(school, pilot, { aircraftId: aircraft.id });
    await school.checkIn(bookingId, { hobbsIn: 1200.3, tachIn: 980.2 });
    await openCorrection(bookingId);

    await fillField('Hobbs in', '1203');

    expect(await screen.findByText(/^It was booked for 2 hours/)).toBeOnTheScreen();
  });

  it('reopens an instructor time of 0 as 0', async () => {
    const instructorId = (await addInstructor(school)).id;
    const bookingId = await addCompletedFlight(school, pilot, { instructorId, hourOffset: -4 }, { instructorTime: 0 });

    await openCorrection(bookingId);

    expect(await screen.findByLabelText('Instructor time (h)')).toHaveDisplayValue('0.0');
  });
});

it('asks about an instructor time that is longer than the lesson', async () => {
  const instructorId = (await addInstructor(school)).id;
  await openBooking(school, school.admin, await addOpenFlight(school, pilot, { instructorId }));
  await pressLabel('Check in');

  await fillField('Instructor time (h)', '15');

  expect(await screen.findByText('That is longer than the booking')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm the readings first')).toBeDisabled();
});

describe('a flight that billing refused', () => {
  let bookingId;

  beforeEach(async () => {
    const endpoint = getBillingEndpoint(school.id);
    await endpoint.setBehavior('reject');
    await school.callOperation(school.admin, 'saveBillingLink', { isEnabled: true, url: endpoint.url });
    bookingId = await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -2 });
    await waitForBooking(school, bookingId, { billingSyncState: 'failed' });
  });

  it('is marked on its block and dated on its card', async () => {
    await renderApp(school.admin);
    await screen.findByLabelText(/^Maya Chen.*Billing not sent$/);

    await pressLabel('1 Need attention');

    expect(
      await screen.findByText(`Maya Chen · ${formatDate(school.getDate(0), 'MMM d')} · N172SP · 1.5 h`),
    ).toBeOnTheScreen();
  });

  it('can be marked as settled by hand', async () => {
    await openBooking(school, school.admin, bookingId);

    await pressLabel('Mark settled');
    await pressLabel('Mark as settled');

    expect(await screen.findByText('Settled by hand')).toBeOnTheScreen();
  });

  function correctToShortFlight() {
    const readings = { hobbsOut: 1200, hobbsIn: 1200.1, tachOut: 980, tachIn: 980.1 };
    return school.callOperation(school.admin, 'correctReadings', { bookingId, ...readings });
  }

  it('names the corrected hours when it is settled by hand', async () => {
    await correctToShortFlight();
    await openBooking(school, school.admin, bookingId);

    await pressLabel('Mark settled');

    expect(await screen.findByText(/^Maya Chen · .* · 0\.1 h$/)).toBeOnTheScreen();
  });

  it('needs no adjustment after a correction', async () => {
    await correctToShortFlight();

    await openBooking(school, school.admin, bookingId);

    await screen.findByLabelText('Retry');
    expect(screen.queryByText('Adjust this in your billing system')).toBeNull();
  });
});

it('leads from Need attention to the difference of a sent flight that was corrected', async () => {
  const link = { isEnabled: true, url: getBillingEndpoint(school.id).url };
  await school.callOperation(school.admin, 'saveBillingLink', link);
  const bookingId = await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -4 });
  await waitForBooking(school, bookingId, { billingSyncState: 'sent' });
  const readings = { hobbsOut: 1200, hobbsIn: 1201.8, tachOut: 980, tachIn: 981.4 };
  await school.callOperation(school.admin, 'correctReadings', { bookingId, ...readings });
  await renderApp(school.admin);

  await pressLabel('1 Need attention');
  await pressLabel('See what to adjust');

  expect(await screen.findByText(/^\+0\.3 h flight for account/)).toBeOnTheScreen();
});

it('offers the flights from while the link was off when it is turned on', async () => {
  const bookingId = await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -4 });
  await renderApp(school.admin);
  await openFromMore('Billing link');
  await screen.findByText('Flights appear here as they are checked in.');
  await pressText('Send flights to billing');
  await fillField('Address', getBillingEndpoint(school.id).url);
  await pressLabel('Save');

  await pressLabel('Select all 1');
  await pressLabel('Send 1 flight');

  await waitForBooking(school, bookingId, { billingSyncState: 'sent' });
});
