import { formatTimeRange, proposeReplacements, reserveReplacements } from '@ramplight/domain';
import { useState } from 'react';
import { useReplacementData } from '../../hooks/useReplacementData';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { buildReplacementOption } from '../../lib/text/replacementText';
import {
  Card,
  DateTile,
  ErrorNotice,
  ExpandableList,
  ListRow,
  Notice,
  PendingScreen,
  Screen,
  StatusChip,
  SubmitButton,
} from '../ui';
import { ProposalSheet } from './ProposalSheet';
import { UnmovedBookings } from './UnmovedBookings';

export function ReplacementProposals({ title, bookings, field, submission }) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const subscription = useReplacementData(bookings);
  const [overrides, setOverrides] = useState({});
  const [editedBookingId, setEditedBookingId] = useState(null);

  if (!subscription.data) {
    return <PendingScreen title={title} source={subscription} />;
  }
  const { busyIndex, recordLookup } = subscription.data;
  const proposals = proposeReplacements({ bookings, field, busyIndex, recordLookup, overrides }, ruleContext).map(
    (proposal) => ({
      ...proposal,
      pilotName: recordLookup.profilesById.get(proposal.booking.memberId).fullName,
      replacementName:
        proposal.replacementId && buildReplacementOption(field, proposal.replacementId, recordLookup).label,
    }),
  );
  const moves = proposals.filter(({ replacementId }) => replacementId);
  const editedProposal = proposals.find(({ booking }) => booking.id === editedBookingId);

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <SubmitButton
        submission={submission}
        label={`Move ${formatCount(moves.length, 'booking')}`}
        disabledReason={moves.length === 0 ? 'Nothing to move' : null}
        onPress={() => submission.submit(moves)}
      />
    </>
  );
  return (
    <Screen title={title} subscription={subscription} footer={footer}>
      <Notice
        tone={moves.length === proposals.length ? 'success' : 'warning'}
        title={`${moves.length} of ${formatCount(proposals.length, 'booking')} can move`}
        detail="Each keeps its time, and everyone on it is told. Tap one to change it."
      />
      <ExpandableList items={proposals}>
        {(visibleProposals) => (
          <Card isList>
            {visibleProposals.map(({ booking, pilotName, replacementName }) => (
              <ListRow
                key={booking.id}
                leading={<DateTile date={booking.localDates[0]} tone="primary" />}
                title={pilotName}
                detail={formatTimeRange(booking, timeZone)}
                status={
                  replacementName ? (
                    <StatusChip tone="success" icon="arrow-right" label={replacementName} />
                  ) : (
                    <StatusChip tone="warning" label="Not moved" />
                  )
                }
                onPress={() => setEditedBookingId(booking.id)}
              />
            ))}
          </Card>
        )}
      </ExpandableList>
      <UnmovedBookings
        bookings={proposals.filter(({ replacementId }) => !replacementId).map(({ booking }) => booking)}
        field={field}
      />
      {editedProposal && (
        <ProposalSheet
          proposal={editedProposal}
          search={{ field, recordLookup, busyIndex: reserveReplacements(busyIndex, proposals) }}
          onSelect={(replacementId) => setOverrides({ ...overrides, [editedBookingId]: replacementId })}
          onClose={() => setEditedBookingId(null)}
        />
      )}
    </Screen>
  );
}
