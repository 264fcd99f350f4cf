import { findBookingViolation, isSamePlacement } from '@ramplight/domain';
import { useState } from 'react';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useReplacementData } from '../../hooks/useReplacementData';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { getBookingReference } from '../../lib/api/bookings';
import { reassignBooking } from '../../lib/api/dispatch';
import { listBookingDifferences } from '../../lib/text/bookingText';
import { toOptions } from '../../lib/text/commonText';
import { buildReplacementOption, listReplacementOptions } from '../../lib/text/replacementText';
import { GROUND_LESSON_OPTION, SOLO_OPTION } from '../../lib/text/resourceOptions';
import { ConfirmSheet, EmptyState, Hint, OptionList, PendingContent, SegmentedControl } from '../ui';

const FIELD_OPTIONS = toOptions({ aircraftId: 'Aircraft', instructorId: 'Instructor' });

/** Returns the alternatives to the booking's own `field`, given what `draft` has in the other one. */
function listAlternatives({ booking, draft, field }, facts, ruleContext) {
  const options = listReplacementOptions(
    { ...facts, booking: { ...draft, [field]: booking[field] }, field },
    ruleContext,
  );
  const canGoSolo =
    field === 'instructorId' &&
    booking.instructorId &&
    !findBookingViolation({ ...draft, instructorId: null }, { ...facts, storedBooking: booking }, ruleContext);
  return canGoSolo ? [...options, SOLO_OPTION] : options;
}

function buildCurrentOption(booking, field, recordLookup) {
  const emptyOption = field === 'aircraftId' ? GROUND_LESSON_OPTION : SOLO_OPTION;
  const option = booking[field] ? buildReplacementOption(field, booking[field], recordLookup) : emptyOption;
  return { ...option, detail: 'As booked' };
}

/** Changes the aircraft, the instructor or both, to ones that are free and that keep the pilot eligible. */
export function ReassignSheet({ action, booking, change, onClose }) {
  const session = useSession();
  const ruleContext = useRuleContext();
  const summary = useBookingSummary(booking);
  const subscription = useReplacementData([booking]);
  const [field, setField] = useState(action === 'addInstructor' || !booking.aircraftId ? 'instructorId' : 'aircraftId');
  const [choices, setChoices] = useState({});
  const draft = { ...booking, ...choices };
  const facts = subscription.data;
  const alternatives = facts && listAlternatives({ booking, draft, field }, facts, ruleContext);
  const noun = field === 'aircraftId' ? 'aircraft' : 'instructor';
  const differences = listBookingDifferences(booking, draft, session);

  return (
    <ConfirmSheet
      title={action === 'addInstructor' && !booking.instructorId ? 'Add an instructor' : 'Reassign'}
      subtitle={summary}
      confirmLabel="Reassign"
      disabledReason={isSamePlacement(draft, booking) ? `Choose an ${noun}` : null}
      request={reassignBooking}
      input={{ ...getBookingReference(booking), ...choices }}
      successMessage="Reassigned"
      change={change}
      onClose={onClose}
    >
      <SegmentedControl options={FIELD_OPTIONS} value={field} onChange={setField} />
      {!alternatives && <PendingContent source={subscription} shape="rows" isCompact />}
      {alternatives?.length > 0 && (
        <OptionList
          options={[buildCurrentOption(booking, field, facts.recordLookup), ...alternatives]}
          value={draft[field]}
          onSelect={(id) => setChoices({ ...choices, [field]: id })}
        />
      )}
      {alternatives?.length === 0 && (
        <EmptyState
          isCompact
          icon="calendar-remove-outline"
          title={`No other ${noun} fits`}
          detail="None is free at this time with the pilot eligible. Reschedule instead."
        />
      )}
      {differences.length > 0 && <Hint isCentered>{differences.join('\n')}</Hint>}
    </ConfirmSheet>
  );
}
