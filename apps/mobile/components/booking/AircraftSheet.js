import { formatInterval, listLocalDates, teachesIn } from '@ramplight/domain';
import { pick, sortBy } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { ANY_AIRCRAFT } from '../../lib/bookingDrafts';
import { findConflictIncludingOverdue } from '../../lib/searchOffers';
import { joinParts } from '../../lib/text/commonText';
import { getFirstName } from '../../lib/text/nameText';
import { GROUND_LESSON_OPTION } from '../../lib/text/resourceOptions';
import { OptionSheet, StatusChip } from '../ui';

/** Chooses the aircraft of a draft, and shows which are free at its time. */
export function AircraftSheet({ draft, onSelect, onClose }) {
  const { timeZone, instructors } = useSession();
  const instructor = instructors.find(({ id }) => id === draft.instructorId);
  const ruleContext = useRuleContext();
  const dates = listLocalDates(draft, timeZone);
  const availability = useAvailability({ firstDate: dates[0], dayCount: dates.length });
  const aircraftList = useBookableAircraft(ANY_AIRCRAFT);

  function buildOption({ id, registration, type }) {
    const isBusy =
      findConflictIncludingOverdue(
        { ...pick(draft, ['id', 'startAt', 'endAt']), aircraftId: id },
        availability,
        ruleContext,
      )?.resource === 'aircraft';
    return {
      value: id,
      label: registration,
      detail: joinParts(type, !teachesIn(instructor, { type }) && `not with ${getFirstName(instructor.fullName)}`),
      status: <StatusChip tone={isBusy ? 'neutral' : 'success'} label={isBusy ? 'Busy' : 'Free'} />,
    };
  }

  const options = [
    ...sortBy(aircraftList, ['type']).map(buildOption),
    ...(draft.instructorId ? [GROUND_LESSON_OPTION] : []),
  ];
  return (
    <OptionSheet
      title="Aircraft"
      subtitle={formatInterval(draft, timeZone)}
      options={options}
      value={draft.aircraftId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
