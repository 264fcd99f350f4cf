import { joinParts } from '../lib/text/commonText';
import { useMemberName } from './useMemberName';
import { useSession } from './useSession';

/** Returns who entered a currency item or endorsement and whether it is verified, or null without a record. */
export function useRecordSource(record) {
  const { member } = useSession();
  const authorName = useMemberName(record?.enteredBy);

  if (!record) {
    return null;
  }
  if (record.isFromFlight) {
    return 'From check-in';
  }
  const author =
    record.enteredBy === member.id
      ? 'you'
      : (authorName ?? (record.isEnteredByInstructor ? 'a former instructor' : 'the front desk'));
  const isSelfEntered = record.enteredBy === record.memberId;
  const verifiedText = isSelfEntered && 'verified';
  return joinParts(
    `${isSelfEntered ? 'Entered' : 'Recorded'} by ${author}`,
    record.verified === false ? 'not verified yet' : verifiedText,
  );
}
