import { canFly, formatInterval, getLocalDate, teachesIn } from '@ramplight/domain';
import { noop, union } from 'es-toolkit';
import { useState } from 'react';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useUsualSearch } from '../../hooks/useUsualSearch';
import { ANY_AIRCRAFT, ANY_INSTRUCTOR } from '../../lib/bookingDrafts';
import { findConflictIncludingOverdue } from '../../lib/searchOffers';
import { joinParts } from '../../lib/text/commonText';
import { BookingTerms } from '../booking/BookingTerms';
import { DraftReview } from '../booking/DraftReview';
import { PilotSheet } from '../booking/PilotSheet';
import { PendingContent, Sheet, SubmitControls } from '../ui';

function DraftSheet({ initialDraft, onClose }) {
  const [{ draft, hadConflict }, setState] = useState({ draft: initialDraft, hadConflict: true });
  const review = useDraftSubmission(draft, {
    onDraftChange: (changes) => setState((state) => ({ ...state, ...changes })),
    onSuccess: onClose,
  });
  const { isSubmitting } = review.submitProps.submission;
  return (
    <Sheet title="New booking" isLocked={isSubmitting} onClose={isSubmitting ? noop : onClose}>
      <DraftReview review={review} hadConflict={hadConflict} isBrief />
      <BookingTerms review={review} chosenAircraftId={draft.aircraftId} />
      <SubmitControls {...review.submitProps} />
    </Sheet>
  );
}

/** Completes `placement` with the pilot's usual instructor and, from an instructor's row, a free aircraft of their usual type. */
function UsualDraftSheet({ placement, memberId, onClose }) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const usualSearch = useUsualSearch(memberId);
  const usualAircraft = useBookableAircraft(usualSearch?.aircraftFilter ?? ANY_AIRCRAFT);
  const allAircraft = useBookableAircraft(ANY_AIRCRAFT);
  const date = getLocalDate(placement.startAt, timeZone);
  const availability = useAvailability({ firstDate: date, dayCount: 1 });
  const [initialDraft, setInitialDraft] = useState(null);

  if (!initialDraft && usualSearch && availability.isDateLoaded(date)) {
    const isFree = ({ id }) =>
      !findConflictIncludingOverdue({ ...placement, aircraftId: id }, availability, ruleContext);
    const freeAircraft = union(usualAircraft, allAircraft)
      .filter(
        (aircraft) =>
          canFly(aircraft) &&
          teachesIn(availability.recordLookup.instructorsById.get(placement.instructorId), aircraft),
      )
      .find(isFree);
    const instructorId = placement.instructorId ?? usualSearch.instructorId ?? null;
    const hasInstructor = instructorId !== memberId && instructorId !== ANY_INSTRUCTOR;
    setInitialDraft({
      aircraftId: freeAircraft?.id ?? null,
      ...placement,
      memberId,
      instructorId: hasInstructor ? instructorId : null,
    });
  }

  if (!initialDraft) {
    return (
      <Sheet title="New booking" onClose={onClose}>
        <PendingContent source={availability} shape="rows" isCompact />
      </Sheet>
    );
  }
  return <DraftSheet initialDraft={initialDraft} onClose={onClose} />;
}

/** Books the free time that was tapped on the board: first the pilot, then the rest. */
export function QuickBookSheet({ placement, onClose }) {
  const { timeZone, aircraftById } = useSession();
  const [memberId, setMemberId] = useState(null);
  const subtitle = joinParts(aircraftById.get(placement.aircraftId)?.registration, formatInterval(placement, timeZone));
  return memberId ? (
    <UsualDraftSheet placement={placement} memberId={memberId} onClose={onClose} />
  ) : (
    <PilotSheet subtitle={subtitle} staysOpen onSelect={setMemberId} onClose={onClose} />
  );
}
