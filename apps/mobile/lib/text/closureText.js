import { isConversion } from '@ramplight/domain';
import { countBy } from 'es-toolkit';
import { formatCount, joinParts } from './commonText';

/** Returns the { label, tone, icon } of an entry of planClosure. */
export function getDecisionChip({ choice, aircraftId }, aircraftById) {
  const chips = {
    cancel: { label: 'Cancel', tone: 'error' },
    keep: { label: 'Keep', tone: 'warning' },
    simulator: { label: aircraftById.get(aircraftId)?.registration, tone: 'success', icon: 'arrow-right' },
    ground: { label: 'Ground', tone: 'primary', icon: 'arrow-right' },
  };
  return chips[choice];
}

/** Returns "3 in the simulator · 4 on the ground" for the lessons of a plan that are not cancelled. */
export function describeKeptLessons(plan) {
  const counts = countBy(
    plan.filter(({ booking }) => booking.instructorId),
    ({ choice }) => choice,
  );
  return joinParts(
    counts.simulator && `${counts.simulator} in the simulator`,
    counts.ground && `${counts.ground} on the ground`,
    counts.keep && `${counts.keep} as booked`,
  );
}

/** Returns the label of the button that carries a plan out. */
export function getClosureLabel(plan) {
  const cancelledCount = plan.filter(({ choice }) => choice === 'cancel').length;
  const convertedCount = plan.filter(isConversion).length;
  if (convertedCount > 0) {
    return `Convert ${formatCount(convertedCount, 'lesson')}${cancelledCount > 0 ? `, cancel ${cancelledCount}` : ''}`;
  }
  return cancelledCount > 0 ? `Cancel ${formatCount(cancelledCount, 'flight')}` : 'Close this time';
}
