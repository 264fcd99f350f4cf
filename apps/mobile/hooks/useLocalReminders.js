import { listCurrencyStatuses } from '@ramplight/domain';
import { useEffect } from 'react';
import { getPreferencesQuery } from '../lib/api/notifications';
import { planReminders, toPhoneClock } from '../lib/planReminders';
import { useCurrencyFacts } from './useCurrencyFacts';
import { useServices, useSessionStore, useStatusStore } from './useServices';
import { useNow, useSession } from './useSession';
import { useStableValue } from './useStableValue';
import { useSubscription } from './useSubscription';
import { useUpcomingBookings } from './useUpcomingBookings';

/** Keeps the phone's pending notifications equal to what the member's bookings, currency and preferences imply. */
export function useLocalReminders() {
  const { device } = useServices();
  const { organization, member, profile, aircraftById } = useSession();
  const now = useNow();
  const facts = useCurrencyFacts();
  const hasPermission = useStatusStore((state) => state.hasNotificationPermission);
  const clockOffsetMs = useSessionStore((state) => state.clockOffsetMs);
  const bookings = useUpcomingBookings(member.id).data?.upcoming;
  const { data } = useSubscription({ preferences: getPreferencesQuery(member.id) });

  const currencyStatuses = listCurrencyStatuses({ ...facts, profile });
  const isReady = hasPermission && bookings && data;
  const reminders = useStableValue(
    isReady ? planReminders({ ...data, bookings, currencyStatuses, aircraftById, organization, now }) : null,
  );

  // The adapter schedules the reminders again when this changes.
  const phoneUtcOffset = new Date(now).getTimezoneOffset();

  useEffect(() => {
    if (reminders) {
      device.notifications.setReminders(toPhoneClock(reminders, clockOffsetMs), organization.id);
    }
  }, [device, reminders, clockOffsetMs, organization.id, phoneUtcOffset]);
}
