import { checkBookingEligibility, findAircraftProblem, OPEN_STATUSES } from '@ramplight/domain';
import { listCurrencyAlerts } from './currencyAlerts';
import { AIRCRAFT_PROBLEM_LABELS } from './text/bookingText';
import { getCheckTitle } from './text/eligibilityText';

const AIRCRAFT_PROBLEMS = {
  out_of_service: { tone: 'error', label: 'Aircraft out of service' },
  under_review: { tone: 'error', label: 'Aircraft reported unsafe' },
  not_back: { tone: 'warning', label: 'Aircraft not back' },
};

/** Returns the { tone, label, detail } of what most needs attention on a booking, or null. `label` is the short form. */
export function findBookingProblem(booking, recordLookup, ruleContext) {
  if (booking.billingSyncState === 'failed') {
    return { tone: 'warning', label: 'Billing not sent', detail: 'Billing not sent' };
  }
  if (!OPEN_STATUSES.includes(booking.status)) {
    return null;
  }
  if (booking.status !== 'checked_out' && recordLookup.profilesById.get(booking.memberId).isOnHold) {
    return { tone: 'error', label: 'On hold', detail: 'On hold' };
  }
  const [alert] = listCurrencyAlerts(checkBookingEligibility(booking, recordLookup));
  const currencyProblem = alert ? { tone: alert.tone, label: alert.label, detail: getCheckTitle(alert.check) } : null;
  const aircraftProblem = findAircraftProblem(booking, recordLookup.aircraftById.get(booking.aircraftId), ruleContext);
  if (!aircraftProblem || alert?.tone === 'error') {
    return currencyProblem;
  }
  return {
    ...AIRCRAFT_PROBLEMS[aircraftProblem],
    detail: `Aircraft is ${AIRCRAFT_PROBLEM_LABELS[aircraftProblem]}`,
  };
}

/** Returns the first eligibility check that the pilot or the instructor fails, if any. */
export function findParticipantFailure(booking, recordLookup) {
  const { checks } = checkBookingEligibility(booking, recordLookup);
  return checks.find(({ result, subject }) => result === 'failed' && subject !== 'aircraft');
}
