import { findStandbyViolation, formatInterval } from '@ramplight/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { joinStandby, leaveStandby } from '../../lib/api/bookings';
import { findParticipantFailure } from '../../lib/bookingProblems';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { getCheckTitle } from '../../lib/text/eligibilityText';
import { describeError } from '../../lib/text/errorMessages';
import { ConfirmSheet, Notice } from '../ui';

/** Returns the title of what would stop the booking even if its time were free, or null. */
function findProblemTitle(request, availability, ruleContext) {
  const failure = findParticipantFailure(request, availability.recordLookup);
  if (failure) {
    return getCheckTitle(failure);
  }
  const violation = findStandbyViolation(request, availability, ruleContext);
  return violation && describeError(violation).title;
}

/** Joins standby for a draft, or leaves `storedRequest`, with which the member already waits for it. */
export function StandbySheet({ draft, storedRequest, availability, onClose }) {
  const { timeZone, aircraftById } = useSession();
  const shownRequest = storedRequest ?? draft;
  const instructorName = useMemberName(shownRequest.instructorId);
  const aircraftName = formatAircraftName(draft, aircraftById);
  const subtitle = joinParts(formatInterval(shownRequest, timeZone), instructorName && `with ${instructorName}`);

  const problemTitle = findProblemTitle(shownRequest, availability, useRuleContext());
  const warning = problemTitle && (
    <Notice
      tone="warning"
      title={problemTitle}
      detail="You can't book this time as things stand. Sort that out first, or you won't be told when it frees up."
    />
  );

  return storedRequest ? (
    <ConfirmSheet
      title={`You're waiting for ${aircraftName}`}
      subtitle={subtitle}
      message="We'll tell you as soon as you can book this time."
      confirmLabel="Leave standby"
      isDestructive
      request={leaveStandby}
      input={{ standbyId: storedRequest.id }}
      successMessage="You're off standby"
      onClose={onClose}
    >
      {warning}
    </ConfirmSheet>
  ) : (
    <ConfirmSheet
      title={`${aircraftName} is taken`}
      subtitle={subtitle}
      message="Go on standby and we'll tell you as soon as you can book this time. It isn't held for you: the first to book it gets it."
      confirmLabel="Tell me if it frees up"
      request={joinStandby}
      input={draft}
      successMessage="You're on standby"
      onClose={onClose}
    >
      {warning}
    </ConfirmSheet>
  );
}
