import {
  assertDateNotInFuture,
  DomainError,
  getLocalDate,
  LIMITS,
  listInspectionStatuses,
  saveInspectionSchema,
  STAFF_ROLES,
} from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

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

export function saveInspection(context, input) {
  const { aircraftId, kind, label, basis, interval, isRequired } = input;
  const id = input.inspectionId ?? context.requestId;
  const today = getLocalDate(context.now, context.organization.timezone);
  assertDateNotInFuture(input.lastDate, today);

  return runTransaction(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
    const existingStatus = listInspectionStatuses(aircraft, today).find((status) => status.id === id);
    if (input.inspectionId && !existingStatus) {
      throw new DomainError('not_found', 'Inspection does not exist', { aircraftId, inspectionId: id });
    }
    const basisFields =
      basis === 'calendar'
        ? { lastDate: input.lastDate, lastInspectionHours: null, previousDueHours: null }
        : {
            lastDate: null,
            lastInspectionHours: input.lastInspectionHours,
            previousDueHours: getPreviousDueHours(existingStatus, input),
          };
    const inspection = { id, kind, label, basis, interval, isRequired, ...basisFields };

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
