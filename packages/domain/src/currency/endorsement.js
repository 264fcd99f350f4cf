import { orderBy } from 'es-toolkit';
import { isSimulator } from '../aircraft/classes.js';
import { isSameAircraftType } from '../aircraft/identity.js';
import { addDaysToDate } from '../time/calendarDate.js';
import { getExpiryStatus, NO_EXPIRY } from './expiry.js';

export const SOLO_ENDORSEMENT_VALIDITY_DAYS = 90;

function getSoloEndorsementExpiry({ date }) {
  return addDaysToDate(date, SOLO_ENDORSEMENT_VALIDITY_DAYS);
}

/** Returns the expiry to store: 90 days for a student, per 14 CFR 61.87(n), and the optional date for anyone else. */
export function getEndorsementExpiry(endorsement, role) {
  return role === 'student' ? getSoloEndorsementExpiry(endorsement) : endorsement.expiresAt;
}

/** Returns the endorsements for a type, newest first. The first one counts; of two that are equally new, the shorter. */
export function listEndorsementsOfType(endorsements, aircraftType) {
  return orderBy(
    endorsements.filter((endorsement) => isSameAircraftType(endorsement.aircraftType, aircraftType)),
    ['date', 'createdAt', ({ expiresAt }) => expiresAt ?? NO_EXPIRY],
    ['desc', 'desc', 'asc'],
  );
}

function getLatestExpiryStatus({ endorsements, aircraftType, today }, getExpiry) {
  const [endorsement] = listEndorsementsOfType(endorsements, aircraftType);
  return getExpiryStatus({ expiresAt: endorsement ? getExpiry(endorsement) : null, today });
}

export function getSoloEndorsementCurrency({ endorsements, aircraftType, today }) {
  return getLatestExpiryStatus({ endorsements, aircraftType, today }, getSoloEndorsementExpiry);
}

/** True when a member needs an endorsement to fly `aircraft` solo. */
export function requiresEndorsement({ role }, aircraft) {
  return aircraft.requiresEndorsement || (role === 'student' && !isSimulator(aircraft));
}

/** The student rule follows the member's current role, so it also limits an endorsement recorded under another role. */
export function getEndorsementCurrency({ profile, aircraftType, today }) {
  const input = { endorsements: profile.currency.endorsements, aircraftType, today };
  if (profile.role === 'student') {
    return getSoloEndorsementCurrency(input);
  }
  return getLatestExpiryStatus(input, ({ expiresAt }) => expiresAt ?? NO_EXPIRY);
}

/** Derives Member.soloEndorsed: true while an endorsement for any aircraft type is valid. */
export function isSoloEndorsed(profile, today) {
  return profile.currency.endorsements.some(
    ({ aircraftType }) => getEndorsementCurrency({ profile, aircraftType, today }).status !== 'expired',
  );
}
