import { screen, waitFor } from '@testing-library/react-native';
import { openGridForTomorrow, openNextBooking, pressBookBlock } from '../../../test/navigation';
import {
  addInstructor,
  createSchool,
  createSchoolWithPilot,
  fillField,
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
    await pressBookBlock();

    await school.addBooking(await school.addPilot(), { aircraftId: aircraft.id });

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  });

  it('offers the same time in another aircraft of the type first after "Slot just taken"', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addAircraft({ registration: 'N734QD' });
    await renderApp(pilot);
    await openGridForTomorrow(school);
    await pressBookBlock();

    await school.addBooking(await school.addPilot(), { aircraftId: aircraft.id });

    await screen.findByText('Slot just taken');
    expect((await screen.findAllByLabelText(/^Next free/))[0]).toHaveAccessibleName(/10:00 AM, N734QD$/);
  });

  it('groups the aircraft that a student cannot fly solo', async () => {
    const { school } = await createSchoolWithPilot();
    await addInstructor(school);
    await renderApp(await school.addPilot({ role: 'student', password: PASSWORD }));
    await openGridForTomorrow(school);

    expect(await screen.findByText('With an instructor only')).toBeOnTheScreen();
  });

  it('offers a student an instructor on Confirm without choosing one', async () => {
    const { school } = await createSchoolWithPilot();
    await addInstructor(school);
    await renderApp(await school.addPilot({ role: 'student', password: PASSWORD }));
    await openGridForTomorrow(school);

    await pressBookBlock();

    expect(await screen.findByLabelText('Add Dana Ortiz, free at this time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Instructor: None (solo)')).toBeOnTheScreen();
  });

  it('marks the pilot\'s own booking as "You"', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await renderApp(pilot);

    await openGridForTomorrow(school);

    expect(await screen.findByLabelText('You, N172SP, 10:00 AM – 12:00 PM')).toBeOnTheScreen();
  });

  it('saves the purpose that was chosen on Confirm', async () => {
    const { school, pilot } = await createSchoolWithPilot();
    await renderApp(pilot);
    await openGridForTomorrow(school);
    await pressBookBlock();
    await pressLabel('Purpose: Rental');
    await pressText('Checkride');
    await pressLabel('Done');
    await pressLabel('Book flight');

    await screen.findByText('Booked and confirmed');
    expect(await school.listRecords('bookings')).toMatchObject([{ purpose: 'checkride' }]);
  });

  it('adds a destination to a booking', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addBooking(pilot, { aircraftId: aircraft.id, purpose: 'checkride' });
    await openNextBooking(pilot);

    await pressLabel('Purpose: Checkride');
    await fillField('Destination (optional)', 'Sedona');
    await pressLabel('Save');

    expect(await screen.findByLabelText('Purpose: Checkride · to Sedona')).toBeOnTheScreen();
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
    await pressBookBlock();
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
    await pressLabel('Cancel 2 bookings');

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
