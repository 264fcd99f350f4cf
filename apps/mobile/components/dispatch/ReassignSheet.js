import { findBookingViolation, listReplacementIds } from '@ramplight/domain';
import { useState } from 'react';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useReplacementData } from '../../hooks/useReplacementData';
import { useRuleContext } from '../../hooks/useSession';
import { getBookingReference } from '../../lib/api/bookings';
import { reassignBooking } from '../../lib/api/dispatch';
import { toOptions } from '../../lib/text/commonText';
import { buildReplacementOption } from '../../lib/text/replacementText';
import { ConfirmSheet, EmptyState, OptionList, PendingContent, SegmentedControl } from '../ui';

const FIELD_OPTIONS = toOptions({ aircraftId: 'Aircraft', instructorId: 'Instructor' });

function listOptions(booking, field, facts, ruleContext) {
  const options = listReplacementIds({ ...facts, booking, field }, ruleContext).map((id) =>
    buildReplacementOption(field, id, facts.recordLookup),
  );
  const canGoSolo =
    field === 'instructorId' &&
    booking.instructorId &&
    !findBookingViolation({ ...booking, instructorId: null }, { ...facts, storedBooking: booking }, ruleContext);
  return canGoSolo ? [...options, { value: null, label: 'None (solo)' }] : options;
}

/** Offers the aircraft or instructors that are free and that keep the pilot eligible. */
export function ReassignSheet({ action, booking, change, onClose }) {
  const ruleContext = useRuleContext();
  const summary = useBookingSummary(booking);
  const subscription = useReplacementData([booking]);
  const [choice, setChoice] = useState({
    field: action === 'addInstructor' || !booking.aircraftId ? 'instructorId' : 'aircraftId',
  });
  const { field, value } = choice;
  const options = subscription.data && listOptions(booking, field, subscription.data, ruleContext);
  const noun = field === 'aircraftId' ? 'aircraft' : 'instructor';

  return (
    <ConfirmSheet
      title="Reassign"
      subtitle={summary}
      confirmLabel="Reassign"
      disabledReason={value === undefined ? `Choose an ${noun}` : null}
      request={reassignBooking}
      input={{ ...getBookingReference(booking), [field]: value }}
      successMessage="Reassigned"
      change={change}
      onClose={onClose}
    >
      <SegmentedControl
        options={FIELD_OPTIONS}
        value={field}
        onChange={(nextField) => setChoice({ field: nextField })}
      />
      {!options && <PendingContent source={subscription} shape="rows" isCompact />}
      {options?.length > 0 && (
        <OptionList options={options} value={value} onSelect={(id) => setChoice({ field, value: id })} />
      )}
      {options?.length === 0 && (
        <EmptyState
          isCompact
          icon="calendar-remove-outline"
          title={`No other ${noun} fits`}
          detail="None is free at this time with the pilot eligible. Reschedule instead."
        />
      )}
    </ConfirmSheet>
  );
}
