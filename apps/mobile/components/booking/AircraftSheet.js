import { formatInterval, listLocalDates } from '@ramplight/domain';
import { pick, sortBy } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { ANY_AIRCRAFT } from '../../lib/bookingDrafts';
import { findDraftObstacle } from '../../lib/searchOffers';
import { OptionSheet, StatusChip } from '../ui';

/** Chooses the aircraft of a draft, and shows which are free at its time. */
export function AircraftSheet({ draft, onSelect, onClose }) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const dates = listLocalDates(draft, timeZone);
  const availability = useAvailability({ firstDate: dates[0], dayCount: dates.length });
  const aircraftList = useBookableAircraft(ANY_AIRCRAFT);

  function buildOption({ id, registration, type }) {
    const isBusy =
      findDraftObstacle({ ...pick(draft, ['id', 'startAt', 'endAt']), aircraftId: id }, availability, ruleContext)
        ?.resource === 'aircraft';
    return {
      value: id,
      label: registration,
      detail: type,
      status: <StatusChip tone={isBusy ? 'neutral' : 'success'} label={isBusy ? 'Busy' : 'Free'} />,
    };
  }

  const options = [
    ...sortBy(aircraftList, ['type']).map(buildOption),
    ...(draft.instructorId ? [{ value: null, label: 'None (ground lesson)' }] : []),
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
