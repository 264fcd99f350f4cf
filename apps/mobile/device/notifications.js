import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { differenceBy, isEqual, omit, sortBy } from 'es-toolkit';
import { Platform } from 'react-native';
import { createLaunchRecord } from './launchRecord';

const REMINDER_CHANNEL = { id: 'reminders', name: 'Flight and currency reminders', sound: 'default' };
const UPDATE_CHANNEL = { id: 'updates', name: 'Changes and news', sound: 'default' };
// iOS keeps only this many pending notifications.
const MAX_PENDING_COUNT = 64;

const launchRecord = createLaunchRecord('notification');

function isGranted({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function buildNotification({ id, title, body, target }, channel, extraData) {
  return {
    id,
    title,
    body,
    data: { ...target, ...extraData },
    ios: { sound: 'default' },
    android: { channelId: channel.id, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
  };
}

const getTarget = ({ data }) => omit(data, ['utcOffset']);

/** iOS stores a trigger as a wall time, which means another instant once the phone's offset has changed. */
function addUtcOffset(reminder) {
  return { ...reminder, utcOffset: String(new Date(reminder.at).getTimezoneOffset()) };
}

/** It replaces a pending reminder with the same id. */
function scheduleReminder(reminder) {
  return notifee.createTriggerNotification(
    buildNotification(reminder, REMINDER_CHANNEL, { utcOffset: reminder.utcOffset }),
    // An inexact alarm needs no permission, and still fires while the phone is idle.
    { type: TriggerType.TIMESTAMP, timestamp: reminder.at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  );
}

async function listPendingReminders() {
  const pending = await notifee.getTriggerNotifications();
  return pending.map(({ notification, trigger }) => ({
    id: notification.id,
    title: notification.title,
    body: notification.body,
    target: getTarget(notification),
    at: trigger.timestamp,
    utcOffset: notification.data.utcOffset,
  }));
}

/** Android's call that cancels all reminders resolves before it has deleted them, and would delete later ones too. */
function cancelReminders(reminders) {
  return Promise.all(reminders.map(({ id }) => notifee.cancelTriggerNotification(id)));
}

/** Sets the reminders of one organization and keeps the earliest of all. It changes only those that differ. */
async function updateReminders(reminders, orgId) {
  const pendingReminders = await listPendingReminders();
  const isPending = (reminder) => pendingReminders.some((pending) => isEqual(pending, reminder));
  const candidates = [...pendingReminders.filter(({ target }) => target.orgId !== orgId), ...reminders].map(
    addUtcOffset,
  );
  // Notifee rejects a timestamp that has passed. Android may still be about to deliver one that is pending.
  const expectedReminders = sortBy(
    candidates.filter((reminder) => reminder.at > Date.now() || isPending(reminder)),
    ['at'],
  ).slice(0, MAX_PENDING_COUNT);

  await cancelReminders(differenceBy(pendingReminders, expectedReminders, ({ id }) => id));
  await notifee.createChannel(REMINDER_CHANNEL);
  await Promise.all(expectedReminders.filter((reminder) => !isPending(reminder)).map(scheduleReminder));
}

async function showUpdates(updates) {
  await notifee.createChannel(UPDATE_CHANNEL);
  for (const update of updates) {
    await notifee.displayNotification(buildNotification(update, UPDATE_CHANNEL));
  }
}

async function cancelOtherReminders(orgIds) {
  await cancelReminders((await listPendingReminders()).filter(({ target }) => !orgIds.includes(target.orgId)));
}

async function clearNotifications() {
  await cancelOtherReminders([]);
  await notifee.cancelDisplayedNotifications();
}

/** Returns the notification that started the app on Android, unless it is only repeated from Recents. */
async function takeAndroidLaunchNotification() {
  const notification = (await notifee.getInitialNotification())?.notification;
  const key = notification ? `${notification.id}:${notification.title}:${notification.body}` : null;
  if ((await launchRecord.isConsumed(key)) || !key) {
    return null;
  }
  await launchRecord.markConsumed(key);
  return notification;
}

/** The only module that uses Notifee, which is no longer maintained. Call it once, before the app is registered. */
export function createNotifications() {
  let pressListener = null;
  let earlyNotification = null;
  let lastUpdate = Promise.resolve();

  // Updates run in order, so that reminders being scheduled cannot outlive the clearing at sign-out.
  function enqueueUpdate(runUpdate) {
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  async function handleEvent({ type, detail }) {
    if (type !== EventType.PRESS) {
      return;
    }
    if (pressListener) {
      pressListener(getTarget(detail.notification));
    } else {
      earlyNotification = detail.notification;
    }
  }

  /** Under the scene life cycle iOS reports no initial notification, only a press that can precede the listener. */
  async function takeLaunchNotification() {
    const notification = earlyNotification;
    earlyNotification = null;
    return Platform.OS === 'android' ? takeAndroidLaunchNotification() : notification;
  }

  /** Calls `listener(target)` for the notification that started the app and for each later press. */
  function subscribeToPresses(listener) {
    pressListener = listener;
    takeLaunchNotification().then((notification) => notification && listener(getTarget(notification)));
    return () => {
      pressListener = null;
    };
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  return {
    hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    setReminders: (reminders, orgId) => enqueueUpdate(() => updateReminders(reminders, orgId)),
    keepRemindersOf: (orgIds) => enqueueUpdate(() => cancelOtherReminders(orgIds)),
    showUpdates: (updates) => enqueueUpdate(() => showUpdates(updates)),
    clearAll: () => enqueueUpdate(clearNotifications),
    subscribeToPresses,
  };
}
