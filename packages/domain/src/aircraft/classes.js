import { groupBy, orderBy, partition, pick } from 'es-toolkit';
import { DomainError } from '../errors.js';
import { isSameAircraftType } from './identity.js';

export const AIRCRAFT_CLASS_LABELS = {
  asel: 'Single-engine land',
  amel: 'Multi-engine land',
  ases: 'Single-engine sea',
  ames: 'Multi-engine sea',
  helicopter: 'Helicopter',
  glider: 'Glider',
  simulator: 'Simulator',
};

export const AIRCRAFT_CLASSES = Object.keys(AIRCRAFT_CLASS_LABELS);

/** The classes in which a landing counts. */
export const FLYING_CLASSES = AIRCRAFT_CLASSES.filter((aircraftClass) => aircraftClass !== 'simulator');

export function isSimulator(aircraft) {
  return aircraft?.aircraftClass === 'simulator';
}

/** False for a simulator, and for the missing aircraft of a ground lesson. */
export function canFly(aircraft) {
  return Boolean(aircraft) && !isSimulator(aircraft);
}

export function canHaveTailwheel(aircraftClass) {
  return aircraftClass === 'asel' || aircraftClass === 'amel';
}

/** Returns the { aircraftClass, hasTailwheel } of an aircraft or landing entry. Passenger currency is kept for each. */
export function getLandingClass({ aircraftClass, hasTailwheel }) {
  return { aircraftClass, hasTailwheel: Boolean(hasTailwheel) && canHaveTailwheel(aircraftClass) };
}

export function getLandingClassKey({ aircraftClass, hasTailwheel }) {
  return hasTailwheel ? `${aircraftClass}:tailwheel` : aircraftClass;
}

/** Returns the distinct landing classes of aircraft or landing entries, the most frequent first. */
export function listLandingClasses(records) {
  const groups = groupBy(
    records.filter(({ aircraftClass }) => FLYING_CLASSES.includes(aircraftClass)),
    getLandingClassKey,
  );
  return orderBy(Object.values(groups), ['length'], ['desc']).map(([record]) => getLandingClass(record));
}

/** Returns "multi-engine", "single-engine sea" or "tailwheel". */
export function formatLandingClass({ aircraftClass, hasTailwheel }) {
  const name = AIRCRAFT_CLASS_LABELS[aircraftClass].toLowerCase().replace(' land', '');
  if (!hasTailwheel) {
    return name;
  }
  return aircraftClass === 'asel' ? 'tailwheel' : `${name} tailwheel`;
}

export function omitRetired(fleet) {
  return fleet.filter(({ status }) => status !== 'retired');
}

/** Endorsements, recent experience and replacements go by type, so a simulator cannot have the type of an aircraft. */
export function assertNoSharedSimulatorType(fleet) {
  const [simulators, aircraftList] = partition(
    fleet.filter(({ aircraftClass }) => aircraftClass !== null),
    isSimulator,
  );
  const simulator = simulators.find(({ type }) =>
    aircraftList.some((aircraft) => isSameAircraftType(aircraft.type, type)),
  );
  if (simulator) {
    throw new DomainError(
      'simulator_type_shared',
      'A simulator has the type of an aircraft',
      pick(simulator, ['registration', 'type']),
    );
  }
}

export function listUnclassedAircraft(fleet) {
  return omitRetired(fleet).filter(({ aircraftClass }) => aircraftClass === null);
}
