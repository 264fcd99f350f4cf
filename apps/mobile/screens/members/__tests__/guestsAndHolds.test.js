import { screen, waitFor } from '@testing-library/react-native';
import { openBooking } from '../../../test/navigation';
import {
  addBookingFromNow,
  createSchoolWithPilot,
  fillField,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';

let school, aircraft, pilot, dispatcher;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  dispatcher = await school.addMember({ role: 'dispatcher', fullName: 'Noor Haddad', password: PASSWORD });
});

async function openPerson(name) {
  await renderApp(dispatcher);
  await pressText('People');
  await pressText(name);
}

const waitForMember = (memberId, expectedFields) =>
  waitFor(async () => expect(await school.readRecord('members', memberId)).toMatchObject(expectedFields));

describe('a guest', () => {
  const addGuest = async () =>
    (await school.callOperation(dispatcher, 'saveGuest', { fullName: 'Sam Adler' })).memberId;

  it('with a known address offers the existing person', async () => {
    await renderApp(dispatcher);
    await pressText('People');
    await pressLabel('Add people');
    await fillField('Name', 'M. Chen');
    await fillField('E-mail (optional)', pilot.email);
    await pressLabel('Add guest');

    await pressLabel('Use Maya Chen');

    expect(await screen.findByText(pilot.email)).toBeOnTheScreen();
  });

  it('gets a phone number from a dispatcher', async () => {
    const memberId = await addGuest();
    await openPerson('Sam Adler');

    await pressLabel('Edit person');
    await fillField('Phone (optional)', '303-555-0199');
    await pressLabel('Save guest');

    await waitForMember(memberId, { phone: '303-555-0199' });
  });

  it('can become a member', async () => {
    const memberId = await addGuest();
    await openPerson('Sam Adler');

    await pressText('Make a member');
    await pressLabel('Make a member');

    await waitForMember(memberId, { isGuest: false });
  });
});

describe('a hold', () => {
  const placeHold = () => school.callOperation(dispatcher, 'setHold', { memberId: pilot.id, reason: 'Unpaid invoice' });

  it('is placed with a reason', async () => {
    await openPerson('Maya Chen');

    await pressText('Put on hold');
    await fillField('Reason', 'Unpaid invoice');
    await pressLabel('Save hold');

    await waitForMember(pilot.id, { hold: { reason: 'Unpaid invoice' } });
  });

  it('is lifted with one tap', async () => {
    await placeHold();
    await openPerson('Maya Chen');

    await pressLabel('Lift the hold');

    await waitForMember(pilot.id, { hold: null });
  });

  it("takes the place of the Book button on the member's Home", async () => {
    await placeHold();

    await renderApp(pilot);

    expect(await screen.findByText(/Unpaid invoice/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Book a flight')).toBeNull();
  });

  it('is overridden at check-out with a reason', async () => {
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
    await placeHold();
    await openBooking(school, dispatcher, bookingId);

    await pressLabel('Check out');
    await fillField('Reason for the override', 'Paid in cash');
    await pressLabel('Override and check out');

    expect(await screen.findByText('Checked out with a hold override')).toBeOnTheScreen();
  });
});

it('allows self check-out for several members at once', async () => {
  const student = await school.addMember({ role: 'student', fullName: 'Lee Kim' });
  await renderApp(school.admin);
  await pressText('People');

  await pressLabel('Self check-out');
  await pressLabel('Select all');
  await pressLabel('Save 2 changes');

  await waitForMember(pilot.id, { canSelfDispatch: true });
  await waitForMember(student.id, { canSelfDispatch: true });
});

it('warns a pilot on Home that unverified items will stop their own check-out', async () => {
  await school.callOperation(school.admin, 'setSelfDispatch', {
    members: [{ memberId: pilot.id, canSelfDispatch: true }],
  });
  await school.addBooking(pilot, { aircraftId: aircraft.id });

  await renderApp(pilot);

  expect(await screen.findByText(/^Medical not verified/)).toBeOnTheScreen();
});
