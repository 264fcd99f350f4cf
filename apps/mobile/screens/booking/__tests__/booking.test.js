import { screen, waitFor } from '@testing-library/react-native';
import { openGridForTomorrow } from '../../../test/navigation';
import {
  addInstructor,
  createSchool,
  createSchoolWithPilot,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';

describe('Book a flight', () => {
  it('starts at the beginning of a free interval that a screen reader activates', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addBooking(await school.addPilot(), { aircraftId: aircraft.id });
    await renderApp(pilot);
    await openGridForTomorrow(school);

    await pressLabel('N172SP free 12:00 PM – 12:00 AM');

    expect(await screen.findByLabelText('Start: 12:00 PM')).toBeOnTheScreen();
  });

  it('shows "Slot just taken" on Confirm when someone else books first', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await renderApp(pilot);
    await openGridForTomorrow(school);
    await pressText('Tap to confirm');

    await school.addBooking(await school.addPilot(), { aircraftId: aircraft.id });

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  });

  it('lets an instructor book a ground lesson for a student', async () => {
    const { school, pilot } = await createSchoolWithPilot();
    const instructor = await addInstructor(school);
    await renderApp(instructor);
    await openGridForTomorrow(school);

    await pressLabel(/^Pilot:/);
    await pressText('Maya Chen');
    await pressLabel(/^Aircraft:/);
    await pressText('Ground lesson');
    await pressText('Tap to confirm');
    await pressLabel('Book lesson');

    await screen.findByText('Booked and confirmed');
    expect(await school.listRecords('bookings')).toMatchObject([
      { memberId: pilot.id, instructorId: instructor.id, aircraftId: null },
    ]);
  });

  it('says that the operator has no aircraft', async () => {
    const school = await createSchool();
    await renderApp(await school.addMember({ password: PASSWORD }));

    await pressText('Book');

    expect(await screen.findByText("Your operator hasn't added aircraft yet.")).toBeOnTheScreen();
  });
});

describe('Booking detail', () => {
  it('hands the flight to the calendar', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    const device = await renderApp(pilot);
    await pressText('Schedule');
    await pressText('N172SP · Solo');

    await pressText('Add to calendar');

    expect(device.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Flight in N172SP', ...school.getInterval('10:00', '12:00') }),
    );
  });

  it('cancels a booking together with the following weeks of its series', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.callOperation(pilot, 'createSeries', {
      aircraftId: aircraft.id,
      ...school.getInterval('10:00', '12:00'),
      weekIndexes: [0, 1],
    });
    await renderApp(pilot);
    await pressText(/^Next flight/);

    await pressText('Cancel');
    await pressText('Schedule change');
    await pressText('Also cancel the following weeks');
    await pressLabel('Cancel booking');

    await waitFor(async () =>
      expect(await school.listRecords('bookings')).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]),
    );
  });

  it('asks before closing a cancellation that has a reason chosen', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await renderApp(pilot);
    await pressText(/^Next flight/);
    await pressText('Cancel');
    await pressText('Weather');

    await pressLabel('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
