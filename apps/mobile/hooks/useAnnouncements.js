import { orderBy } from 'es-toolkit';
import { getAnnouncementsQuery } from '../lib/api/announcements';
import { useSession, useToday } from './useSession';
import { useSubscription } from './useSubscription';

/** Subscribes to today's announcements for `audiences`, or for any. `data` has the latest first. */
export function useAnnouncements(audiences) {
  const { sessionDate } = useSession();
  const today = useToday();
  const subscription = useSubscription({ list: getAnnouncementsQuery(sessionDate, audiences) });
  const announcements = subscription.data?.list.filter(({ lastDate }) => lastDate >= today);
  return { ...subscription, data: announcements && orderBy(announcements, ['updatedAt'], ['desc']) };
}
