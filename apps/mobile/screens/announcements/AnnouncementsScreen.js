import { AUDIENCE_LABELS } from '@ramplight/domain';
import { AnnouncementSheet } from '../../components/announcements/AnnouncementSheet';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  IconTile,
  InlineActions,
  ListRow,
  PendingScreen,
  Screen,
  TextButton,
} from '../../components/ui';
import { useAnnouncements } from '../../hooks/useAnnouncements';
import { useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { deleteAnnouncement } from '../../lib/api/announcements';
import { joinParts } from '../../lib/text/commonText';
import { formatRelativeDate } from '../../lib/text/timeText';

const TITLE = 'Announcements';

export function AnnouncementsScreen() {
  const today = useToday();
  const subscription = useAnnouncements();
  const { openSheet, isOpen, closeSheet, sheetValue: openedAnnouncement } = useSheets();

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }

  function renderAnnouncement(announcement) {
    const { id, text, audience, lastDate, emailedAt } = announcement;
    return (
      <ListRow
        key={id}
        leading={<IconTile icon="bullhorn-outline" />}
        title={text}
        detail={joinParts(
          AUDIENCE_LABELS[audience],
          `through ${formatRelativeDate(lastDate, today)}`,
          emailedAt && 'e-mailed',
        )}
      >
        <InlineActions>
          <TextButton requiresConnection label="Edit" onPress={() => openSheet('form', announcement)} />
          <TextButton
            requiresConnection
            color="error"
            label="Remove"
            onPress={() => openSheet('remove', announcement)}
          />
        </InlineActions>
      </ListRow>
    );
  }

  return (
    <Screen
      title={TITLE}
      subscription={subscription}
      footer={<Button requiresConnection icon="plus" label="New announcement" onPress={() => openSheet('form')} />}
    >
      {subscription.data.length > 0 ? (
        <Card isList>{subscription.data.map(renderAnnouncement)}</Card>
      ) : (
        <EmptyState
          icon="bullhorn-outline"
          title="Nothing announced"
          detail="A closed runway, a new fuel price or a fly-in: it shows on Home until its end date."
        />
      )}
      {isOpen('form') && <AnnouncementSheet announcement={openedAnnouncement} onClose={closeSheet} />}
      {isOpen('remove') && (
        <ConfirmSheet
          title="Remove this announcement?"
          subtitle={openedAnnouncement.text}
          message="It leaves Home at once."
          confirmLabel="Remove announcement"
          isDestructive
          request={deleteAnnouncement}
          input={{ announcementId: openedAnnouncement.id }}
          successMessage="Announcement removed"
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
