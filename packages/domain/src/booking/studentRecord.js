import { mapValues, pickBy, sum } from 'es-toolkit';
import { isSimulator } from '../aircraft/classes.js';
import { getGroundTime, getHobbsTime, toHundredths } from '../aircraft/meters.js';
import { getLatestDate } from '../currency/expiry.js';
import { isHoldingSlots } from './actions.js';

export const IDLE_DAY_COUNT = 14;

export function isCompletedLesson({ status, instructorId }) {
  return status === 'completed' && Boolean(instructorId);
}

/** Returns what one booking adds to each map of its pilot's StudentRecord. */
function getRecordContribution(booking) {
  if (!booking?.isInStudentRecord || !isHoldingSlots(booking)) {
    return {};
  }
  const { aircraftId, instructorId } = booking;
  const isFlown = booking.status === 'completed' && aircraftId;
  return {
    ...(instructorId && { lessonCounts: { [instructorId]: 1 } }),
    ...(isCompletedLesson(booking) && { groundHundredths: { [instructorId]: toHundredths(getGroundTime(booking)) } }),
    ...(isFlown && {
      [instructorId ? 'dualHundredths' : 'soloHundredths']: { [aircraftId]: toHundredths(getHobbsTime(booking)) },
      landingCounts: { [aircraftId]: booking.dayLandingCount + booking.nightLandingCount },
    }),
  };
}

/** Returns, in the shape of a StudentRecord, the amounts by which the change of a booking moves it. Zeros are left out. */
export function getRecordDifference({ before, after }) {
  const [oldContribution, newContribution] = [before, after].map(getRecordContribution);
  const differences = mapValues({ ...oldContribution, ...newContribution }, (_, field) => {
    const [oldAmounts = {}, newAmounts = {}] = [oldContribution[field], newContribution[field]];
    return pickBy(
      mapValues({ ...oldAmounts, ...newAmounts }, (__, id) => (newAmounts[id] ?? 0) - (oldAmounts[id] ?? 0)),
      Boolean,
    );
  });
  return pickBy(differences, (amounts) => Object.keys(amounts).length > 0);
}

/** Returns the totals of a StudentRecord. Time in a simulator is neither dual nor solo, and has no landings. */
export function getStudentTotals(record, aircraftById) {
  const sumAmounts = (field, isIncluded) => sum(Object.values(pickBy(record[field], (_, id) => isIncluded(id))));
  const isInSimulator = (id) => isSimulator(aircraftById.get(id));
  const isInAircraft = (id) => !isInSimulator(id);
  return {
    dualHours: sumAmounts('dualHundredths', isInAircraft) / 100,
    soloHours: sumAmounts('soloHundredths', isInAircraft) / 100,
    landingCount: sumAmounts('landingCounts', isInAircraft),
    simulatorHours: (sumAmounts('dualHundredths', isInSimulator) + sumAmounts('soloHundredths', isInSimulator)) / 100,
    groundHours: sum(Object.values(record.groundHundredths)) / 100,
  };
}

/** Returns the date of the member's last flight or simulator session here, or null. */
export function getLastFlownDate({ currency }) {
  return getLatestDate(currency.flownTypes.map(({ date }) => date));
}

export function hasLessonNotes({ summary, nextPlan }) {
  return Boolean(summary || nextPlan);
}
