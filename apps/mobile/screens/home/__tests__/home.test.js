import { DAY_MS, HOUR_MS } from '@ramplight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  addInstructor,
  closeApp,
  createSchoolWithPilot,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';

async function createSchoolWithBooking() {
  const { school, aircraft, pilot } = await createSchoolWithPilot();
  return {
    school,
    pilot,
    bookingId: await school.addBooking(school.admin, { memberId: pilot.id, aircraftId: aircraft.id }),
  };
}

describe('Home', () => {
  it('offers an instructor for a booking that the pilot can no longer fly solo', async () => {
    const { school, pilot } = await createSchoolWithBooking();
    await addInstructor(school);
    await school.callOperation(pilot, 'saveCurrencyItem', {
      memberId: pilot.id,
      kind: 'medical',
      medicalClass: 'third',
      expiresAt: school.getDate(),
    });
    await renderApp(pilot);

    await pressText('Add an instructor or renew');
    await pressLabel('Add Dana Ortiz, free at this time');
    await pressLabel('Move booking');

    expect(await screen.findByText('Rescheduled · Instructor added: Dana Ortiz')).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  it('schedules a reminder two hours before a flight once permission is given', async () => {
    const { school, pilot } = await createSchoolWithBooking();
    const device = await renderApp(pilot);
    await pressText(/^Next flight/);

    await pressText('Turn on reminders');

    const reminder = expect.objectContaining({ at: school.getInstant('10:00') - 2 * HOUR_MS });
    await waitFor(() =>
      expect(device.notifications.setReminders).toHaveBeenLastCalledWith(expect.arrayContaining([reminder]), school.id),
    );
  });

  it('shows reminders on Home when permission is denied', async () => {
    const { pilot } = await createSchoolWithBooking();
    const device = await renderApp(pilot);
    device.notifications.requestPermission.mockResolvedValue(false);
    await pressText(/^Next flight/);

    await pressText('Turn on reminders');
    await pressLabel('Back');

    expect(await screen.findByText('New booking')).toBeOnTheScreen();
    expect(device.notifications.setReminders).not.toHaveBeenCalled();
  });

  it('opens the booking of a pressed local notification', async () => {
    const { school, pilot, bookingId } = await createSchoolWithBooking();
    const device = await renderApp(pilot);

    act(() => device.emitNotificationPress({ type: 'booking', bookingId, orgId: school.id }));

    expect(await screen.findByText('Booked and confirmed')).toBeOnTheScreen();
  });

  it('opens a week of times from the link of a weather cancellation', async () => {
    const { school, pilot, bookingId } = await createSchoolWithBooking();
    const device = await renderApp(pilot);

    act(() => device.emitLink(`ramplight://open/notification?type=rebook&bookingId=${bookingId}&orgId=${school.id}`));

    expect(await screen.findByLabelText('Next week')).toBeOnTheScreen();
  });
});

it('marks all notifications as read, beyond the first page', async () => {
  const { school, aircraft, pilot } = await createSchoolWithPilot();
  for (const dayOffset of range(1, 23)) {
    await school.addBooking(school.admin, {
      memberId: pilot.id,
      aircraftId: aircraft.id,
      ...school.getInterval('10:00', '10:30', dayOffset),
    });
  }
  await renderApp(pilot);
  await pressLabel('Notifications, 20 unread');

  await pressLabel('Mark all as read');

  await waitFor(async () =>
    expect((await school.listRecords('notifications')).filter(({ readAt }) => readAt)).toHaveLength(22),
  );
});

function waitForCacheEntries(names) {
  const expectedKeys = names.map((name) => expect.stringContaining(name));
  return waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(expect.arrayContaining(expectedKeys)));
}

describe('Query cache', () => {
  async function readStoredText() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  it("shows an instructor the student's name offline", async () => {
    const { school, aircraft, pilot } = await createSchoolWithPilot();
    const instructor = await addInstructor(school);
    await school.addBooking(pilot, { aircraftId: aircraft.id, instructorId: instructor.id });
    await renderApp(instructor);
    await waitFor(async () => expect(await readStoredText()).toMatch(/fullName\W+Maya Chen/));
    await closeApp();

    await renderApp(instructor, { isOffline: true });

    expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
  });

  it('dates an offline screen by its oldest part', async () => {
    const { pilot } = await createSchoolWithBooking();
    await renderApp(pilot);
    await waitForCacheEntries(['upcoming', '/squawks/']);
    await closeApp();
    const squawksKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('/squawks/'));
    await AsyncStorage.mergeItem(squawksKey, JSON.stringify({ updatedAt: Date.now() - DAY_MS }));
    await renderApp(pilot, { isOffline: true });

    await pressText(/^Next flight/);

    await screen.findByText('No open squawks');
    expect(screen.getByText(/^Last updated yesterday/)).toBeOnTheScreen();
  });

  it('offers a restart when a cache entry of the wrong shape breaks the first render', async () => {
    const { pilot } = await createSchoolWithBooking();
    await renderApp(pilot);
    await closeApp();
    const fleetKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('/aircraft/'));
    await AsyncStorage.setItem(fleetKey, JSON.stringify({ version: 1, data: 'not a list', updatedAt: 1 }));
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp(pilot);

    await pressLabel('Back to start');

    errorLog.mockRestore();
    expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
  });

  it('keeps nothing of a member whose page an admin opens', async () => {
    const { school, pilot } = await createSchoolWithBooking();
    await renderApp(school.admin);
    await pressText('People');
    await pressText('Maya Chen');

    await screen.findByText('N172SP · Solo');

    expect(await readStoredText()).not.toContain(pilot.id);
  });
});

describe('Offline cold start', () => {
  let device;

  beforeEach(async () => {
    const { pilot } = await createSchoolWithBooking();
    await renderApp(pilot);
    await waitForCacheEntries(['upcoming', 'documents', 'landings', 'endorsements']);
    await closeApp();
    device = await renderApp(pilot, { isOffline: true });
  });

  it('opens My schedule from the query cache, with its time', async () => {
    await pressText('Schedule');

    expect(await screen.findByText('N172SP · Solo')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated today/)).toBeOnTheScreen();
  });

  it('opens Booking detail from Home with cancelling disabled', async () => {
    await pressText(/^Next flight/);

    await screen.findByText('Length');
    expect(screen.getByText('Cancel')).toBeDisabled();
  });

  it('opens Currency although it was never opened online', async () => {
    await pressText('Currency');

    expect(await screen.findByText('Third class medical')).toBeOnTheScreen();
  });

  it('enables booking when the connection returns', async () => {
    expect(await screen.findByLabelText('You are offline')).toBeDisabled();

    act(() => device.emitIsOffline(false));

    expect(screen.getByLabelText('Book a flight')).toBeEnabled();
  });
});
