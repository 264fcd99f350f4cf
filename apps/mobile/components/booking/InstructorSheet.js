import { formatInterval, listLocalDates } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useSession } from '../../hooks/useSession';
import { ANY_INSTRUCTOR } from '../../lib/bookingDrafts';
import { Avatar, OptionSheet, StatusChip } from '../ui';

/** Chooses the instructor of a draft or a search and, with `showsTime`, shows who is free at its time. */
export function InstructorSheet({ draft, allowsAny = false, showsTime = true, onSelect, onClose }) {
  const { instructors, timeZone } = useSession();
  const dates = listLocalDates(draft, timeZone);
  const { findDraftConflict } = useAvailability({ firstDate: dates[0], dayCount: dates.length });

  function buildOption({ id, fullName }) {
    const isBusy = findDraftConflict({ ...pick(draft, ['id', 'startAt', 'endAt']), instructorId: id });
    const status = isBusy ? <StatusChip tone="neutral" label="Busy" /> : <StatusChip tone="success" label="Free" />;
    return { value: id, label: fullName, leading: <Avatar fullName={fullName} />, status: showsTime && status };
  }

  const options = [
    { value: null, label: 'None (solo)' },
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
