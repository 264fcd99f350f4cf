import { DAY_MS, getLocalDate, indexById, isChannelEnabled, listCurrencyStatuses } from '@ramplight/domain';
import { isNil, omitBy, sortBy, zipObject } from 'es-toolkit';
import { getScheduleQuery } from '../lib/api/bookings';
import { getAbsolutePath, readQuery } from '../lib/api/listenToQuery';
import { getNotificationsQuery, getPreferencesQuery } from '../lib/api/notifications';
import { getMembershipsQuery } from '../lib/api/organizations';
import { getSessionQueries } from '../lib/api/session';
import { planReminders, toPhoneClock } from '../lib/planReminders';
import { clearOtherOrganizationEntries, clearQueryCache, getCacheEntryKey, writeCacheEntry } from '../lib/queryCache';
import { readSeenUntil, writeSeenUntil } from '../lib/seenNotifications';
import { createSessionStore, readClock } from './sessionStore';

const NOTIFICATION_COUNT = 20;
const MAX_SHOWN_COUNT = 5;

/** The user can open the app and sign out while a refresh runs. */
function assertSignedIn({ firebase, userId }) {
  if (firebase.auth.currentUser?.uid !== userId) {
    throw new Error('User signed out during the refresh');
  }
}

/** Reads named queries from the server, and stores their results in the query cache. */
async function refreshQueries(context, orgId, queries) {
  async function refreshQuery(relativeQuery) {
    const query = { ...relativeQuery, collectionPath: getAbsolutePath(relativeQuery, orgId) };
    const data = await readQuery(context.firebase.firestore, query);
    assertSignedIn(context);
    await writeCacheEntry(getCacheEntryKey(context.userId, query), { data, updatedAt: context.now });
    return data;
  }
  return zipObject(Object.keys(queries), await Promise.all(Object.values(queries).map(refreshQuery)));
}

function readOrganizationData(context, membership) {
  return refreshQueries(context, membership.id, {
    ...getSessionQueries(membership),
    upcoming: getScheduleQuery(membership.memberId, context.now - DAY_MS),
    preferences: getPreferencesQuery(membership.memberId),
    notifications: getNotificationsQuery(membership.memberId, NOTIFICATION_COUNT),
  });
}

function updateReminders({ device, now, clockOffsetMs }, data) {
  const { organization, preferences, upcoming: bookings, fleet } = data;
  const currencyStatuses = listCurrencyStatuses({ ...data, today: getLocalDate(now, organization.timezone) });
  const reminders = planReminders({
    organization,
    preferences,
    bookings,
    currencyStatuses,
    aircraftById: indexById(fleet),
    now,
  });
  return device.notifications.setReminders(toPhoneClock(reminders, clockOffsetMs), organization.id);
}

/** A currency notification repeats a local reminder, so it is not an update. */
function listUpdates({ organization, preferences, notifications }, seenUntil) {
  const isUpdate = ({ category, readAt, createdAt }) => category !== 'currency' && !readAt && createdAt > seenUntil;
  return (isChannelEnabled(preferences, 'update', 'Device') ? notifications.filter(isUpdate) : []).map(
    (notification) => ({
      ...notification,
      // A local notification cannot hold null.
      target: { ...omitBy(notification.target, isNil), orgId: organization.id },
    }),
  );
}

async function showUpdates(context, organizationData) {
  const seenUntil = (await readSeenUntil(context.userId)) ?? context.now;
  const updates = sortBy(
    organizationData.flatMap((data) => listUpdates(data, seenUntil)),
    ['createdAt'],
  );
  await context.device.notifications.showUpdates(updates.slice(-MAX_SHOWN_COUNT));
  await writeSeenUntil(context.userId, updates.at(-1)?.createdAt ?? seenUntil);
}

async function loadContext({ firebase, device }) {
  const sessionStore = createSessionStore();
  await Promise.all([sessionStore.persist.rehydrate(), firebase.auth.authStateReady()]);
  return {
    firebase,
    device,
    userId: firebase.auth.currentUser?.uid,
    now: readClock(sessionStore),
    clockOffsetMs: sessionStore.getState().clockOffsetMs,
  };
}

/** Updates the query cache and the reminders of each of the user's organizations, and shows what is new. It renders nothing. */
export async function refreshInBackground(services) {
  const context = await loadContext(services);
  const { device, userId } = context;
  if (!userId) {
    await Promise.all([clearQueryCache(), device.notifications.clearAll()]);
    return;
  }
  const { memberships } = await refreshQueries(context, null, { memberships: getMembershipsQuery(userId) });
  const activeMemberships = memberships.filter(({ active }) => active);
  const organizationData = await Promise.all(
    activeMemberships.map((membership) => readOrganizationData(context, membership)),
  );
  const activeOrgIds = activeMemberships.map(({ id }) => id);
  await Promise.all([
    clearOtherOrganizationEntries(userId, activeOrgIds),
    device.notifications.keepRemindersOf(activeOrgIds),
  ]);
  if (await device.notifications.hasPermission()) {
    assertSignedIn(context);
    await Promise.all([
      ...organizationData.map((data) => updateReminders(context, data)),
      showUpdates(context, organizationData),
    ]);
  }
}
