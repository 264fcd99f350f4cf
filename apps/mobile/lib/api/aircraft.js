import { defineOperation } from './operations';

const RESOLVED_SQUAWK_COUNT = 5;

/** Every aircraft by registration. */
export function getFleetQuery() {
  return { collectionPath: 'aircraft', order: ['registration'], storageKey: 'all' };
}

/** The open and deferred squawks of all aircraft. */
export function getUnresolvedSquawksQuery() {
  return { collectionPath: 'squawks', filters: [['state', 'in', ['open', 'deferred']]], storageKey: 'unresolved' };
}

/** The squawks of an aircraft that were resolved most recently. */
export function getResolvedSquawksQuery(aircraftId) {
  return {
    collectionPath: 'squawks',
    filters: [
      ['aircraftId', '==', aircraftId],
      ['state', '==', 'resolved'],
    ],
    order: ['updatedAt', 'desc'],
    maxCount: RESOLVED_SQUAWK_COUNT,
  };
}

/** The latest sign-offs, meter changes and status changes of an aircraft. Staff and maintainers only. */
export function getAircraftEventsQuery(aircraftId, maxCount) {
  return {
    collectionPath: 'aircraftEvents',
    filters: [['aircraftId', '==', aircraftId]],
    order: ['at', 'desc'],
    maxCount,
  };
}

/** Where an aircraft's key is, or null. Only staff, and those who have the aircraft checked out, can read it. */
export function getKeyInstructionsQuery(aircraftId) {
  return { collectionPath: 'keyInstructions', id: aircraftId };
}

/** Adds an aircraft. Returns { aircraftId }. */
export const createAircraft = defineOperation('createAircraft');

/** Applies `changes` to an aircraft. Can fail with `bookings_affected`. */
export const updateAircraft = defineOperation('updateAircraft');

/** Gives aircraft their first class. Returns { changedCount }. */
export const setAircraftClasses = defineOperation('setAircraftClasses');

/** Records that a meter was replaced. */
export const resetMeter = defineOperation('resetMeter');

/** Makes an aircraft in maintenance available. */
export const returnToService = defineOperation('returnToService');

/** Adds, corrects or signs off an inspection. */
export const saveInspection = defineOperation('saveInspection');

/** Stops tracking an inspection. */
export const deleteInspection = defineOperation('deleteInspection');

/** Reports a defect, and optionally grounds the aircraft. */
export const reportSquawk = defineOperation('reportSquawk');

/** Defers or resolves a squawk, or grounds its aircraft. */
export const updateSquawk = defineOperation('updateSquawk');

/** Returns the latest { flights } of an aircraft, with their readings and without their people. */
export const listAircraftFlights = defineOperation('listAircraftFlights');

/** Drops a Hobbs gap that is not a flight to record. */
export const dismissHobbsGap = defineOperation('dismissHobbsGap');

/** Sets where an aircraft's key is. Empty text removes the instructions. */
export const saveKeyInstructions = defineOperation('saveKeyInstructions');
