import { checkBookingEligibility, getBriefing, getLocalDate, listLimitUsages } from '@ramplight/domain';
import { countDatesToLoad, useAvailability } from './useAvailability';
import { useBookableAircraft } from './useBookableAircraft';
import { useRuleContext, useSession } from './useSession';

/** With `aircraftType`, moves the draft to another aircraft of that type when its own is busy. */
function resolveAircraft(draft, sameTypeAircraft, findViolation) {
  if (!draft.aircraftType || findViolation(draft)?.details.resource !== 'aircraft') {
    return draft;
  }
  const candidates = sameTypeAircraft.map(({ id }) => ({
    ...draft,
    aircraftId: id,
  }));
  return candidates.find((candidate) => !findViolation(candidate)) ?? draft;
}

/**
 * Runs the server's checks on a draft with live data. Returns the `draft` to submit, its `violation` or null, its `briefing` and `limitUsages`, and its
 * `eligibility` once the pilot is known.
 */
export function useDraftReview(chosenDraft, { movedBooking, isFrozen }) {
  const { timeZone } = useSession();
  const sameTypeAircraft = useBookableAircraft({ type: chosenDraft.aircraftType });
  const ruleContext = useRuleContext();
  const availability = useAvailability({
    firstDate: getLocalDate(chosenDraft.startAt, timeZone),
    dayCount: countDatesToLoad(chosenDraft, timeZone),
    pilotId: chosenDraft.memberId,
    instructorId: chosenDraft.instructorId,
  });
  // While a request is unanswered, the conflict that appears may be the caller's own new booking.
  const findViolation = (draft) => (isFrozen ? null : availability.findViolation(draft, movedBooking, ruleContext));
  const isDiscoveryFlight = availability.pilot?.isGuest && !movedBooking && chosenDraft.purpose === undefined;
  const draft = {
    ...resolveAircraft(chosenDraft, sameTypeAircraft, findViolation),
    ...(isDiscoveryFlight && { purpose: 'discovery_flight' }),
  };
  const limitFacts = { pilotBookings: availability.pilotBookings, storedBooking: movedBooking };

  return {
    draft,
    availability,
    violation: findViolation(draft),
    briefing: isFrozen
      ? null
      : getBriefing(
          draft,
          { busyIndex: availability.getLessonBusyIndex(draft), storedBooking: movedBooking },
          ruleContext,
        ),
    limitUsages: isFrozen || !availability.pilot ? [] : listLimitUsages(draft, limitFacts, ruleContext),
    eligibility: availability.pilot && checkBookingEligibility(draft, availability.recordLookup),
  };
}
