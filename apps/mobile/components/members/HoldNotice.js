import { isStaff } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getMemberQuery, getProfileQuery } from '../../lib/api/members';
import { Notice } from '../ui';
import { CallSchoolAction } from './CallSchoolAction';

/** Says that a member is on hold. Only they and staff can read the reason. `children` go below it. */
export function HoldNotice({ memberId, children }) {
  const { member } = useSession();
  const isOwn = memberId === member.id;
  const buildQuery = isStaff(member) ? getMemberQuery : getProfileQuery;
  const { data } = useSubscription({ otherMember: memberId && !isOwn ? buildQuery(memberId) : null });
  const { fullName, hold, isOnHold } = (isOwn ? member : data?.otherMember) ?? {};

  if (!hold && !isOnHold) {
    return null;
  }

  const consequence = isOwn
    ? "You can't book or check out until the front desk lifts it."
    : "They can't book, and a check-out needs the front desk's override.";

  return (
    <Notice
      tone="error"
      icon="hand-back-left-outline"
      title={isOwn ? 'Your account is on hold' : `${fullName} is on hold`}
      detail={compact([hold && `“${hold.reason}”`, consequence]).join('\n')}
    >
      {children}
      {isOwn && <CallSchoolAction color="error" />}
    </Notice>
  );
}
