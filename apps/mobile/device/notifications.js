import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { sortBy } from 'es-toolkit';

const CHANNEL = { id: 'reminders', name: 'Flight and currency reminders', sound: 'default' };

// iOS keeps only this many pending notifications.
const MAX_PENDING_COUNT = 64;

function isGranted({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function scheduleReminder({ id, title, body, at, target }) {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: target,
      ios: { sound: 'default' },
      android: { channelId: CHANNEL.id, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    },
    // An inexact alarm needs no permission, and still fires while the phone is idle.
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  );
}

async function listPendingReminders() {
  const pending = await notifee.getTriggerNotifications();
  return pending.map(({ notification: { id, title, body, data }, trigger }) => ({
    id,
    title,
    body,
    target: data,
    at: trigger.timestamp,
  }));
}

/** Replaces the reminders of one organization and keeps the earliest of all. */
async function replaceReminders(reminders, orgId) {
  const otherReminders = (await listPendingReminders()).filter(({ target }) => target.orgId !== orgId);
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(CHANNEL);
  // Notifee rejects a timestamp that has passed.
  const futureReminders = [...otherReminders, ...reminders].filter(({ at }) => at > Date.now());
  await Promise.all(sortBy(futureReminders, ['at']).slice(0, MAX_PENDING_COUNT).map(scheduleReminder));
}

/** The only module that uses Notifee, which is no longer maintained. Call it once, before the app is registered. */
export function createNotifications() {
  let pressListener = null;
  let lastUpdate = Promise.resolve();

  // Updates run in order, so that reminders being scheduled cannot outlive the clearing at sign-out.
  function enqueueUpdate(runUpdate) {
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      pressListener?.(detail.notification.data);
    }
  }

  /** Calls `listener(target)` for the notification that started the app and for each later press. */
  function subscribeToPresses(listener) {
    pressListener = listener;
    notifee.getInitialNotification().then((initial) => initial && listener(initial.notification.data));
    return notifee.onForegroundEvent(handleEvent);
  }

  notifee.onBackgroundEvent(handleEvent);
  return {
    hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    setReminders: (reminders, orgId) => enqueueUpdate(() => replaceReminders(reminders, orgId)),
    clearAll: () => enqueueUpdate(() => notifee.cancelAllNotifications()),
    subscribeToPresses,
  };
}
