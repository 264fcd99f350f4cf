import { getCalendarMonthEnd } from '@ramplight/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  addInstructor,
  createSchool,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';

describe('Currency', () => {
  it('prompts for the medical and suggests its expiry from the exam', async () => {
    const school = await createSchool();
    await renderApp(await school.addMember({ password: PASSWORD }));
    await pressText('Currency');

    await pressLabel('Add medical');
    await pressText('Work it out from the exam date');
    await pressText('Under 40');
    await pressLabel('Save');

    await screen.findByText('Third class medical');
    expect(await school.listRecords('currencyItems')).toMatchObject([
      { expiresAt: getCalendarMonthEnd(school.getDate(), 60) },
    ]);
  });

  it("offers the pilot no edit action for an instructor's entry", async () => {
    const school = await createSchool();
    const pilot = await school.addMember({ password: PASSWORD });
    await school.callOperation(await addInstructor(school), 'saveCurrencyItem', {
      memberId: pilot.id,
      kind: 'flight_review',
      lastDate: school.getDate(),
    });
    await renderApp(pilot);
    await pressText('Currency');

    await pressText('Flight review');

    await screen.findByText(/^Dated/);
    expect(screen.queryByText('Edit')).toBeNull();
  });

  it("lets an instructor find a pilot and verify the pilot's medical", async () => {
    const { school } = await createSchoolWithPilot();
    await renderApp(await addInstructor(school));
    await openFromMore('Students and pilots');
    await fillField('Search by name', 'chen');
    await pressText('Maya Chen');
    await pressText('Third class medical');

    await pressLabel('Verify');

    await screen.findByText('Verified');
    expect(await school.listRecords('currencyItems')).toContainEqual(
      expect.objectContaining({ kind: 'medical', verified: true }),
    );
  });

  it('lets an instructor revoke an endorsement', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    const instructor = await addInstructor(school);
    await school.callOperation(instructor, 'recordEndorsement', {
      memberId: pilot.id,
      aircraftType: aircraft.type,
      date: school.getDate(),
    });
    await renderApp(instructor);
    await openFromMore('Students and pilots');
    await pressText('Maya Chen');
    await pressText('Cessna 172 endorsement');

    await pressLabel('Revoke');
    await pressLabel('Revoke endorsement');

    await screen.findByText('Endorsement revoked');
    expect(await school.readRecord('members', pilot.id)).toMatchObject({ soloEndorsed: false });
  });

  it("lets a pilot enter one of the organization's own items", async () => {
    const { school, pilot } = await createSchoolWithPilot();
    await school.callOperation(school.admin, 'saveCurrencyDefinition', {
      label: 'Safety briefing',
      validity: 'days',
      validityLength: 10,
      entryRole: 'member',
      blocksSolo: true,
    });
    await renderApp(pilot);
    await pressText('Currency');
    await pressText('Safety briefing');

    await pressLabel('Add Safety briefing');
    await pressLabel('Save');

    expect(await screen.findByText('10 days')).toBeOnTheScreen();
  });

  it('lets an admin define an item that blocks solo', async () => {
    const school = await createSchool();
    await renderApp(school.admin);
    await openFromMore('Currency items');

    await pressLabel('Add an item');
    await fillField('Name', "Renter's insurance");
    await pressText('Needed for solo');
    await pressLabel('Save');

    expect(await screen.findByText('Expires on a date · Needed for solo')).toBeOnTheScreen();
  });
});

describe('Availability', () => {
  it('stores a weekly unavailability as a recurrence rule', async () => {
    const school = await createSchool();
    await renderApp(await addInstructor(school));
    await openFromMore('My availability');

    await pressLabel('Add unavailable time');
    await pressText('Repeat every week');
    await pressLabel('Save');

    await screen.findByText('Every week');
    expect(await school.listRecords('unavailabilities')).toMatchObject([
      { rrule: expect.stringMatching(/^FREQ=WEEKLY;BYDAY=\w\w$/) },
    ]);
  });

  it('saves an unavailability of an instructor once their lesson has moved', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    await school.addBooking(pilot, { aircraftId: aircraft.id, instructorId: (await addInstructor(school)).id });
    await school.addMember({ role: 'instructor', fullName: 'Kai Moore' });
    await renderApp(school.admin);
    await pressText('People');
    await pressText('Dana Ortiz');
    await pressText('Availability');
    await pressLabel('Add unavailable time');
    await pressLabel('Save');

    await pressLabel('Find replacements');
    await pressLabel('Move 1 booking');
    await pressLabel('Done');

    expect(await screen.findByText('One-off')).toBeOnTheScreen();
  });

  it('lists a lesson under a new unavailability and cancels it in the same step', async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    const instructor = await addInstructor(school);
    await school.addBooking(pilot, { aircraftId: aircraft.id, instructorId: instructor.id });
    await renderApp(instructor);
    await openFromMore('My availability');
    await pressLabel('Add unavailable time');

    await pressLabel('Save');
    await pressLabel('Cancel 1 booking and save');

    await waitFor(async () => expect(await school.listRecords('bookings')).toMatchObject([{ status: 'cancelled' }]));
  });
});
