import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openBooking } from '../../../test/navigation';
import {
  addBookingFromNow,
  closeApp,
  createSchool,
  fillField,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';
let school, aircraft, pilot, bookingId;

beforeEach(async () => {
  school = await createSchool({ phone: '303-555-0100' });
  aircraft = await school.addAircraft();
  pilot = await school.addSelfDispatcher({ password: PASSWORD });
  bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
});

const reportSquawk = (description) =>
  school.callOperation(school.admin, 'reportSquawk', { aircraftId: aircraft.id, description });
const checkOutAsPilot = () =>
  school.callOperation(pilot, 'checkOutBooking', { bookingId, hobbsOut: 1200, tachOut: 980 });
const listKeyEntries = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('keyInstructions'));

it('says why a check-out is refused', async () => {
  await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, billingAccountNo: null });
  await renderApp(pilot);

  await pressLabel('Check out');

  expect(await screen.findByText('No account number')).toBeOnTheScreen();
  expect(screen.getByLabelText("Can't be checked out yet")).toBeDisabled();
});

it('calls the school from a refused check-out', async () => {
  await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, billingAccountNo: null });
  const device = await renderApp(pilot);
  await pressLabel('Check out');
  await screen.findByText('No account number');

  await pressLabel('Call the school: 303-555-0100');
  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('303-555-0100');
});

it('asks again when a squawk is reported after the others were read', async () => {
  await reportSquawk('Loose visor');
  await renderApp(pilot);
  await pressLabel('Check out');
  await pressText('I have read the squawks');

  await reportSquawk('Soft left brake');

  await screen.findByText('Soft left brake');
  expect(screen.getByLabelText('Read the squawks first')).toBeDisabled();
});

it('lets the pilot correct the out readings in flight', async () => {
  await checkOutAsPilot();
  await openBooking(school, pilot, bookingId);

  await pressLabel('Hobbs out: 1200.0');
  await fillField('Hobbs out', '1201.1');
  await pressLabel('Save readings');

  await waitForBooking(school, bookingId, { hobbsOut: 1201.1 });
});

it('lets the pilot mark a squawk as unsafe', async () => {
  await checkOutAsPilot();
  await openBooking(school, pilot, bookingId);

  await pressText('Squawk');
  await fillField('What is wrong?', 'Soft left brake');
  await pressText('Unsafe to fly');
  await pressLabel('Save squawk');

  expect(await screen.findByText('Unsafe')).toBeOnTheScreen();
});

describe('the key instructions', () => {
  beforeEach(async () => {
    await school.callOperation(school.admin, 'saveKeyInstructions', { aircraftId: aircraft.id, text: 'Key box 3' });
    await checkOutAsPilot();
    await renderApp(pilot);
    await screen.findByText('Key box 3');
  });

  it('open without a connection', async () => {
    await closeApp();

    await renderApp(pilot, { isOffline: true });

    expect(await screen.findByText('Key box 3')).toBeOnTheScreen();
  });

  it('leave the phone when the desk checks the flight in', async () => {
    expect(await listKeyEntries()).toHaveLength(1);

    await school.checkIn(bookingId);

    await waitFor(async () => expect(await listKeyEntries()).toEqual([]));
    expect(screen.queryByText('Key box 3')).toBeNull();
  });
});
