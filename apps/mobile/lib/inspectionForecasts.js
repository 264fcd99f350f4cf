import { forecastDueDate, listInspectionStatuses } from '@ramplight/domain';

/** Returns the aircraft's inspection statuses, with the date on which `bookings` use up each tach-based one. */
export function listInspectionForecasts(aircraft, { bookings, today, timeZone }) {
  return listInspectionStatuses(aircraft, today).map((inspection) => ({
    ...inspection,
    forecastDate:
      inspection.remainingHours > 0
        ? forecastDueDate({ remainingHours: inspection.remainingHours, bookings, timeZone })
        : null,
  }));
}
