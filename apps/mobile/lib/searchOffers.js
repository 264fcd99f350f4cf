import { getOverdueHold, hasOverlap, listEligibleAircraft, suitsInstructor } from '@ramplight/domain';
import { difference, pick, sortBy } from 'es-toolkit';
import { groupAircraftByType } from './aircraftGroups';

/** Returns the draft for the searched time with `resources`, or those of `changes`. With several instructors, it takes one who suits it and is free. */
export function buildSearchDraft({ search, instructors, availability, movedBooking }, changes) {
  const draft = { id: movedBooking?.id, memberId: search.memberId, instructorId: null, ...search.interval, ...changes };
  if (draft.instructorId || instructors.length === 0) {
    return draft;
  }
  const isFree = ({ id }) =>
    !availability.findDraftConflict({ ...pick(draft, ['id', 'startAt', 'endAt']), instructorId: id });
  const candidates = sortBy(instructors, [
    (instructor) => (suitsInstructor(instructor, draft, availability.recordLookup) ? 0 : 1),
    (instructor) => (isFree(instructor) ? 0 : 1),
    ({ isCurrent }) => (isCurrent ? 0 : 1),
  ]);
  return { ...draft, instructorId: candidates[0].id };
}

/** Returns what keeps a draft from its time, as findConflict does, including the hold of an overdue flight. */
export function findConflictIncludingOverdue(draft, availability, ruleContext) {
  const aircraft = availability.recordLookup.aircraftById.get(draft.aircraftId);
  const hold = aircraft && getOverdueHold(aircraft, ruleContext);
  const overdueConflict =
    hold && hasOverlap(hold, draft) ? { code: 'resource_unavailable', resource: 'aircraft', interval: hold } : null;
  return availability.findDraftConflict(draft) ?? overdueConflict;
}

/** Returns { title, aircraftList, isDualOnly } by type. Without an instructor, those that the pilot cannot fly solo come last. */
export function groupSearchAircraft({ search, aircraftList, instructors, availability }) {
  const { pilot, recordLookup } = availability;
  const canGroup = pilot && instructors.length === 0;
  const soloAircraft = canGroup
    ? listEligibleAircraft({ ...recordLookup, aircraftList, pilot }, search.date)
    : aircraftList;
  const dualGroup = {
    title: 'With an instructor only',
    aircraftList: difference(aircraftList, soloAircraft),
    isDualOnly: true,
  };
  return [...groupAircraftByType(soloAircraft), dualGroup].filter((group) => group.aircraftList.length > 0);
}
