import { checkBookingEligibility, getLocalDate, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { filterBookableAircraft, findTimeError } from '../lib/bookingDrafts';
import { indexById } from '../lib/indexById';
import { useAvailability } from './useAvailability';
import { useRuleContext, useSession } from './useSession';

/** With `aircraftType`, moves the draft to another aircraft of that type when its own is busy. */
function resolveAircraft(draft, fleet, findDraftConflict) {
  if (!draft.aircraftType || findDraftConflict(draft)?.resource !== 'aircraft') {
    return draft;
  }
  const candidates = filterBookableAircraft(fleet, { type: draft.aircraftType }).map(({ id }) => ({
    ...draft,
    aircraftId: id,
  }));
  return candidates.find((candidate) => !findDraftConflict(candidate)) ?? draft;
}

/**
 * Runs the server's checks on a draft with live data. Returns the `draft` to submit, its `eligibility` once the pilot
 * is known, and `timeError`: the coded error for a broken limit or a conflict, or null.
 */
export function useDraftReview(chosenDraft, { isFrozen }) {
  const { timeZone, fleet, aircraftById, currencyDefinitions } = useSession();
  const ruleContext = useRuleContext();

  const availability = useAvailability({
    firstDate: getLocalDate(chosenDraft.startAt, timeZone),
    dayCount: SUGGESTION_DAY_COUNT,
    pilotId: chosenDraft.memberId,
  });
  const { pilot, findDraftConflict } = availability;

  // While a request is unanswered, the conflict that appears may be the caller's own new booking.
  const draft = isFrozen ? chosenDraft : resolveAircraft(chosenDraft, fleet, findDraftConflict);

  return {
    draft,
    availability,
    timeError: isFrozen
      ? null
      : findTimeError(draft, { conflict: findDraftConflict(draft), hasNewTime: true }, ruleContext),
    eligibility:
      pilot &&
      checkBookingEligibility(draft, {
        aircraftById,
        profilesById: indexById([pilot]),
        currencyDefinitions,
        timeZone,
      }),
  };
}
