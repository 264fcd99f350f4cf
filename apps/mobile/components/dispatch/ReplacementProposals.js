import { formatTimeRange, proposeReplacements, reserveReplacements } from '@ramplight/domain';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useReplacementData } from '../../hooks/useReplacementData';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { buildReplacementOption, describeReplacementWarning } from '../../lib/text/replacementText';
import {
  Card,
  DateTile,
  ErrorNotice,
  ExpandableList,
  Hint,
  ListRow,
  Notice,
  PendingScreen,
  Screen,
  StatusChip,
  SubmitButton,
} from '../ui';
import { ProposalSheet } from './ProposalSheet';
import { UnmovedBookings } from './UnmovedBookings';

function getProposalChip({ replacementName, warning, isKept }) {
  if (replacementName) {
    return warning
      ? { tone: 'warning', icon: 'alert', label: replacementName }
      : { tone: 'success', icon: 'arrow-right', label: replacementName };
  }
  return isKept ? { tone: 'neutral', label: 'Stays' } : { tone: 'warning', label: 'Not moved' };
}

/** `header` goes above the proposals. */
export function ReplacementProposals({ title, header, bookings, field, submission }) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const subscription = useReplacementData(bookings);
  const [chosenIds, setChosenIds] = useState({});
  const [editedBookingId, setEditedBookingId] = useState(null);

  if (!subscription.data) {
    return <PendingScreen title={title} source={subscription} />;
  }
  const { busyIndex, recordLookup } = subscription.data;
  const keptIds = bookings.filter((booking) => booking.keptResourceIds.includes(booking[field])).map(({ id }) => id);
  const overrides = { ...Object.fromEntries(keptIds.map((id) => [id, null])), ...pickBy(chosenIds, Boolean) };
  const proposals = proposeReplacements({ bookings, field, busyIndex, recordLookup, overrides }, ruleContext).map(
    (proposal) => ({
      ...proposal,
      isKept: !proposal.replacementId && keptIds.includes(proposal.booking.id),
      pilotName: recordLookup.profilesById.get(proposal.booking.memberId).fullName,
      replacementName:
        proposal.replacementId && buildReplacementOption(field, proposal.replacementId, recordLookup).label,
    }),
  );
  const moves = proposals.filter(({ replacementId }) => replacementId);
  const unmoved = proposals.filter(({ replacementId, isKept }) => !replacementId && !isKept);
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
      {header}
      <Notice
        tone={unmoved.length === 0 && !moves.some(({ warning }) => warning) ? 'success' : 'warning'}
        title={`${moves.length} of ${formatCount(proposals.length, 'booking')} can move`}
        detail="Each keeps its time, and everyone on it is told. Tap one to change it."
      />
      <ExpandableList items={proposals}>
        {(visibleProposals) => (
          <Card isList>
            {visibleProposals.map((proposal) => (
              <ListRow
                key={proposal.booking.id}
                leading={<DateTile date={proposal.booking.localDates[0]} tone="primary" />}
                title={proposal.pilotName}
                detail={formatTimeRange(proposal.booking, timeZone)}
                status={<StatusChip {...getProposalChip(proposal)} />}
                onPress={() => setEditedBookingId(proposal.booking.id)}
              >
                {proposal.warning && <Hint color="warning">{describeReplacementWarning(proposal.warning)}</Hint>}
              </ListRow>
            ))}
          </Card>
        )}
      </ExpandableList>
      <UnmovedBookings bookings={unmoved.map(({ booking }) => booking)} field={field} />
      {editedProposal && (
        <ProposalSheet
          proposal={editedProposal}
          search={{ field, recordLookup, busyIndex: reserveReplacements(busyIndex, proposals) }}
          onSelect={(replacementId) => setChosenIds({ ...chosenIds, [editedBookingId]: replacementId })}
          onClose={() => setEditedBookingId(null)}
        />
      )}
    </Screen>
  );
}
