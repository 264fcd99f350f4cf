import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { HOUR_MS } from '@ramplight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';
import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const validateNotification = jest.requireActual('@notifee/react-native/dist/validators/validateNotification').default;
const validateTrigger = jest.requireActual('@notifee/react-native/dist/validators/validateTrigger').default;

const REMINDER = {
  id: 'r1',
  title: 'Medical expires today',
  body: 'Add your new medical.',
  at: Date.now() + HOUR_MS,
  target: { type: 'currency', orgId: 'o1' },
};
let notifications, pendingById;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  pendingById = new Map();
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    pendingById.set(notification.id, { notification, trigger }),
  );
  notifee.cancelTriggerNotification.mockImplementation(async (id) => pendingById.delete(id));
  notifee.getTriggerNotifications.mockImplementation(async () => [...pendingById.values()]);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications();
});

const listPendingIds = () => [...pendingById.keys()];
const listScheduledIds = () => notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

describe('reminders', () => {
  it('are only the earliest 64', async () => {
    await notifications.setReminders(
      range(100, 0, -1).map((index) => ({ ...REMINDER, id: `r${index}`, at: REMINDER.at + index })),
      'o1',
    );

    expect(listPendingIds()).toEqual(range(1, 65).map((index) => `r${index}`));
  });

  it("of one organization replace none of another's", async () => {
    await notifications.setReminders([REMINDER], 'o1');
    await notifications.setReminders([{ ...REMINDER, id: 'r2', target: { orgId: 'o2' } }], 'o2');

    await notifications.setReminders([], 'o1');

    expect(listPendingIds()).toEqual(['r2']);
  });

  it('are scheduled again only where they differ, and nothing else is cancelled', async () => {
    await notifications.setReminders([REMINDER, { ...REMINDER, id: 'r2' }], 'o1');

    await notifications.setReminders([REMINDER, { ...REMINDER, id: 'r2', at: REMINDER.at + 1 }], 'o1');

    expect(listScheduledIds()).toEqual(['r1', 'r2', 'r2']);
    expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
    expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  it("are scheduled again when the phone's offset has changed", async () => {
    await notifications.setReminders([REMINDER], 'o1');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-345);

    await notifications.setReminders([REMINDER], 'o1');

    expect(listScheduledIds()).toEqual(['r1', 'r1']);
  });

  it('stay pending while the system is late to deliver them', async () => {
    await notifications.setReminders([REMINDER], 'o1');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(REMINDER.at + 1);

    await notifications.setReminders([REMINDER], 'o1');
    clock.mockRestore();

    expect(listPendingIds()).toEqual(['r1']);
  });

  it("pass Notifee's own validation, with an inexact alarm", async () => {
    await notifications.setReminders([REMINDER], 'o1');

    const { notification, trigger } = pendingById.get('r1');
    expect(validateNotification(notification)).toMatchObject({ id: 'r1', data: REMINDER.target });
    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: REMINDER.at,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('are cleared even while they are being scheduled', async () => {
    notifications.setReminders([REMINDER], 'o1');

    await notifications.clearAll();

    expect([listScheduledIds(), listPendingIds()]).toEqual([['r1'], []]);
  });

  it('of a lost membership are cancelled', async () => {
    await notifications.setReminders([REMINDER], 'o1');

    await notifications.keepRemindersOf(['o2']);

    expect(listPendingIds()).toEqual([]);
  });
});

it("shows an update that passes Notifee's own validation", async () => {
  await notifications.showUpdates([{ ...REMINDER, target: { type: 'confirm', startAt: 1000, orgId: 'o1' } }]);

  expect(validateNotification(notifee.displayNotification.mock.lastCall[0])).toMatchObject({ data: { startAt: 1000 } });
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

describe('a press', () => {
  const notification = { id: 'r1', data: REMINDER.target };
  const emitPress = () =>
    notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });

  /** Returns the targets that the app is given as it starts. */
  async function startApp() {
    const targets = [];
    notifications.subscribeToPresses((target) => targets.push(target));
    await new Promise(setImmediate);
    return targets;
  }

  it('reports its target', async () => {
    const targets = await startApp();

    await emitPress();

    expect(targets).toEqual([REMINDER.target]);
  });

  describe('that starts the app', () => {
    // Under the scene life cycle, iOS has the event alone.
    beforeEach(async () => {
      notifee.getInitialNotification.mockResolvedValue(Platform.select({ ios: null, android: { notification } }));
      await emitPress();
    });

    it('is reported once', async () => {
      expect(await startApp()).toEqual([REMINDER.target]);
    });

    it('is not reported to the next start', async () => {
      await startApp();
      notifications = createNotifications();

      expect(await startApp()).toEqual([]);
    });
  });
});
