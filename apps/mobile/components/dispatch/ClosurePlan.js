import { formatDate, listConversions, reserveSimulators } from '@ramplight/domain';
import { isEqual, pick, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useRuleContext } from '../../hooks/useSession';
import { formatAircraftName, getNotablePurpose } from '../../lib/text/bookingText';
import { getDecisionChip } from '../../lib/text/closureText';
import { joinParts } from '../../lib/text/commonText';
import { abbreviateName } from '../../lib/text/nameText';
import { Card, ExpandableList, Hint, ListRow, OptionSheet, StatusChip, TimeTile } from '../ui';

function listOptions(conversions, aircraftById) {
  const describeConversion = ({ aircraftId }) =>
    aircraftId
      ? { label: `Move to ${aircraftById.get(aircraftId).registration}`, detail: 'Same time and instructor' }
      : { label: 'Make it a ground lesson', detail: 'Same time and instructor' };
  return [
    ...conversions.map((decision) => ({ decision, ...describeConversion(decision) })),
    { decision: { choice: 'keep', aircraftId: null }, label: 'Keep it', detail: 'It can fly in spite of this closure' },
    { decision: { choice: 'cancel', aircraftId: null }, label: 'Cancel it', detail: 'The late flag is waived' },
  ].map(({ decision, ...option }, index) => ({ ...option, value: index, decision }));
}

function DecisionSheet({ entry, plan, facts: { busyIndex, recordLookup }, onSelect, onClose }) {
  const ruleContext = useRuleContext();
  const { booking } = entry;
  const summary = useBookingSummary(booking);
  // A simulator that is only proposed for another lesson can be taken from it.
  const chosenEntries = plan.filter(({ isChosen }) => isChosen);
  const conversions = listConversions(
    { booking, busyIndex: reserveSimulators(busyIndex, chosenEntries), recordLookup },
    ruleContext,
  );
  const options = listOptions(conversions, recordLookup.aircraftById);

  return (
    <OptionSheet
      title="What becomes of it?"
      subtitle={summary}
      options={options.map(({ decision, ...option }) => option)}
      value={options.findIndex(({ decision }) => isEqual(decision, pick(entry, ['choice', 'aircraftId'])))}
      onSelect={(index) => onSelect({ ...options[index].decision, isChosen: true })}
      onClose={onClose}
    />
  );
}

/** The result of planClosure. Unless `isLocked`, a tap on a flight changes its choice. `facts` are from useReplacementData. */
export function ClosurePlan({ plan, facts, isLocked, onDecision }) {
  const [editedId, setEditedId] = useState(null);
  const { aircraftById, profilesById } = facts.recordLookup;
  const editedEntry = plan.find(({ booking }) => booking.id === editedId);

  const spansDays = uniqBy(plan, ({ booking }) => booking.localDates[0]).length > 1;

  function renderEntry({ booking, ...decision }) {
    const instructorName = profilesById.get(booking.instructorId)?.fullName;
    return (
      <ListRow
        key={booking.id}
        leading={<TimeTile at={booking.startAt} />}
        title={profilesById.get(booking.memberId)?.fullName}
        detail={joinParts(
          spansDays && formatDate(booking.localDates[0]),
          formatAircraftName(booking, aircraftById),
          instructorName ? abbreviateName(instructorName) : 'Solo',
          getNotablePurpose(booking),
        )}
        status={<StatusChip {...getDecisionChip(decision, aircraftById)} />}
        onPress={isLocked ? undefined : () => setEditedId(booking.id)}
      />
    );
  }

  return (
    <>
      <ExpandableList items={plan}>{(entries) => <Card isList>{entries.map(renderEntry)}</Card>}</ExpandableList>
      {!isLocked && (
        <Hint>Tap a flight to change what becomes of it. Everyone is told, and can cancel with no late flag.</Hint>
      )}
      {editedEntry && (
        <DecisionSheet
          entry={editedEntry}
          plan={plan}
          facts={facts}
          onSelect={(decision) => onDecision(editedId, decision)}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}
