export const AIRCRAFT_STATUSES = ['available', 'maintenance', 'retired'];

function normalizeDesignator(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Returns the form in which registrations compare: "n 172-sp" and "N172SP" are the same aircraft. */
export function getRegistrationKey(registration) {
  return normalizeDesignator(registration);
}

/** Returns the form in which aircraft types compare: "pa28" and "PA-28" are the same type. */
export function getAircraftTypeKey(aircraftType) {
  return normalizeDesignator(aircraftType);
}

export function isSameAircraftType(firstType, secondType) {
  return getAircraftTypeKey(firstType) === getAircraftTypeKey(secondType);
}

/** Returns the distinct types in alphabetical order. */
export function listAircraftTypes(types) {
  return [...new Map(types.map((type) => [getAircraftTypeKey(type), type])).values()].sort();
}
