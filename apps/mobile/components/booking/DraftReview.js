import { partition } from 'es-toolkit';
import { useSession } from '../../hooks/useSession';
import { CallSchoolAction } from '../members/CallSchoolAction';
import { HoldNotice } from '../members/HoldNotice';
import { ErrorNotice, PendingContent } from '../ui';
import { DraftCard } from './DraftCard';
import { EligibilityChecks } from './EligibilityChecks';
import { InspectionNotice } from './InspectionNotice';
import { MoveSummary } from './MoveSummary';
import { OffHoursNotice } from './OffHoursNotice';
import { TimeConflict } from './TimeConflict';

const GUEST_CHECK = { key: 'guest', subject: 'pilot', result: 'failed', code: 'guest_solo', blocksSolo: true };

/** A guest has no records, so the items that they lack for solo are one row. */
function listShownChecks({ checks }, { pilot, isBrief }) {
  if (!pilot.isGuest) {
    return checks.filter(({ result }) => !isBrief || result === 'failed' || result === 'warning');
  }
  const [currencyChecks, otherChecks] = partition(checks, ({ subject, kind }) => subject === 'pilot' && kind);
  return [...(currencyChecks.some(({ result }) => result === 'failed') ? [GUEST_CHECK] : []), ...otherChecks];
}

/** A draft with everything that bears on it. `review` is from useDraftSubmission. With `isBrief`, passed checks are left out. */
export function DraftReview({ review, movedBooking, hadConflict, conflictActions, isBrief = false }) {
  const { member } = useSession();
  const { draft, availability, eligibility, violation, timeError, changeDraft } = review;
  const checks = eligibility && listShownChecks(eligibility, { pilot: availability.pilot, isBrief });
  return (
    <>
      <HoldNotice memberId={violation?.code === 'member_on_hold' ? member.id : draft.memberId} />
      {violation?.code === 'type_not_taught' && <ErrorNotice error={violation} />}
      {!violation && <OffHoursNotice draft={draft} />}
      {violation?.code === 'booking_limit' && (
        <ErrorNotice error={violation}>
          <CallSchoolAction color="error" />
        </ErrorNotice>
      )}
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
