import { listAircraftTypes } from '@ramplight/domain';
import { isEqual } from 'es-toolkit';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useSession } from '../../hooks/useSession';
import { ANY_AIRCRAFT, GROUND_LESSON } from '../../lib/bookingDrafts';
import { OptionSheet } from '../ui';

export function getAircraftFilterLabel({ type, aircraftId, isGroundLesson }, aircraftById) {
  return isGroundLesson ? 'Ground lesson' : (aircraftById.get(aircraftId)?.registration ?? `Any ${type ?? 'aircraft'}`);
}

export function AircraftFilterSheet({ value, onSelect, onClose }) {
  const { aircraftById, instructors } = useSession();
  const aircraftList = useBookableAircraft(ANY_AIRCRAFT);
  const filters = [
    ANY_AIRCRAFT,
    ...listAircraftTypes(aircraftList.map(({ type }) => type)).map((type) => ({ type })),
    ...(instructors.length > 0 ? [GROUND_LESSON] : []),
    ...aircraftList.map(({ id }) => ({ aircraftId: id })),
  ];
  const options = filters.map((filter, index) => ({
    value: index,
    label: getAircraftFilterLabel(filter, aircraftById),
    detail: filter.isGroundLesson ? 'With an instructor, no aircraft' : aircraftById.get(filter.aircraftId)?.type,
  }));

  return (
    <OptionSheet
      title="Aircraft"
      options={options}
      value={filters.findIndex((filter) => isEqual(filter, value))}
      onSelect={(index) => onSelect(filters[index])}
      onClose={onClose}
    />
  );
}
