import { getInitialStatus } from '@ramplight/domain';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BookingTerms } from '../../components/booking/BookingTerms';
import { DraftCard } from '../../components/booking/DraftCard';
import { EligibilityChecks } from '../../components/booking/EligibilityChecks';
import { TimeConflict } from '../../components/booking/TimeConflict';
import { Button, ErrorNotice, PendingContent, Screen, SubmitButton } from '../../components/ui';
import { useDraftReview } from '../../hooks/useDraftReview';
import { useFinishBooking } from '../../hooks/useFinishBooking';
import { useRuleContext } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { isConnectionError } from '../../lib/api/ApiError';
import { createBooking, getBookingQuery, getBookingReference, rescheduleBooking } from '../../lib/api/bookings';

const CONFLICT_CODES = ['slot_taken', 'pilot_busy', 'resource_unavailable'];

function getDisabledReason({ draft, timeError, eligibility }) {
  if (timeError) {
    return 'Choose another time';
  }
  if (!draft.memberId) {
    return 'Choose who is flying';
  }
  return eligibility?.isEligible === false ? 'Not eligible for this flight' : null;
}

/** Reviews and submits `params.draft`. A draft with an `id` reschedules that booking. */
export function ConfirmBookingScreen({ navigation, route }) {
  const { draft: chosenDraft, hadConflict = false, isFromGrid = false } = route.params;
  const isReschedule = Boolean(chosenDraft.id);
  const ruleContext = useRuleContext();
  const isRequest = getInitialStatus(ruleContext) === 'requested';
  const finishBooking = useFinishBooking();

  const movedBooking = useSubscription({ booking: isReschedule ? getBookingQuery(chosenDraft.id) : null }).data
    ?.booking;

  const createdMessage = isRequest ? 'Request sent' : 'Booked';
  const submission = useSubmit(isReschedule ? rescheduleBooking : createBooking, {
    successMessage: isReschedule ? 'Booking moved' : createdMessage,
    onSuccess: finishBooking,
  });
  const review = useDraftReview(chosenDraft, {
    isFrozen: submission.isSubmitting || isConnectionError(submission.error),
  });
  const { draft, availability, eligibility } = review;
  const isServerConflict = CONFLICT_CODES.includes(submission.error?.code);
  const timeError = review.timeError ?? (isServerConflict ? submission.error : null);

  function handleChange(changes) {
    submission.clearError();
    const nextDraft = { ...draft, ...changes };
    navigation.setParams({ draft: nextDraft, hadConflict: Boolean(availability.findDraftConflict(nextDraft)) });
  }

  function handleSubmit() {
    navigation.setParams({ draft });
    submission.submit({ ...draft, bookingId: draft.id, ...(movedBooking && getBookingReference(movedBooking)) });
  }

  const createLabel = `${isRequest ? 'Request' : 'Book'} ${draft.aircraftId ? 'flight' : 'lesson'}`;
  const footer = (
    <>
      <ErrorNotice error={isServerConflict ? null : submission.error} />
      <SubmitButton
        submission={submission}
        label={isReschedule ? 'Move booking' : createLabel}
        disabledReason={getDisabledReason(review)}
        onPress={handleSubmit}
      />
    </>
  );
  return (
    <Screen title="Confirm booking" footer={footer}>
      {timeError && (
        <TimeConflict
          error={timeError}
          draft={draft}
          availability={availability}
          wasFree={!hadConflict}
          isFromGrid={isFromGrid}
          onChange={handleChange}
        />
      )}
      <DraftCard draft={draft} onChange={handleChange} />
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
      {!isReschedule && eligibility?.isEligible && (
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
