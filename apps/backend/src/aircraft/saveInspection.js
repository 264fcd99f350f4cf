import {
  assertDateNotInFuture,
  DomainError,
  getInspectionTach,
  getLocalDate,
  INSPECTION_DEFAULTS,
  isDuplicateInspection,
  LIMITS,
  listInspectionStatuses,
  mergeEdit,
  STAFF_ROLES,
  subtractHours,
} from '@ramplight/domain';
import { saveInspectionSchema } from '@ramplight/domain/schemas';
import { omit, pick } from 'es-toolkit';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { writeAircraftChange } from './writeAircraftChange.js';

export const inputSchema = saveInspectionSchema;
export const allowedRoles = STAFF_ROLES;
export const allowsMaintainers = true;

/** A new 100-hour sign-off carries the old due time forward, so that hours flown past it shorten the next interval. */
function getPreviousDueHours(existingStatus, { kind, isNewSignOff, lastInspectionHours, dueHours, interval }) {
  if (kind !== 'hundred_hour') {
    return null;
  }
  if (dueHours !== null && !isNewSignOff) {
    return subtractHours(dueHours, interval);
  }
  const isAdvancing = isNewSignOff && lastInspectionHours !== existingStatus?.lastInspectionHours;
  return (isAdvancing ? existingStatus?.dueHours : existingStatus?.previousDueHours) ?? null;
}

/** A sign-off changes only when the inspection was last done, whatever else its form held. */
function resolveValues(input, storedInspection) {
  if (!storedInspection) {
    return input;
  }
  return input.isNewSignOff
    ? { ...input, ...omit(storedInspection, ['lastDate', 'lastInspectionHours']) }
    : mergeEdit(input, storedInspection, inputSchema);
}

function buildInspection(id, values, existingStatus) {
  const { kind, label, basis, interval, isRequired, lastDate, lastInspectionHours } = values;
  const basisFields =
    basis === 'tach'
      ? { lastInspectionHours, previousDueHours: getPreviousDueHours(existingStatus, values) }
      : { lastDate };
  return { ...INSPECTION_DEFAULTS, id, kind, label, basis, interval, isRequired, ...basisFields };
}

/** Only what the request changes is checked, so that a record which already breaks a rule can still be edited. */
function assertValidInspection(aircraft, inspection, storedInspection) {
  const { label, lastInspectionHours } = inspection;
  if (label !== storedInspection?.label && isDuplicateInspection(aircraft, inspection)) {
    throw new DomainError('duplicate_inspection', 'Aircraft already has the inspection', { label });
  }
  const tach = getInspectionTach(aircraft);
  if (lastInspectionHours !== storedInspection?.lastInspectionHours && lastInspectionHours > tach) {
    throw new DomainError('inspection_above_tach', 'lastInspectionHours is above the tach', {
      lastInspectionHours,
      tach,
    });
  }
}

export function saveInspection(context, input) {
  const { aircraftId } = input;
  const id = input.inspectionId ?? context.requestId;
  const today = getLocalDate(context.now, context.organization.timezone);
  assertDateNotInFuture(input.lastDate, today);
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
    const existingStatus = listInspectionStatuses(aircraft, today).find((status) => status.id === id);
    if (input.inspectionId && !existingStatus) {
      throw new DomainError('not_found', 'Inspection does not exist', { aircraftId, inspectionId: id });
    }
    const inspection = buildInspection(id, resolveValues(input, existingStatus), existingStatus);

    assertValidInspection(aircraft, inspection, existingStatus);
    const inspections = existingStatus
      ? aircraft.inspections.map((candidate) => (candidate.id === id ? inspection : candidate))
      : [...aircraft.inspections, inspection];
    if (inspections.length > LIMITS.inspectionsPerAircraft) {
      throw new DomainError('inspection_limit', 'Aircraft has too many inspections', {
        limit: LIMITS.inspectionsPerAircraft,
      });
    }
    const event = input.isNewSignOff && {
      kind: 'signed_off',
      details: pick(inspection, ['label', 'lastDate', 'lastInspectionHours']),
    };
    await writeAircraftChange(transactionContext, { before: aircraft, after: { ...aircraft, inspections }, event });
    return { inspectionId: id };
  });
}
