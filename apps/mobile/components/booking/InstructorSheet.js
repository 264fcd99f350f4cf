import { formatInterval, listLocalDates } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useSession } from '../../hooks/useSession';
import { Avatar, OptionSheet, StatusChip } from '../ui';

/** Chooses the instructor of a draft, and shows who is free at its time. */
export function InstructorSheet({ draft, onSelect, onClose }) {
  const { instructors, timeZone } = useSession();
  const dates = listLocalDates(draft, timeZone);
  const { findDraftConflict } = useAvailability({ firstDate: dates[0], dayCount: dates.length });

  function buildOption({ id, fullName }) {
    const isBusy = findDraftConflict({ ...pick(draft, ['id', 'startAt', 'endAt']), instructorId: id });
    const status = isBusy ? <StatusChip tone="neutral" label="Busy" /> : <StatusChip tone="success" label="Free" />;
    return { value: id, label: fullName, leading: <Avatar fullName={fullName} />, status };
  }

  const options = [
    { value: null, label: 'None (solo)' },
    ...instructors.filter(({ id }) => id !== draft.memberId).map(buildOption),
  ];
  return (
    <OptionSheet
      title="Instructor"
      subtitle={formatInterval(draft, timeZone)}
      options={options}
      value={draft.instructorId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
