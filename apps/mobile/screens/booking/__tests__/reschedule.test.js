import { formatDate } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { openBooking, openGridForTomorrow, openNextBooking, pressBookBlock } from '../../../test/navigation';
import {
  addBookingFromNow,
  addInstructor,
  createSchoolWithPilot,
  openFromMore,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';
import { updateRules } from '../../../test/schoolData';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

async function openReschedule() {
  await openNextBooking(pilot);
  await pressText('Reschedule');
  await screen.findByLabelText(/^Booked now/);
}

describe('Reschedule', () => {
  it("offers the booking's own aircraft first", async () => {
    await school.addAircraft({ registration: 'N200PA', type: 'Piper PA-28' });
    const ownAircraft = await school.addAircraft({ registration: 'N4521L', type: 'Piper PA-28' });
    await school.addBooking(pilot, { aircraftId: ownAircraft.id });
    await openReschedule();

    await pressLabel(formatDate(school.getDate(2), 'EEEE, MMMM d'));

    expect((await screen.findAllByLabelText(/^Book N/))[0]).toHaveAccessibleName(/^Book N4521L/);
  });

  it('shows the old and the new date on Confirm', async () => {
    const ownAircraft = await school.addAircraft({ registration: 'N4521L', type: 'Piper PA-28' });
    await school.addBooking(pilot, { aircraftId: ownAircraft.id });
    await openReschedule();

    await pressLabel(formatDate(school.getDate(2), 'EEEE, MMMM d'));
    await pressLabel('Book N4521L, 10:00 AM – 12:00 PM');

    expect(await screen.findByText(`From ${formatDate(school.getDate(1))}`)).toBeOnTheScreen();
    expect(screen.getByText(`To ${formatDate(school.getDate(2))}`)).toBeOnTheScreen();
  });

  it('offers another aircraft of the type when its own is taken', async () => {
    await school.addAircraft({ registration: 'N200PA', type: 'Piper PA-28' });
    const ownAircraft = await school.addAircraft({ registration: 'N4521L', type: 'Piper PA-28' });
    await school.addBooking(pilot, { aircraftId: ownAircraft.id });
    await school.addBooking(await school.addPilot(), {
      aircraftId: ownAircraft.id,
      ...school.getInterval('10:00', '12:00', 2),
    });
    await openReschedule();

    await pressLabel(formatDate(school.getDate(2), 'EEEE, MMMM d'));

    expect(await screen.findByLabelText('Book N200PA, 10:00 AM – 12:00 PM')).toBeOnTheScreen();
  });

  it('has nothing to move while the times and resources are the same', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('00:00', '02:00') });
    await openReschedule();

    await pressLabel('N172SP free all day');

    expect(await screen.findByLabelText('Nothing to move')).toBeDisabled();
  });

  it('is not offered to the pilot once the start has passed', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -1 });

    await openNextBooking(pilot);

    expect(screen.queryByText('Reschedule')).toBeNull();
  });
});

it('reassigns the aircraft and the instructor together, and the history names both', async () => {
  await school.addAircraft({ registration: 'N734QD' });
  await addInstructor(school);
  await openBooking(school, school.admin, await school.addBooking(pilot, { aircraftId: aircraft.id }));

  await pressText('Reassign');
  await pressText('N734QD');
  await pressText('Instructor');
  await pressText('Dana Ortiz');
  await pressLabel('Reassign');

  expect(
    await screen.findByText('Aircraft changed from N172SP to N734QD · Instructor added: Dana Ortiz'),
  ).toBeOnTheScreen();
});

describe('with approval on', () => {
  beforeEach(() => updateRules(school, { requiresApproval: true }));

  it('says that the weeks of a series are requested', async () => {
    await renderApp(pilot);
    await openGridForTomorrow(school);
    await pressBookBlock();

    await pressLabel('Repeat weekly');
    await pressLabel('Request 4 weeks');

    expect(await screen.findByText('4 weeks requested')).toBeOnTheScreen();
  });

  it('does not list a request whose time has passed', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 });
    await renderApp(school.admin);

    await openFromMore('Requests to approve');

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  it('waives the withdrawal of a request inside the notice period', async () => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 3 });
    await openNextBooking(pilot);

    await pressText('Cancel');

    expect(await screen.findByText('This request was never confirmed.')).toBeOnTheScreen();
  });

  it('keeps a declined request out of Upcoming, and calls it "Declined"', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await school.callOperation(school.admin, 'declineBooking', { bookingId });
    await renderApp(pilot);
    await pressText('Schedule');
    await screen.findByText('Nothing booked yet');

    await pressLabel('Show cancelled bookings');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });
});
