import { DAY_MS, expandUnavailability, formatDate, getLocalDate, LIMITS } from '@ramplight/domain';
import { useState } from 'react';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { deleteUnavailability, skipOccurrence } from '../../lib/api/availability';
import { describeUnavailability } from '../../lib/text/availabilityText';
import { joinParts } from '../../lib/text/commonText';
import { ActionTile, Card, ConfirmSheet, ExpandableList, ListRow, RequestButton, Row, Section, Sheet } from '../ui';

const OCCURRENCE_LOOKAHEAD_MS = LIMITS.maxDaysAhead * DAY_MS;

/** Edits or deletes an unavailability, or skips or restores one date of a weekly one. */
export function UnavailabilitySheet({ unavailability, onEdit, onClose }) {
  const { timeZone } = useSession();
  const now = useNow();
  const [isDeleting, setIsDeleting] = useState(false);
  const { title, detail } = describeUnavailability(unavailability, timeZone, useToday());
  const occurrences = unavailability.rrule
    ? expandUnavailability(
        { ...unavailability, skippedDates: [] },
        { startAt: now, endAt: now + OCCURRENCE_LOOKAHEAD_MS },
        timeZone,
      )
    : [];

  function handleEdit() {
    onClose();
    onEdit(unavailability);
  }

  function renderOccurrence({ startAt }) {
    const date = getLocalDate(startAt, timeZone);
    const isSkipped = unavailability.skippedDates.includes(date);
    const label = isSkipped ? 'Restore' : 'Skip';
    const button = (
      <RequestButton
        label={label}
        accessibilityLabel={`${label} ${formatDate(date)}`}
        request={skipOccurrence}
        input={{ unavailabilityId: unavailability.id, date, isSkipped: !isSkipped }}
        successMessage={`${formatDate(date)} is ${isSkipped ? 'blocked again' : 'free to book'}`}
      />
    );
    return (
      <ListRow
        key={date}
        title={formatDate(date, 'EEEE, MMM d')}
        detail={isSkipped && 'Skipped, so it can be booked'}
        trailing={button}
      />
    );
  }

  if (isDeleting) {
    return (
      <ConfirmSheet
        title="Delete this block?"
        subtitle={joinParts(title, detail)}
        message="The time becomes free to book."
        confirmLabel="Delete block"
        isDestructive
        request={deleteUnavailability}
        input={{ unavailabilityId: unavailability.id }}
        successMessage="Block deleted"
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} subtitle={detail} onClose={onClose}>
      <Row>
        <ActionTile requiresConnection icon="pencil-outline" label="Edit" onPress={handleEdit} />
        <ActionTile
          requiresConnection
          icon="trash-can-outline"
          label="Delete"
          isDestructive
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      {occurrences.length > 0 && (
        <Section title="Coming up">
          <ExpandableList items={occurrences} stepSize={5}>
            {(visibleOccurrences) => <Card isList>{visibleOccurrences.map(renderOccurrence)}</Card>}
          </ExpandableList>
        </Section>
      )}
    </Sheet>
  );
}
