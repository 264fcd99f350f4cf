import { getLocalDate, isOverdue } from '@ramplight/domain';
import { usePrimaryAction } from '../../hooks/usePrimaryAction';
import { useRuleContext, useToday } from '../../hooks/useSession';
import { findBookingProblem } from '../../lib/bookingProblems';
import { ACTION_APPEARANCES, formatAircraftName, getNotablePurpose } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { formatElapsed, formatRelativeDate } from '../../lib/text/timeText';
import { ActionRow, StatusChip, Text, TimeTile } from '../ui';

function renderChip(booking) {
  if (booking.status === 'requested') {
    return <StatusChip tone="tentative" label="Requested" />;
  }
  const purpose = getNotablePurpose(booking);
  return purpose && <StatusChip tone="neutral" label={purpose} />;
}

/** A flight in the To go or Out list, at the time `at`. With `showsAction`, it has a button for its next step. */
export function FlightRow({ booking, at, showsAction, recordLookup, onAction }) {
  const { profilesById, aircraftById, timeZone } = recordLookup;
  const ruleContext = useRuleContext();
  const today = useToday();
  const primaryAction = usePrimaryAction(booking);
  const isOut = booking.status === 'checked_out';
  const lateness = isOverdue(booking, ruleContext.now) && {
    tone: 'error',
    detail: `${formatElapsed(ruleContext.now - booking.endAt)} late`,
  };
  const problem = lateness || findBookingProblem(booking, recordLookup, ruleContext);
  const action = problem?.tone === 'error' && !isOut ? 'view' : primaryAction;
  const actionLabel = action === 'view' ? 'Review' : ACTION_APPEARANCES[action].label;
  const pilotName = profilesById.get(booking.memberId).fullName;

  const date = getLocalDate(at, timeZone);

  const detail = joinParts(
    formatAircraftName(booking, aircraftById),
    booking.instructorId ? `with ${profilesById.get(booking.instructorId).fullName}` : 'Solo',
    showsAction && getNotablePurpose(booking),
    booking.destination && `to ${booking.destination}`,
    isOut && date !== today && `due ${formatRelativeDate(date, today)}`,
  );

  return (
    <ActionRow
      leading={<TimeTile at={at} />}
      title={pilotName}
      detail={detail}
      status={!showsAction && renderChip(booking)}
      action={
        showsAction && {
          requiresConnection: action !== 'view',
          label: actionLabel,
          accessibilityLabel: `${actionLabel}: ${pilotName}`,
          onPress: () => onAction(action, booking),
        }
      }
      onPress={() => onAction('view', booking)}
    >
      {problem && (
        <Text variant="detailStrong" color={problem.tone}>
          {problem.detail}
        </Text>
      )}
    </ActionRow>
  );
}
