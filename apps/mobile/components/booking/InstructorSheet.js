import { formatInterval, isOutsideWorkingHours, listLocalDates, teachesIn } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useSession } from '../../hooks/useSession';
import { ANY_INSTRUCTOR } from '../../lib/bookingDrafts';
import { SOLO_OPTION } from '../../lib/text/resourceOptions';
import { Avatar, OptionSheet, StatusChip } from '../ui';

/** Chooses the instructor of a draft or a search and, with `showsTime`, shows who is free at its time. */
export function InstructorSheet({ draft, allowsAny = false, showsTime = true, onSelect, onClose }) {
  const { instructors, timeZone, aircraftById } = useSession();
  const dates = listLocalDates(draft, timeZone);
  const { findDraftConflict } = useAvailability({ firstDate: dates[0], dayCount: dates.length });

  function getChip(instructor) {
    if (!teachesIn(instructor, aircraftById.get(draft.aircraftId))) {
      return { tone: 'neutral', label: 'Not in this type' };
    }
    if (!showsTime) {
      return null;
    }
    if (findDraftConflict({ ...pick(draft, ['id', 'startAt', 'endAt']), instructorId: instructor.id })) {
      return { tone: 'neutral', label: 'Busy' };
    }
    return isOutsideWorkingHours(instructor, draft, timeZone)
      ? { tone: 'neutral', label: 'Off' }
      : { tone: 'success', label: 'Free' };
  }

  function buildOption(instructor) {
    const { id, fullName, teachingTypes } = instructor;
    const chip = getChip(instructor);
    return {
      value: id,
      label: fullName,
      detail: teachingTypes?.join(', '),
      leading: <Avatar fullName={fullName} />,
      status: chip && <StatusChip {...chip} />,
    };
  }

  const options = [
    SOLO_OPTION,
    ...(allowsAny && instructors.length > 1 ? [{ value: ANY_INSTRUCTOR, label: 'Any instructor' }] : []),
    ...instructors.filter(({ id }) => id !== draft.memberId).map(buildOption),
  ];
  return (
    <OptionSheet
      title="Instructor"
      subtitle={showsTime && formatInterval(draft, timeZone)}
      options={options}
      value={draft.instructorId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
