import { findWorkingDay, getLocalDate, isOutsideWorkingHours } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { formatWorkingDay } from '../../lib/text/availabilityText';
import { getFirstName } from '../../lib/text/nameText';
import { Notice } from '../ui';

/** Says that a draft lies outside its instructor's working hours, for those who may book it anyway. */
export function OffHoursNotice({ draft }) {
  const { member, instructors, timeZone } = useSession();
  const instructor = instructors.find(({ id }) => id === draft.instructorId);

  if (!isOutsideWorkingHours(instructor, draft, timeZone)) {
    return null;
  }

  const workingDay = findWorkingDay(instructor, getLocalDate(draft.startAt, timeZone));

  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={`Outside ${instructor.id === member.id ? 'your' : `${getFirstName(instructor.fullName)}'s`} working hours`}
      detail={`${workingDay ? `They are ${formatWorkingDay(workingDay)} that day` : 'It is a day off'}. You can book it anyway.`}
    />
  );
}
