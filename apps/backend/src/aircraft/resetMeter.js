import { ADMIN_ROLES, DomainError, getInspectionTach, subtractHours } from '@ramplight/domain';
import { resetMeterSchema } from '@ramplight/domain/schemas';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { writeAircraftChange } from './writeAircraftChange.js';

export const inputSchema = resetMeterSchema;
export const allowedRoles = ADMIN_ROLES;

/** Restates tach-based inspections on the new meter, so that their remaining hours stay the same. */
function rebaseInspections(aircraft, newTach) {
  const offsetHours = subtractHours(getInspectionTach(aircraft), newTach);
  const rebaseHours = (hours) => (hours === null ? null : subtractHours(hours, offsetHours));
  return aircraft.inspections.map((inspection) => ({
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
    const meterDecreases = aircraft.meterDecreases.filter((decrease) => decrease.meter !== meter);
    await writeAircraftChange(transactionContext, {
      before: aircraft,
      after: { ...aircraft, ...fields, meterDecreases },
      event: { kind: 'meter_reset', details: { meter, previousReading: aircraft[meter], reading } },
    });
    return { aircraftId };
  });
}
