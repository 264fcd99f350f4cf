import { findReplacementWarning, listReplacementIds } from '@ramplight/domain';
import { sortBy } from 'es-toolkit';
import { joinParts } from './commonText';
import { getCheckTitle } from './eligibilityText';
import { toAircraftOption, toMemberOption } from './resourceOptions';

/** Describes the result of findReplacementWarning. */
export function describeReplacementWarning({ inspection, check, isOffHours }) {
  if (isOffHours) {
    return 'Outside their working hours';
  }
  return inspection ? `${inspection.label} falls due first` : getCheckTitle(check);
}

/** Returns the picker option for an aircraft or instructor id. `field` is aircraftId or instructorId. */
export function buildReplacementOption(field, id, { aircraftById, profilesById }) {
  return field === 'instructorId' ? toMemberOption(profilesById.get(id)) : toAircraftOption(aircraftById.get(id));
}

/** Returns the options that can replace `search.booking[search.field]`. Those with a warning come last and state it. */
export function listReplacementOptions(search, ruleContext) {
  const options = listReplacementIds(search, ruleContext).map((id) => {
    const option = buildReplacementOption(search.field, id, search.recordLookup);
    const warning = findReplacementWarning(search, id, ruleContext);
    return warning
      ? { ...option, detail: joinParts(option.detail, describeReplacementWarning(warning)), detailColor: 'warning' }
      : option;
  });
  return sortBy(options, [({ detailColor }) => (detailColor ? 1 : 0)]);
}
