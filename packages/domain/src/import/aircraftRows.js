import { compact, mapValues } from 'es-toolkit';
import { AIRCRAFT_CLASSES, isSimulator } from '../aircraft/classes.js';
import { AIRCRAFT_STATUSES, getRegistrationKey, isSameAircraftType } from '../aircraft/identity.js';
import { hasVisibleText } from '../names.js';
import { meterSchema } from '../schemas/common.js';
import { addProblems, checkBoolean, checkDate, createRepeatFinder, listFieldErrors } from './rowChecks.js';

/** By the field of an aircraft's row, the inspection that it says was last done. */
export const INSPECTION_KINDS_BY_FIELD = {
  annualDate: 'annual',
  hundredHourTach: 'hundred_hour',
  transponderDate: 'transponder',
  staticDate: 'static',
  eltDate: 'elt',
};

function checkMeter(value, isRequired) {
  if (value === null) {
    return isRequired ? 'missing_value' : null;
  }
  return meterSchema.safeParse(value).success ? null : 'invalid_number';
}

function checkHundredHour({ hundredHourTach, tach }) {
  return (
    checkMeter(hundredHourTach) ?? (Number.isFinite(tach) && hundredHourTach > tach ? 'inspection_above_tach' : null)
  );
}

const checkName = (value) => (value && hasVisibleText(value) ? null : 'missing_value');

const FIELD_CHECKS = {
  registration: (row) => checkName(row.registration),
  type: (row) => checkName(row.type),
  rateCode: () => null,
  aircraftClass: (row) =>
    row.aircraftClass === null || AIRCRAFT_CLASSES.includes(row.aircraftClass) ? null : 'unknown_class',
  status: (row) => (AIRCRAFT_STATUSES.includes(row.status) ? null : 'unknown_status'),
  hasTailwheel: (row) => checkBoolean(row.hasTailwheel),
  requiresEndorsement: (row) => checkBoolean(row.requiresEndorsement),
  hobbs: (row) => checkMeter(row.hobbs, true),
  tach: (row) => checkMeter(row.tach, !isSimulator(row)),
  ...mapValues(INSPECTION_KINDS_BY_FIELD, (_, field) => (row, today) => checkDate(row[field], today)),
  hundredHourTach: checkHundredHour,
};

function listRegistrationErrors(row, fleet, findRepeat) {
  const key = row.registration && getRegistrationKey(row.registration);
  const storedAircraft = fleet.find(({ registration }) => getRegistrationKey(registration) === key);
  const otherRowNumber = findRepeat(row, key);
  const error = { code: 'duplicate_registration', field: 'registration', value: row.registration };
  if (storedAircraft) {
    return [{ ...error, isAlreadyStored: true }];
  }
  return otherRowNumber ? [{ ...error, otherRowNumber }] : [];
}

/** Returns the rows of aircraft with their problems. */
export function validateAircraftRows(rows, { fleet = [], today = null } = {}) {
  const findRepeat = createRepeatFinder();
  const classedAircraft = [...fleet, ...rows].filter(({ type, aircraftClass }) => type && aircraftClass);
  const sharesSimulatorType = (row) =>
    row.type &&
    row.aircraftClass &&
    classedAircraft.some(
      (other) => isSimulator(other) !== isSimulator(row) && isSameAircraftType(other.type, row.type),
    );

  return rows.map((row) =>
    addProblems(
      row,
      compact([
        ...listFieldErrors(row, FIELD_CHECKS, today),
        ...listRegistrationErrors(row, fleet, findRepeat),
        sharesSimulatorType(row) && { code: 'simulator_type_shared', field: 'type', value: row.type },
      ]),
      compact([
        row.type && !row.aircraftClass && { code: 'missing_class', field: 'aircraftClass', value: row.type },
        row.type && !row.rateCode && { code: 'missing_rate_code', field: 'rateCode', value: row.type },
      ]),
    ),
  );
}
