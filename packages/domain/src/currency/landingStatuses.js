import { isEqual } from 'es-toolkit';
import { formatLandingClass, getLandingClassKey, listLandingClasses, omitRetired } from '../aircraft/classes.js';
import { CURRENCY_KIND_LABELS } from './items.js';
import { getLandingCurrency, getLandingWindowStart } from './landings.js';

const DEFAULT_LANDING_CLASS = { aircraftClass: 'asel', hasTailwheel: false };

/** True when a member's landings or the fleet span several classes, so that each status must name its own. */
export function hasSeveralClasses(entries, fleetClasses) {
  return listLandingClasses([...entries, ...fleetClasses]).length > 1;
}

export function listFleetClasses(fleet) {
  return listLandingClasses(omitRetired(fleet));
}

/** Returns the classes in which a member has landed, or else the fleet's most common one. */
export function listFlownClasses({ currency }, fleet) {
  const flownClasses = listLandingClasses(currency.landingEntries);
  return flownClasses.length > 0 ? flownClasses : [listFleetClasses(fleet)[0] ?? DEFAULT_LANDING_CLASS];
}

/**
 * Returns the day and the night status of one class. `className` is null where there is only one class, and
 * `isIncomplete` is true while recent landings wait for the class of their aircraft.
 */
export function listClassStatuses({ entries, landingClass, fleetClasses, today }) {
  const { day, night } = getLandingCurrency({ entries, aircraft: landingClass, today });
  const className = hasSeveralClasses([...entries, landingClass], fleetClasses)
    ? formatLandingClass(landingClass)
    : null;
  const isIncomplete = entries.some(
    ({ aircraftClass, date }) => !aircraftClass && date >= getLandingWindowStart(today),
  );
  // Reminder ids derive from `key`, which for the default class must stay `kind` alone.
  const keySuffix = isEqual(landingClass, DEFAULT_LANDING_CLASS) ? '' : `:${getLandingClassKey(landingClass)}`;
  return Object.entries({ day_landings: day, night_landings: night }).map(([kind, currency]) => ({
    key: kind + keySuffix,
    kind,
    label: className ? `${CURRENCY_KIND_LABELS[kind]} (${className})` : CURRENCY_KIND_LABELS[kind],
    blocksSolo: false,
    landingClass,
    className,
    isIncomplete,
    ...currency,
  }));
}

/** Returns the landing statuses of each class that a member flies. A student carries no passengers and has none. */
export function listLandingStatuses({ profile, fleet, today }) {
  const facts = { entries: profile.currency.landingEntries, fleetClasses: listFleetClasses(fleet), today };
  const flownClasses = profile.role === 'student' ? [] : listFlownClasses(profile, fleet);
  return flownClasses.flatMap((landingClass) => listClassStatuses({ ...facts, landingClass }));
}
