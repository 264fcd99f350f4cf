import { omitRetired } from './classes.js';
import { isSameAircraftType } from './identity.js';

/**
 * Describes giving `aircraft` the type `newType`, or returns null when that is the type it has. `siblings` are the other
 * aircraft of its old type. `isRename` is true when the old name then goes out of use and the new one was not in use,
 * so that endorsements can follow it.
 */
export function describeTypeChange({ aircraft, fleet, newType, includesSiblings }) {
  if (isSameAircraftType(aircraft.type, newType)) {
    return null;
  }
  const otherAircraft = omitRetired(fleet).filter(({ id }) => id !== aircraft.id);
  const siblings = otherAircraft.filter(({ type }) => isSameAircraftType(type, aircraft.type));
  const isNewName = !otherAircraft.some(({ type }) => isSameAircraftType(type, newType));
  return { siblings, isNewName, isRename: isNewName && (siblings.length === 0 || includesSiblings) };
}
