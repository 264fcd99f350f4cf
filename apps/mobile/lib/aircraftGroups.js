import { canFly, getAircraftTypeKey } from '@ramplight/domain';
import { groupBy, partition, sortBy } from 'es-toolkit';

/** Returns { title, aircraftList } for each type. Types with one aircraft share a group, and simulators come last. */
export function groupAircraftByType(aircraftList) {
  const [flyingAircraft, simulators] = partition(aircraftList, canFly);
  const typeLists = sortBy(Object.values(groupBy(flyingAircraft, ({ type }) => getAircraftTypeKey(type))), [
    ([{ type }]) => type,
  ]);
  const [sharedTypes, singleTypes] = partition(typeLists, (typeList) => typeList.length > 1 || typeLists.length === 1);
  return [
    ...sharedTypes.map((typeList) => ({ title: typeList[0].type, aircraftList: typeList })),
    { title: sharedTypes.length > 0 ? 'Other aircraft' : 'Aircraft', aircraftList: singleTypes.flat() },
    { title: simulators.length > 1 ? 'Simulators' : 'Simulator', aircraftList: simulators },
  ].filter((group) => group.aircraftList.length > 0);
}
