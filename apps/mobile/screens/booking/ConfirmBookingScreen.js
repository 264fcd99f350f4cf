import { getInitialStatus, isSamePlacement } from '@ramplight/domain';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BookingTerms } from '../../components/booking/BookingTerms';
import { DraftCard } from '../../components/booking/DraftCard';
import { EligibilityChecks } from '../../components/booking/EligibilityChecks';
import { InspectionNotice } from '../../components/booking/InspectionNotice';
import { MoveSummary } from '../../components/booking/MoveSummary';
import { TimeConflict } from '../../components/booking/TimeConflict';
import { Button, PendingContent, Screen, SubmitControls } from '../../components/ui';
import { useDraftReview } from '../../hooks/useDraftReview';
import { useFinishBooking } from '../../hooks/useFinishBooking';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { useRuleContext } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { createBooking, getBookingReference, rescheduleBooking } from '../../lib/api/bookings';
import { rebaseDraft } from '../../lib/bookingDrafts';

const CONFLICT_CODES = ['slot_taken', 'pilot_busy', 'resource_unavailable'];

const PARTICIPANT_REASONS = {
  not_eligible: 'Not eligible for this flight',
  invalid_instructor: 'Choose another instructor',
};

function getDisabledReason({ draft, violation }, movedBooking) {
  if (movedBooking && isSamePlacement(draft, movedBooking)) {
    return 'Nothing to move';
  }
  if (violation?.details.failureCodes?.includes('no_pilot_in_command')) {
    return 'Choose another instructor';
  }
  if (violation?.code === 'inspection_overdue') {
    return 'Choose another aircraft';
  }
  if (violation) {
    return PARTICIPANT_REASONS[violation.code] ?? 'Choose another time';
  }
  return draft.memberId ? null : 'Choose who is flying';
}

/** Reviews and submits `params.draft`. With `params.movedBooking`, it reschedules that booking. */
export function ConfirmBookingScreen({ navigation, route }) {
  const { draft: chosenDraft, hadConflict = false, isFromGrid = false } = route.params;
  const ruleContext = useRuleContext();
  const isRequest = getInitialStatus(ruleContext) === 'requested';
  const finishBooking = useFinishBooking();
  const { booking: movedBooking, change } = useOpenedBooking(
    'reschedule',
    route.params.movedBooking,
    (opened, current) => navigation.setParams({ draft: rebaseDraft(chosenDraft, opened, current) }),
  );
  const isReschedule = Boolean(movedBooking);
  const createdMessage = isRequest ? 'Request sent' : 'Booked';
  const submission = useSubmit(isReschedule ? rescheduleBooking : createBooking, {
    successMessage: isReschedule ? 'Booking moved' : createdMessage,
    onSuccess: finishBooking,
  });
  const review = useDraftReview(chosenDraft, { movedBooking, isFrozen: submission.isUnresolved });
  const { draft, availability, eligibility, violation } = review;
  const serverConflict = CONFLICT_CODES.includes(submission.error?.code) ? submission.error : null;
  const timeError = violation && !(violation.code in PARTICIPANT_REASONS) ? violation : serverConflict;

  function handleChange(changes) {
    submission.clearError();
    const nextDraft = { ...draft, ...changes };
    navigation.setParams({ draft: nextDraft, hadConflict: Boolean(availability.findDraftConflict(nextDraft)) });
  }

  function handleSubmit() {
    navigation.setParams({ draft });
    submission.submit({ ...draft, ...(movedBooking && getBookingReference(movedBooking)) });
  }

  const createLabel = `${isRequest ? 'Request' : 'Book'} ${draft.aircraftId ? 'flight' : 'lesson'}`;
  const footer = (
    <SubmitControls
      submission={submission}
      error={serverConflict ? null : submission.error}
      change={change}
      label={isReschedule ? 'Move booking' : createLabel}
      disabledReason={getDisabledReason(review, movedBooking)}
      onPress={handleSubmit}
    />
  );
  return (
    <Screen title="Confirm booking" footer={footer}>
      {timeError && (
        <TimeConflict
          error={timeError}
          movedBooking={movedBooking}
          draft={draft}
          availability={availability}
          wasFree={!hadConflict}
          isFromGrid={isFromGrid}
          onChange={handleChange}
        />
      )}
      {isReschedule && <MoveSummary booking={movedBooking} draft={draft} />}
      <DraftCard draft={draft} onChange={handleChange} />
      {draft.aircraftId && <InspectionNotice draft={draft} />}
      {eligibility && (
        <EligibilityChecks
          eligibility={eligibility}
          draft={draft}
          availability={availability}
          onChange={handleChange}
        />
      )}
      {draft.memberId && !eligibility && <PendingContent source={availability} shape="rows" isCompact />}
      <SquawkSection aircraftId={draft.aircraftId} />
      <BookingTerms draft={draft} movedBooking={movedBooking} />
      {!isReschedule && !submission.isUnresolved && eligibility?.isEligible && (
        <Button
          requiresConnection
          isCompact
          variant="outlined"
          icon="repeat"
          label="Repeat weekly"
          onPress={() => navigation.navigate('WeeklySeries', { draft })}
        />
      )}
    </Screen>
  );
}
