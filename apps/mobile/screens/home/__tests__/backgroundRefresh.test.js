import { MINUTE_MS } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { writeSeenUntil } from '../../../lib/seenNotifications';
import { refreshInBackground } from '../../../stores/refreshInBackground';
import { closeApp, createPhone, createSchoolWithPilot, renderApp } from '../../../test/renderApp';

let school, pilot, bookingId, phone;

beforeEach(async () => {
  const scenario = await createSchoolWithPilot();
  ({ school, pilot } = scenario);
  bookingId = await school.addBooking(pilot, { aircraftId: scenario.aircraft.id });
  phone = await createPhone(pilot, { hasNotificationPermission: true });
  await writeSeenUntil(pilot.userId, Date.now() - MINUTE_MS);
});

const cancelAsAdmin = () => school.callOperation(school.admin, 'cancelBooking', { bookingId, reason: 'other' });
const listReminderIds = () => phone.device.notifications.setReminders.mock.lastCall[0].map(({ id }) => id);

it('drops the reminder of a flight that was cancelled', async () => {
  await refreshInBackground(phone);
  expect(listReminderIds()).toContain(`booking:${bookingId}`);
  await cancelAsAdmin();

  await refreshInBackground(phone);

  expect(listReminderIds()).not.toContain(`booking:${bookingId}`);
});

it('shows a change once', async () => {
  await cancelAsAdmin();

  await refreshInBackground(phone);
  await refreshInBackground(phone);

  expect(phone.device.notifications.showUpdates.mock.calls).toMatchObject([
    [[{ title: 'Booking cancelled', target: { bookingId, orgId: school.id } }]],
    [[]],
  ]);
});

it('stores the schedule for a start without a connection', async () => {
  await refreshInBackground(phone);
  await closeApp();

  await renderApp(pilot, { isOffline: true });

  expect(await screen.findByText(/N172SP/)).toBeOnTheScreen();
});

it('keeps no reminders for a member who was deactivated', async () => {
  await cancelAsAdmin();
  await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, active: false });

  await refreshInBackground(phone);

  expect(phone.device.notifications.keepRemindersOf).toHaveBeenCalledWith([]);
});
