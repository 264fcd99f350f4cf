import { checkBookingEligibility, findAircraftProblem, OPEN_STATUSES } from '@ramplight/domain';
import { listCurrencyAlerts } from './currencyAlerts';
import { AIRCRAFT_PROBLEM_LABELS } from './text/bookingText';
import { getCheckTitle } from './text/eligibilityText';

/** Returns the { tone, label, detail } of what most needs attention on a booking, or null. `label` is the short form. */
export function findBookingProblem(booking, recordLookup, ruleContext) {
  if (booking.billingSyncState === 'failed') {
    return { tone: 'warning', label: 'Billing not sent', detail: 'Billing not sent' };
  }
  if (!OPEN_STATUSES.includes(booking.status)) {
    return null;
  }
  const [alert] = listCurrencyAlerts(checkBookingEligibility(booking, recordLookup));
  const currencyProblem = alert ? { tone: alert.tone, label: alert.label, detail: getCheckTitle(alert.check) } : null;
  const aircraftProblem = findAircraftProblem(booking, recordLookup.aircraftById.get(booking.aircraftId), ruleContext);
  if (!aircraftProblem || alert?.tone === 'error') {
    return currencyProblem;
  }
  const isLate = aircraftProblem === 'not_back';
  return {
    tone: isLate ? 'warning' : 'error',
    label: isLate ? 'Aircraft not back' : 'Aircraft out of service',
    detail: `Aircraft is ${AIRCRAFT_PROBLEM_LABELS[aircraftProblem]}`,
  };
}
