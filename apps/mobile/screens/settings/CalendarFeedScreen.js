import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { CalendarLinkCard } from '../../components/settings/CalendarLinkCard';
import { Button, Card, ConfirmSheet, EmptyState, Hint, Screen, Sheet, SubmitControls, Text } from '../../components/ui';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubmit } from '../../hooks/useSubmit';
import { saveCalendarFeed } from '../../lib/api/members';
import { formatRelativeTime } from '../../lib/text/timeText';

export function CalendarFeedScreen() {
  const { member, timeZone } = useSession();
  const today = useToday();
  const { openSheet, isOpen, closeSheet } = useSheets();
  // The server keeps only a hash, so the link is known only on the screen that created it.
  const [url, setUrl] = useState(null);
  const submission = useSubmit(saveCalendarFeed, {
    onSuccess({ baseUrl }, { token }) {
      setUrl(`${baseUrl}/${token}.ics`);
      closeSheet();
    },
  });
  const feed = member.calendarFeed;
  const hasUrl = Boolean(feed && url);

  function handleCreate() {
    setUrl(null);
    submission.submit(submission.isUnresolved ? submission.input : { token: randomUUID() });
  }
  const footer = (!feed || (submission.isUnresolved && !isOpen('replace'))) && (
    <SubmitControls submission={submission} icon="link-variant" label="Create my link" onPress={handleCreate} />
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
                ? `Its link was created ${formatRelativeTime(feed.createdAt, today, timeZone)}, and can't be shown again. `
                : 'Subscribe once, and bookings appear, move and disappear by themselves in Apple Calendar, Google Calendar or Outlook.'
            }
          />
        </Card>
      )}
      {feed && !hasUrl && (
        <Button
          requiresConnection
          variant="outlined"
          icon="link-variant"
          label="Replace my link"
          onPress={() => openSheet('replace')}
        />
      )}
      {feed && (
        <Button requiresConnection variant="outlinedDestructive" label="Turn off" onPress={() => openSheet('end')} />
      )}
      <Hint isCentered>
        Your calendar decides how often it checks, which can be once a day. For a late change, trust this app.
      </Hint>
      {isOpen('replace') && (
        <Sheet title="Replace your link?" onClose={closeSheet}>
          <Text>The old link stops working, so each calendar that uses it needs the new one.</Text>
          <SubmitControls submission={submission} label="Replace link" onPress={handleCreate} />
        </Sheet>
      )}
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
