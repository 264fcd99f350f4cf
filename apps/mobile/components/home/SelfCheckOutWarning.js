import { checkBookingEligibility, checkDeparture, formatDate, getLocalDate, isSelfDispatcher } from '@ramplight/domain';
import { useMemo } from 'react';
import { useRecordLookup } from '../../hooks/useRecordLookup';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { getFailureTitle } from '../../lib/text/eligibilityText';
import { CallSchoolAction } from '../members/CallSchoolAction';
import { Notice } from '../ui';

/** Warns, while the desk can still help, of a valid booking that its pilot will not be able to check out alone. */
export function SelfCheckOutWarning({ bookings }) {
  const { member, profile, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const recordLookup = useRecordLookup(useMemo(() => [profile], [profile]));
  const booking = bookings.find((candidate) => candidate.status === 'confirmed' && isSelfDispatcher(candidate, member));

  if (!booking || member.hold || !checkBookingEligibility(booking, recordLookup).isEligible) {
    return null;
  }
  const { failureCodes } = checkDeparture(booking, recordLookup, { ...ruleContext, now: booking.startAt });
  return (
    failureCodes.length > 0 && (
      <Notice
        tone="warning"
        icon="key-variant"
        title={`You can't check yourself out on ${formatDate(getLocalDate(booking.startAt, timeZone))}`}
        detail={`${failureCodes.map(getFailureTitle).join('. ')}. Ask the front desk before then.`}
      >
        <CallSchoolAction color="warning" />
      </Notice>
    )
  );
}
