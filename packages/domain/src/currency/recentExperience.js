import { orderBy, uniqBy } from 'es-toolkit';
import { getAircraftTypeKey, isSameAircraftType } from '../aircraft/identity.js';
import { addDaysToDate } from '../time/calendarDate.js';
import { getExpiryStatus, getLatestDate } from './expiry.js';

export function findRecentExperienceRule({ recentExperienceRules }, aircraftType) {
  return recentExperienceRules.find((rule) => isSameAircraftType(rule.aircraftType, aircraftType));
}

/** Returns `flownTypes` with a flight on `date`. They hold the latest date of each type. */
export function addFlownType(flownTypes, { aircraftType, date }) {
  const entries = orderBy([...flownTypes, { aircraftType, date }], ['date'], ['desc']);
  return uniqBy(entries, (entry) => getAircraftTypeKey(entry.aircraftType));
}

/** Recent experience runs from the member's last flight here in the type, or their last endorsement for it. */
export function getRecentExperienceStatus({ currency }, { aircraftType, dayCount }, today) {
  const entries = [...currency.flownTypes, ...currency.endorsements].filter((entry) =>
    isSameAircraftType(entry.aircraftType, aircraftType),
  );
  const lastDate = getLatestDate(entries.map(({ date }) => date));
  return {
    key: `recent_experience:${getAircraftTypeKey(aircraftType)}`,
    kind: 'recent_experience',
    label: `${aircraftType} recent experience`,
    aircraftType,
    dayCount,
    blocksSolo: true,
    ...getExpiryStatus({ expiresAt: lastDate && addDaysToDate(lastDate, dayCount), today }),
  };
}
