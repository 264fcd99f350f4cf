import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { CalendarLinkCard } from '../../components/settings/CalendarLinkCard';
import { Button, Card, ConfirmSheet, EmptyState, Hint, Screen, SubmitControls } from '../../components/ui';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubmit } from '../../hooks/useSubmit';
import { saveCalendarFeed } from '../../lib/api/members';
import { formatRelativeTime } from '../../lib/text/commonText';

export function CalendarFeedScreen() {
  const { member, timeZone } = useSession();
  const today = useToday();
  const { openSheet, isOpen, closeSheet } = useSheets();
  // The server keeps only a hash, so the link is known only on the screen that created it.
  const [url, setUrl] = useState(null);
  const submission = useSubmit(saveCalendarFeed, {
    onSuccess: ({ baseUrl }, { token }) => setUrl(`${baseUrl}/${token}.ics`),
  });
  const feed = member.calendarFeed;
  const hasUrl = Boolean(feed && url);

  const footer = !hasUrl && (
    <SubmitControls
      submission={submission}
      icon="link-variant"
      label={feed ? 'Replace my link' : 'Create my link'}
      onPress={() => submission.submit(submission.isUnresolved ? submission.input : { token: randomUUID() })}
    />
  );
  return (
    <Screen title="Calendar feed" footer={footer}>
      {hasUrl ? (
        <CalendarLinkCard url={url} />
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon={feed ? 'calendar-check-outline' : 'calendar-sync-outline'}
            tone={feed ? 'success' : 'primary'}
            title={feed ? 'Your feed is on' : 'Your flights, in your calendar'}
            detail={
              feed
                ? `Its link was created ${formatRelativeTime(feed.createdAt, today, timeZone)}, and can't be shown again. A new link stops the old one.`
                : 'Subscribe once, and bookings appear, move and disappear by themselves in Apple Calendar, Google Calendar or Outlook.'
            }
          />
        </Card>
      )}
      {feed && (
        <Button requiresConnection variant="outlinedDestructive" label="Turn off" onPress={() => openSheet('end')} />
      )}
      <Hint isCentered>
        Your calendar decides how often it checks, which can be once a day. For a late change, trust this app.
      </Hint>
      {isOpen('end') && (
        <ConfirmSheet
          title="Turn the feed off?"
          message="Its link stops working. Remove the subscription from your calendar too."
          confirmLabel="Turn the feed off"
          isDestructive
          request={saveCalendarFeed}
          input={{ token: null }}
          successMessage="Calendar feed is off"
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
