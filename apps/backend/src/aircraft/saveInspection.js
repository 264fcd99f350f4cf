import {
  assertDateNotInFuture,
  DomainError,
  getLocalDate,
  INSPECTION_DEFAULTS,
  LIMITS,
  listInspectionStatuses,
  mergeEdit,
  saveInspectionSchema,
  STAFF_ROLES,
} from '@ramplight/domain';
import { omit } from 'es-toolkit';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveInspectionSchema;
export const allowedRoles = STAFF_ROLES;

/** A new 100-hour sign-off carries the old due time forward, so that hours flown past it shorten the next interval. */
function getPreviousDueHours(existingStatus, { kind, isNewSignOff, lastInspectionHours }) {
  if (kind !== 'hundred_hour') {
    return null;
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
    basis === 'calendar'
      ? { lastDate }
      : { lastInspectionHours, previousDueHours: getPreviousDueHours(existingStatus, values) };
  return { ...INSPECTION_DEFAULTS, id, kind, label, basis, interval, isRequired, ...basisFields };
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

    const inspections = existingStatus
      ? aircraft.inspections.map((candidate) => (candidate.id === id ? inspection : candidate))
      : [...aircraft.inspections, inspection];
    if (inspections.length > LIMITS.inspectionsPerAircraft) {
      throw new DomainError('inspection_limit', 'Aircraft has too many inspections', {
        limit: LIMITS.inspectionsPerAircraft,
      });
    }
    updateRecord(transactionContext, 'aircraft', { id: aircraftId, inspections });
    return { inspectionId: id };
  });
}
