import { ADMIN_ROLES, DomainError, resetMeterSchema, subtractHours } from '@ramplight/domain';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = resetMeterSchema;
export const allowedRoles = ADMIN_ROLES;

/** Restates tach-based inspections on the new meter, so that their remaining hours stay the same. */
function rebaseInspections({ inspections, tach }, newTach) {
  const offsetHours = subtractHours(tach, newTach);
  const rebaseHours = (hours) => (hours === null ? null : subtractHours(hours, offsetHours));
  return inspections.map((inspection) => ({
    ...inspection,
    lastInspectionHours: rebaseHours(inspection.lastInspectionHours),
    previousDueHours: rebaseHours(inspection.previousDueHours),
  }));
}

/** Records that the Hobbs meter or the tach was replaced by one that shows `reading`. */
export function resetMeter(context, { aircraftId, meter, reading }) {
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
    if (aircraft.openBookingId) {
      throw new DomainError('aircraft_checked_out', 'Meter cannot be reset during a check-out', { aircraftId });
    }
    const fields =
      meter === 'hobbs'
        ? { hobbs: reading, hobbsBookingId: null }
        : { tach: reading, tachBookingId: null, inspections: rebaseInspections(aircraft, reading) };
    updateRecord(transactionContext, 'aircraft', { id: aircraftId, ...fields });
    return { aircraftId };
  });
}
