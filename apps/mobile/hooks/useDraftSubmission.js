import { getInitialStatus, isSamePlacement } from '@ramplight/domain';
import { createBooking, getBookingReference, rescheduleBooking } from '../lib/api/bookings';
import { CONFLICT_CODES } from '../lib/bookingDrafts';
import { useDraftReview } from './useDraftReview';
import { useRuleContext } from './useSession';
import { useSubmit } from './useSubmit';

const PARTICIPANT_REASONS = {
  not_eligible: 'Not eligible for this flight',
  invalid_instructor: 'Choose another instructor',
  type_not_taught: 'Choose another instructor',
  member_on_hold: 'Your account is on hold',
  booking_limit: 'Booking limit reached',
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

/**
 * Checks and submits a draft, which with `movedBooking` reschedules that booking. Returns the result of useDraftReview,
 * with the `timeError` to show, `changeDraft(changes)`, and the `submitProps` of its SubmitControls.
 */
export function useDraftSubmission(chosenDraft, { movedBooking, onDraftChange, onSuccess }) {
  const isRequest = getInitialStatus(chosenDraft, useRuleContext()) === 'requested';
  const createdMessage = isRequest ? 'Request sent' : 'Booked';
  const submission = useSubmit(movedBooking ? rescheduleBooking : createBooking, {
    successMessage: movedBooking ? 'Booking moved' : createdMessage,
    onSuccess,
  });
  const review = useDraftReview(chosenDraft, { movedBooking, isFrozen: submission.isUnresolved });
  const { draft, availability, violation } = review;
  const serverConflict = CONFLICT_CODES.includes(submission.error?.code) ? submission.error : null;

  function changeDraft(changes) {
    submission.clearError();
    // A purpose that was not chosen follows the pilot.
    const nextDraft = { ...draft, purpose: chosenDraft.purpose, ...changes };
    onDraftChange({ draft: nextDraft, hadConflict: Boolean(availability.findDraftConflict(nextDraft)) });
  }

  function submitDraft() {
    onDraftChange({ draft });
    submission.submit({ ...draft, ...(movedBooking && getBookingReference(movedBooking)) });
  }

  return {
    ...review,
    timeError: violation && !(violation.code in PARTICIPANT_REASONS) ? violation : serverConflict,
    changeDraft,
    submitProps: {
      submission,
      error: serverConflict ? null : submission.error,
      label: movedBooking
        ? 'Move booking'
        : `${isRequest ? 'Request' : 'Book'} ${draft.aircraftId ? 'flight' : 'lesson'}`,
      disabledReason: getDisabledReason(review, movedBooking),
      onPress: submitDraft,
    },
  };
}
