import { PendingContent } from '../ui';
import { DraftCard } from './DraftCard';
import { EligibilityChecks } from './EligibilityChecks';
import { InspectionNotice } from './InspectionNotice';
import { MoveSummary } from './MoveSummary';
import { TimeConflict } from './TimeConflict';

/** A draft with everything that bears on it. `review` is from useDraftSubmission. With `isBrief`, passed checks are left out. */
export function DraftReview({ review, movedBooking, hadConflict, conflictActions, isBrief = false }) {
  const { draft, availability, eligibility, timeError, changeDraft } = review;
  const checks = eligibility?.checks.filter(({ result }) => !isBrief || result === 'failed' || result === 'warning');
  return (
    <>
      {timeError && (
        <TimeConflict
          error={timeError}
          movedBooking={movedBooking}
          draft={draft}
          availability={availability}
          wasFree={!hadConflict}
          onChange={changeDraft}
        >
          {conflictActions}
        </TimeConflict>
      )}
      {movedBooking && <MoveSummary booking={movedBooking} draft={draft} />}
      <DraftCard draft={draft} onChange={changeDraft} />
      {draft.aircraftId && <InspectionNotice draft={draft} />}
      {eligibility && (
        <EligibilityChecks eligibility={{ checks }} draft={draft} availability={availability} onChange={changeDraft} />
      )}
      {draft.memberId && !eligibility && !isBrief && <PendingContent source={availability} shape="rows" isCompact />}
    </>
  );
}
