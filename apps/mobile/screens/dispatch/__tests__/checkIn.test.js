import { screen } from '@testing-library/react-native';
import {
  addBookingFromNow,
  addInstructor,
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

describe('Check-out and check-in', () => {
  async function openCheckIn() {
    const instructor = await addInstructor(school);
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, instructorId: instructor.id });
    await school.checkOut(bookingId);
    await renderApp(instructor);
    await pressLabel('Check in');
    await fillField('Tach in', '981.2');
    return bookingId;
  }

  it('records the reason when staff override a failed currency check', async () => {
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
    await school.callOperation(pilot, 'saveCurrencyItem', {
      memberId: pilot.id,
      kind: 'medical',
      medicalClass: 'third',
      expiresAt: school.getDate(-1),
    });
    await renderApp(school.admin);
    await pressLabel(/^Maya Chen, /);
    await pressLabel('Check out');

    await fillField('Reason for the override', 'Saw the new certificate');
    await pressLabel('Override and check out');

    await waitForBooking(school, bookingId, { status: 'checked_out' });
    expect(await school.listRecords(`bookings/${bookingId}/events`)).toContainEqual(
      expect.objectContaining({ note: 'Saw the new certificate' }),
    );
  });

  it('defaults the instructor time to the Hobbs time when the instructor checks in', async () => {
    const bookingId = await openCheckIn();

    await fillField('Hobbs in', '1201,5');
    await pressLabel('Check in');

    await waitForBooking(school, bookingId, { status: 'completed', hobbsIn: 1201.5, instructorTime: 1.5 });
  });

  it('shows an error under a Hobbs reading that is below the out reading', async () => {
    await openCheckIn();

    await fillField('Hobbs in', '1199');
    await pressLabel('Check in');

    expect(await screen.findByText('Enter 1200.0 or more.')).toBeOnTheScreen();
  });

  it('asks for confirmation of a Hobbs time that is longer than the booking', async () => {
    await openCheckIn();

    await fillField('Hobbs in', '12015');

    expect(screen.getByLabelText('Confirm the readings first')).toBeDisabled();
  });

  it('keeps the fuel when another reading is corrected', async () => {
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -2 });
    await school.checkOut(bookingId);
    await school.checkIn(bookingId, { fuelGal: 12.5 });
    await renderApp(school.admin);
    await pressLabel(/^Maya Chen, /);
    await pressText('Correct readings');

    await fillField('Hobbs in', '1201.7');
    await pressLabel('Save correction');

    await waitForBooking(school, bookingId, { hobbsIn: 1201.7, fuelGal: 12.5 });
  });

  it('shows the difference to adjust in billing after a correction', async () => {
    await school.callOperation(school.admin, 'saveBillingLink', {
      isEnabled: true,
      url: `${process.env.BILLING_FAKE_URL}/${school.id}`,
    });
    const bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -2 });
    await school.checkOut(bookingId);
    await school.checkIn(bookingId);
    await renderApp(school.admin);
    await pressLabel(/^Maya Chen, /);

    await pressText('Correct readings');
    await fillField('Hobbs in', '1201.7');
    await pressLabel('Save correction');

    expect(await screen.findByText(`+0.2 h flight for account ${pilot.billingAccountNo}`)).toBeOnTheScreen();
  });
});
