import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { range } from 'es-toolkit';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneDevice } from '../phoneDevice';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-calendar/legacy');
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { calendar, connectivity, files, haptics, links, notifications } = phoneDevice;

afterEach(() => jest.clearAllMocks());

describe('calendar', () => {
  const event = {
    title: 'Flight in N172SP',
    location: 'Cedar Ridge',
    startAt: 1000,
    endAt: 2000,
    timeZone: 'America/Denver',
  };

  beforeEach(() => createEventInCalendarAsync.mockResolvedValue({ action: 'saved' }));

  it('opens the system dialog with the times as dates', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');

    await calendar.addEvent(event);

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: event.title,
      location: event.location,
      timeZone: event.timeZone,
      startDate: new Date(1000),
      endDate: new Date(2000),
    });
  });

  it('needs a permission only on iOS before version 17', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
    requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await calendar.addEvent(event)).toBe(Platform.select({ ios: 'denied', android: 'saved' }));
  });
});

describe('connectivity', () => {
  it.each([
    [false, true],
    [true, false],
    [null, false],
  ])('reports isConnected=%s as isOffline=%s', (isConnected, isOffline) => {
    const listener = jest.fn();
    connectivity.subscribeToConnectivity(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(isOffline);
  });

  it('turns the reachability request off', () => {
    connectivity.subscribeToConnectivity(jest.fn());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('files', () => {
  it('reads the picked file as base64', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'people.csv', uri: 'file:///picked' }] });
    File.mockImplementation((uri) => ({ base64: async () => `content of ${uri}` }));

    const file = await files.pickFile();

    expect(await file.readBase64()).toBe('content of file:///picked');
  });

  it('returns null when the picker is dismissed', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('shares a CSV file from the cache directory', async () => {
    const write = jest.fn();
    File.mockImplementation((recordLookup, name) => ({ uri: `${recordLookup}/${name}`, create: jest.fn(), write }));

    await files.shareCsv({ fileName: 'people.csv', text: 'Name' });

    expect(write).toHaveBeenCalledWith('Name');
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/people.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });
});

describe('haptics', () => {
  it('signals success with the success feedback', () => {
    haptics.signalSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('links', () => {
  it('reports the link that started the app', async () => {
    Linking.getInitialURL.mockResolvedValue('ramplight://open/invite?token=t');

    const url = await new Promise((resolve) => links.subscribeToLinks(resolve));

    expect(url).toBe('ramplight://open/invite?token=t');
  });

  it('dials a number without its formatting and extension', () => {
    links.callPhoneNumber('+1 (303) 555-0101 ext. 4');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+13035550101');
  });
});

describe('notifications', () => {
  const reminder = {
    id: 'r1',
    title: 'Medical expires today',
    body: 'Add your new medical.',
    at: Date.now() + 3_600_000,
    target: { type: 'currency', orgId: 'o1' },
  };

  const listScheduledIds = () => notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

  beforeEach(() => notifee.getTriggerNotifications.mockResolvedValue([]));

  it('schedules only the earliest 64 reminders', async () => {
    const reminders = range(100, 0, -1).map((index) => ({ ...reminder, id: `r${index}`, at: reminder.at + index }));

    await notifications.setReminders(reminders, 'o1');

    expect(listScheduledIds()).toEqual(range(1, 65).map((index) => `r${index}`));
  });

  it("replaces one organization's reminders and keeps another's", async () => {
    const buildPending = (orgId) => ({
      notification: { id: orgId, data: { orgId } },
      trigger: { timestamp: reminder.at },
    });
    notifee.getTriggerNotifications.mockResolvedValue([buildPending('o1'), buildPending('o2')]);

    await notifications.setReminders([], 'o1');

    expect(listScheduledIds()).toEqual(['o2']);
  });

  it("schedules a reminder that passes Notifee's own validation, with an inexact alarm", async () => {
    const validateNotification = jest.requireActual(
      '@notifee/react-native/dist/validators/validateNotification',
    ).default;
    const validateTrigger = jest.requireActual('@notifee/react-native/dist/validators/validateTrigger').default;

    await notifications.setReminders([reminder]);

    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(validateNotification(notification)).toMatchObject({ id: 'r1', data: reminder.target });
    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: reminder.at,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('clears only after an earlier update has finished scheduling', async () => {
    notifications.setReminders([reminder]);

    await notifications.clearAll();

    expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
      notifee.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });

  it.each([
    ['DENIED', false],
    ['NOT_DETERMINED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('reads the status %s as hasPermission=%s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });

    expect(await notifications.hasPermission()).toBe(expected);
  });

  it('reports the target of a pressed notification', async () => {
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue(null);
    notifications.subscribeToPresses(listener);

    await notifee.onForegroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: { notification: { data: reminder.target } },
    });

    expect(listener).toHaveBeenCalledWith(reminder.target);
  });
});
