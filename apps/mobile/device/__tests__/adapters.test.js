import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { phoneDevice } from '../phoneDevice';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-calendar/legacy');
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { background, calendar, connectivity, files, haptics, links } = phoneDevice;

afterEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('background', () => {
  it('registers the task that it defines', () => {
    background.registerRefresh(jest.fn());

    expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 30 });
  });

  it('reports a failed refresh to the system', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    background.registerRefresh(() => Promise.reject(new Error('Timeout')));

    expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult.Failed);
  });
});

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
    File.mockImplementation((directory, name) => ({ uri: `${directory}/${name}`, create: jest.fn(), write }));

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

  it('does not repeat a consumed launch link on Android', async () => {
    const url = 'ramplight://open/invite?token=t';
    const listener = jest.fn();
    Linking.getInitialURL.mockResolvedValue(url);
    await links.markLinkConsumed(url);

    links.subscribeToLinks(listener);
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual(Platform.select({ ios: [[url]], android: [] }));
  });

  it('dials a number without its formatting and extension', () => {
    links.callPhoneNumber('+1 (303) 555-0101 ext. 4');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+13035550101');
  });
});
