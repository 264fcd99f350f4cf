import { listAudiences } from '@ramplight/domain';
import { upperFirst } from 'es-toolkit';
import { useAnnouncements } from '../../hooks/useAnnouncements';
import { useSession, useToday } from '../../hooks/useSession';
import { formatRelativeTime } from '../../lib/text/timeText';
import { Notice } from '../ui';

export function AnnouncementBanners() {
  const { member, timeZone } = useSession();
  const today = useToday();
  const announcements = useAnnouncements(listAudiences(member)).data ?? [];

  return announcements.map(({ id, text, updatedAt }) => (
    <Notice
      key={id}
      tone="primary"
      icon="bullhorn-outline"
      title={text}
      detail={upperFirst(formatRelativeTime(updatedAt, today, timeZone))}
    />
  ));
}
