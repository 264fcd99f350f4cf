import { canFly, getLandingClass } from '../aircraft/classes.js';
import { listClassStatuses } from '../currency/landingStatuses.js';
import {
  isInstructorCurrent,
  isUnmet,
  listAircraftStatuses,
  listCustomStatuses,
  listDocumentStatuses,
} from '../currency/statuses.js';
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

function getUnmetReason({ expiresAt, isUnverified }) {
  if (isUnverified) {
    return 'unverified';
  }
  return expiresAt === null ? 'missing' : 'expired';
}

function toCurrencyCheck(currencyStatus, hasInstructor) {
  if (!isUnmet(currencyStatus)) {
    return { ...currencyStatus, subject: 'pilot', result: 'passed', code: null };
  }
  const code = `${currencyStatus.kind}_${getUnmetReason(currencyStatus)}`;
  return { ...currencyStatus, subject: 'pilot', result: getUnmetResult(currencyStatus, hasInstructor), code };
}

export function buildFailure(subject, code) {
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

/** Returns the statuses that a solo flight in the aircraft requires. */
function listFlightStatuses({ pilot, aircraft, organization, currencyDefinitions, flightDate }) {
  if (!aircraft) {
    return [];
  }
  const input = { profile: pilot, organization, currencyDefinitions, today: flightDate };
  return [
    ...listAircraftStatuses(input, aircraft),
    ...(canFly(aircraft) ? listDocumentStatuses(input) : []),
    ...listCustomStatuses(input).filter(({ blocksSolo }) => blocksSolo),
  ];
}

function checkSoloRequirements({ soloStatuses, instructor }) {
  return soloStatuses.map((currencyStatus) => toCurrencyCheck(currencyStatus, Boolean(instructor)));
}

function checkPassengerCurrency({ pilot, aircraft, instructor, fleetClasses = [], flightDate, isAtNight = true }) {
  if (!canFly(aircraft) || instructor || pilot.role === 'student') {
    return [];
  }
  if (!aircraft.aircraftClass) {
    return [{ key: 'class_missing', subject: 'aircraft', result: 'warning', code: 'class_missing' }];
  }
  const landingClass = getLandingClass(aircraft);
  return listClassStatuses({ entries: pilot.currency.landingEntries, landingClass, fleetClasses, today: flightDate })
    .filter(({ kind }) => kind === 'day_landings' || isAtNight)
    .map((currencyStatus) => toCurrencyCheck(currencyStatus, false));
}

/** A pilot cannot read an instructor's currency, so this rule applies only when `instructor` is a full profile. */
function checkInstructorCurrency({ aircraft, instructor, organization, flightDate }) {
  if (!canFly(aircraft) || !instructor?.currency) {
    return [];
  }
  return listDocumentStatuses({ profile: instructor, organization, today: flightDate })
    .filter(({ status }) => status === 'expired')
    .map((currencyStatus) => {
      const code = `instructor_${currencyStatus.kind}_${getUnmetReason(currencyStatus)}`;
      return { ...currencyStatus, key: code, subject: 'instructor', result: 'warning', code };
    });
}

/** The failure gives no reason, because it reaches the pilot. Without the profile, only today's `isCurrent` is known. */
function checkPilotInCommand({ pilot, aircraft, instructor, soloStatuses, flightDate }) {
  if (!canFly(aircraft) || !instructor) {
    return [];
  }
  const canInstructorCommand = instructor.currency
    ? isInstructorCurrent(instructor, flightDate)
    : instructor.isCurrent !== false;
  const canPilotCommand = pilot.role !== 'student' && !soloStatuses.some(isUnmet);
  return canInstructorCommand || canPilotCommand ? [] : [buildFailure('instructor', 'no_pilot_in_command')];
}

const ELIGIBILITY_RULES = [
  checkPilotActive,
  checkAircraftAvailable,
  checkGroundLessonInstructor,
  checkSoloRequirements,
  checkPassengerCurrency,
  checkPilotInCommand,
  checkInstructorCurrency,
];

/**
 * Evaluates every rule for `flightDate`, the local date on which the flight ends. `pilot` is a member profile.
 * `aircraft` is null for a ground lesson, and `instructor` is null for a solo flight.
 */
export function checkEligibility(input) {
  const flight = { ...input, soloStatuses: listFlightStatuses(input) };
  return summarizeChecks(ELIGIBILITY_RULES.flatMap((checkRule) => checkRule(flight)));
}

export function summarizeChecks(checks) {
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

/** Returns the failure of a lesson on which nobody can be pilot in command, or undefined. */
export function findCommandCheck({ checks }) {
  return checks.find(({ code }) => code === 'no_pilot_in_command');
}

const OVERRIDABLE_CODES = ['no_pilot_in_command', 'member_on_hold'];

/** True when every failure is one of currency or a hold, which staff can override at check-out. */
export function isOverridable({ checks }) {
  return checks.every(
    (check) => check.result !== 'failed' || check.blocksSolo || OVERRIDABLE_CODES.includes(check.code),
  );
}
