import {
  CANCEL_REASON_LABELS,
  findActionViolation,
  formatInterval,
  getBookedInterval,
  getNoticeDeadline,
  isInsideNoticePeriod,
  isInstructorOrStaff,
  isLateChangeExcused,
  isStaff,
  OPEN_STATUSES,
  SCHEDULED_STATUSES,
  SELF_CHECK_OUT_LEAD_MS,
} from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import { useAircraftProblem } from '../../hooks/useAircraftProblem';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useMemberName } from '../../hooks/useMemberName';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { formatBriefing, formatInstructorName } from '../../lib/text/bookingText';
import { formatLength, formatRelativeTime } from '../../lib/text/timeText';
import { Card, ValueRow } from '../ui';
import { BookingPurpose } from './BookingPurpose';

function formatLateCancellation({ lateCancel, lateCancelWaived }) {
  if (!lateCancel) {
    return 'No';
  }
  return lateCancelWaived ? 'Waived' : 'Yes';
}

function NoticeDeadlineRow({ booking }) {
  const { organization, timeZone } = useSession();
  const today = useToday();
  const deadline = getNoticeDeadline(booking, organization);
  return isInsideNoticePeriod(booking, useRuleContext()) ? (
    <ValueRow label="Cancelling now" value="Counts as late" />
  ) : (
    <ValueRow label="Late cancellation after" value={upperFirst(formatRelativeTime(deadline, today, timeZone))} />
  );
}

export function BookingFacts({ booking }) {
  const navigation = useNavigation();
  const { organization, member, timeZone } = useSession();
  const today = useToday();
  const ruleContext = useRuleContext();
  const callPhone = useCallPhone();
  const pilotName = useMemberName(booking.memberId);
  const instructorName = useMemberName(booking.instructorId);
  const bookedInterval = getBookedInterval(booking);
  const isBookedTime = bookedInterval.startAt === booking.startAt && bookedInterval.endAt === booking.endAt;
  const isExcused = isLateChangeExcused(booking, useAircraftProblem(booking));
  const isSelfCheckOutAhead = findActionViolation('checkOut', booking, ruleContext) === 'self_check_out_too_early';
  const briefingText = formatBriefing(booking, timeZone);
  const isCancelled = booking.status === 'cancelled';
  const canOpenPilot = isInstructorOrStaff(member) && booking.memberId !== member.id;
  const openPilot = () =>
    navigation.navigate(isStaff(member) ? 'MemberDetail' : 'Student', { memberId: booking.memberId });

  return (
    <Card isList>
      <ValueRow label="Pilot" value={pilotName ?? '…'} onPress={canOpenPilot ? openPilot : undefined} />
      <ValueRow label="Instructor" value={formatInstructorName(booking, instructorName)} />
      <BookingPurpose booking={booking} />
      {briefingText && OPEN_STATUSES.includes(booking.status) && <ValueRow label="Briefing" value={briefingText} />}
      <ValueRow label="Length" value={formatLength(booking.endAt - booking.startAt)} />
      {!isBookedTime && <ValueRow label="Booked for" value={formatInterval(bookedInterval, timeZone)} />}
      {booking.seriesId && <ValueRow label="Repeats" value="Weekly" />}
      {SCHEDULED_STATUSES.includes(booking.status) && !isExcused && <NoticeDeadlineRow booking={booking} />}
      {isSelfCheckOutAhead && (
        <ValueRow
          label="Self check-out from"
          value={upperFirst(formatRelativeTime(booking.startAt - SELF_CHECK_OUT_LEAD_MS, today, timeZone))}
        />
      )}
      {isCancelled && <ValueRow label="Reason" value={CANCEL_REASON_LABELS[booking.cancelReason]} />}
      {isCancelled && <ValueRow label="Late cancellation" value={formatLateCancellation(booking)} />}
      {booking.isNoShowWaived && <ValueRow label="No-show" value="Waived" />}
      {organization.phone && !isStaff(member) && (
        <ValueRow label="School phone" value={organization.phone} onPress={() => callPhone(organization.phone)} />
      )}
    </Card>
  );
}
