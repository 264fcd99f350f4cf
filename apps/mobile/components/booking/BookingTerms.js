import {
  formatDateTime,
  getInitialStatus,
  getNoticeDeadline,
  isInsideNoticePeriod,
  isLateReschedule,
} from '@ramplight/domain';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { Hint, Notice } from '../ui';

/** States the approval step and the cancellation deadline before a draft is submitted. */
export function BookingTerms({ draft, movedBooking }) {
  const { organization, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const noticePeriod = formatCount(organization.cancelNoticeHours, 'hour');
  const isLate =
    movedBooking &&
    isLateReschedule(
      { booking: movedBooking, draft, aircraft: aircraftById.get(movedBooking.aircraftId) },
      ruleContext,
    );
  const deadlineText = isInsideNoticePeriod(draft, ruleContext)
    ? `This starts within ${noticePeriod}, so cancelling it would be late.`
    : `Cancel by ${formatDateTime(getNoticeDeadline(draft, organization), timeZone)} to avoid a late cancellation.`;

  return (
    <>
      {isLate && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="This is a late change"
          detail={`The booking starts within ${noticePeriod}, so moving it to another day is marked late.`}
        />
      )}
      {getInitialStatus(ruleContext) === 'requested' && (
        <Notice
          tone="primary"
          title="The front desk approves each booking"
          detail="The time is held for you until they answer."
        />
      )}
      <Hint isCentered>{deadlineText}</Hint>
    </>
  );
}
