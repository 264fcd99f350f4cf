import { LANDING_KINDS } from '../currency/landings.js';
import { getEndorsementStatus, listGeneralStatuses } from '../currency/statuses.js';
import { DomainError } from '../errors.js';

// A check is { key, subject, result, code }. `subject` is pilot, aircraft or instructor, and `code` is null when the
// check passed. `result` is one of:
//   passed   the requirement is met
//   covered  it is not met, but the instructor on board makes that acceptable
//   warning  it is not met, and the flight is still allowed
//   failed   the flight is blocked
// A currency check also carries the fields of its currency status.

function getUnmetResult({ blocksSolo }, hasInstructor) {
  if (hasInstructor) {
    return 'covered';
  }
  return blocksSolo ? 'failed' : 'warning';
}

function toCurrencyCheck(currencyStatus, hasInstructor) {
  if (currencyStatus.status !== 'expired') {
    return { ...currencyStatus, subject: 'pilot', result: 'passed', code: null };
  }
  const code = `${currencyStatus.kind}_${currencyStatus.expiresAt === null ? 'missing' : 'expired'}`;
  return { ...currencyStatus, subject: 'pilot', result: getUnmetResult(currencyStatus, hasInstructor), code };
}

function buildFailure(subject, code) {
  return { key: code, subject, result: 'failed', code };
}

function checkPilotActive({ pilot }) {
  return pilot.active ? [] : [buildFailure('pilot', 'member_inactive')];
}

function checkAircraftAvailable({ aircraft }) {
  return !aircraft || aircraft.status === 'available' ? [] : [buildFailure('aircraft', 'aircraft_unavailable')];
}

function checkGroundLessonInstructor({ aircraft, instructor }) {
  return aircraft || instructor ? [] : [buildFailure('instructor', 'instructor_required')];
}

function checkEndorsement({ pilot, aircraft, instructor, flightDate }) {
  if (!aircraft || (pilot.role !== 'student' && !aircraft.requiresEndorsement)) {
    return [];
  }
  return [toCurrencyCheck(getEndorsementStatus(pilot, aircraft.type, flightDate), Boolean(instructor))];
}

function checkPilotCurrency({ pilot, aircraft, instructor, currencyDefinitions, flightDate }) {
  if (!aircraft) {
    return [];
  }
  return listGeneralStatuses({ profile: pilot, currencyDefinitions, today: flightDate })
    .filter(({ kind, blocksSolo }) => blocksSolo || (LANDING_KINDS.includes(kind) && !instructor))
    .map((currencyStatus) => toCurrencyCheck(currencyStatus, Boolean(instructor)));
}

/** A pilot cannot read an instructor's currency, so this rule applies only when `instructor` is a full profile. */
function checkInstructorCurrency({ aircraft, instructor, flightDate }) {
  if (!aircraft || !instructor?.currency) {
    return [];
  }
  return listGeneralStatuses({ profile: instructor, currencyDefinitions: [], today: flightDate })
    .filter(({ blocksSolo, status, expiresAt }) => blocksSolo && status === 'expired' && expiresAt !== null)
    .map((currencyStatus) => {
      const code = `instructor_${currencyStatus.kind}_expired`;
      return { ...currencyStatus, key: code, subject: 'instructor', result: 'warning', code };
    });
}

const ELIGIBILITY_RULES = [
  checkPilotActive,
  checkAircraftAvailable,
  checkGroundLessonInstructor,
  checkEndorsement,
  checkPilotCurrency,
  checkInstructorCurrency,
];

/**
 * Evaluates every rule for the local date on which the flight ends. `pilot` is a member profile. `aircraft` is null for
 * a ground lesson and `instructor` is null for a solo flight.
 */
export function checkEligibility({ pilot, aircraft, instructor = null, currencyDefinitions = [], flightDate }) {
  const flight = { pilot, aircraft, instructor, currencyDefinitions, flightDate };
  const checks = ELIGIBILITY_RULES.flatMap((checkRule) => checkRule(flight));
  const failureCodes = checks.filter((check) => check.result === 'failed').map((check) => check.code);
  return { checks, failureCodes, isEligible: failureCodes.length === 0 };
}

export function assertEligible({ isEligible, failureCodes }) {
  if (!isEligible) {
    throw new DomainError('not_eligible', 'Eligibility check failed', { failureCodes });
  }
}

/** Returns the check that causes the board's red badge, or undefined when the pilot is current. */
export function findNotCurrentCheck({ checks }) {
  const pilotChecks = checks.filter((check) => check.subject === 'pilot');
  return (
    pilotChecks.find((check) => check.result === 'failed') ??
    pilotChecks.find((check) => check.code === 'medical_expired' || check.code === 'flight_review_expired')
  );
}

/** True when every failure is a currency failure, which staff can override at check-out. */
export function isOverridable({ checks }) {
  return checks.every((check) => check.result !== 'failed' || check.blocksSolo);
}
