import { findActionViolation, formatInterval } from '@ramplight/domain';
import { useAircraftProblem } from '../../hooks/useAircraftProblem';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { AIRCRAFT_PROBLEM_LABELS, formatAircraftName } from '../../lib/text/bookingText';
import { InlineActions, Notice, TextButton } from '../ui';

const PILOT_ADVICE = {
  blocked: "It can't be checked out during the block. You can move this booking, or cancel with no late flag.",
  under_review: "It can't be checked out until that is reviewed. You can wait, move, or cancel with no late flag.",
  out_of_service: 'You can keep this booking, move it, or cancel with no late flag.',
  not_back: 'The flight before this one is overdue. You can wait, move it, or cancel with no late flag.',
};

const OPERATOR_ADVICE = {
  blocked: "It can't be checked out during the block. Cancelling has no late flag.",
  under_review: "It can't be checked out until the squawk is reviewed. Cancelling has no late flag.",
  out_of_service: "It can't be checked out until it is back. Cancelling has no late flag.",
  not_back: 'The flight before this one is overdue. Cancelling has no late flag.',
};

/** Says that a booking cannot get its aircraft as things stand. `showsDate` names the booking, for a list of several. */
export function AircraftProblemNotice({ booking, showsDate = false, onAction }) {
  const { member, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const problem = useAircraftProblem(booking);
  if (!problem) {
    return null;
  }
  const advice = (booking.memberId === member.id ? PILOT_ADVICE : OPERATOR_ADVICE)[problem];
  const tone = problem === 'not_back' ? 'warning' : 'error';
  return (
    <Notice
      tone={tone}
      icon="airplane-alert"
      title={`${formatAircraftName(booking, aircraftById)} is ${AIRCRAFT_PROBLEM_LABELS[problem]}`}
      detail={showsDate ? `${formatInterval(booking, timeZone)}. ${advice}` : advice}
    >
      {onAction && !findActionViolation('reschedule', booking, ruleContext) && (
        <InlineActions>
          <TextButton
            requiresConnection
            color={tone}
            label="Choose another aircraft"
            onPress={() => onAction('reschedule', booking)}
          />
        </InlineActions>
      )}
    </Notice>
  );
}
