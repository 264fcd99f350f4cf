import { formatCount, formatHours, joinParts } from './commonText';

const OUTCOME_DESCRIPTIONS = {
  rejected: 'The billing system refused it',
  unavailable: 'The billing system was unavailable',
  timeout: "The billing system didn't answer in time",
  network_error: "The billing system couldn't be reached",
  host_refused: 'The billing address is on a private network',
  link_disabled: 'The billing link was off',
};

/** Returns the { label, tone, detail } of a billing delivery. */
export function describeDelivery({ state, attemptCount, lastResult }) {
  if (state === 'sent') {
    return { label: 'Sent', tone: 'success', detail: null };
  }
  if (state === 'settled') {
    return { label: 'Settled by hand', tone: 'success', detail: null };
  }
  if (attemptCount === 0) {
    return { label: 'Pending', tone: 'primary', detail: null };
  }
  const statusText = lastResult.httpStatus ? ` (HTTP ${lastResult.httpStatus})` : '';
  const detail = joinParts(
    `${OUTCOME_DESCRIPTIONS[lastResult.outcome] ?? "It couldn't be sent"}${statusText}`,
    formatCount(attemptCount, 'attempt'),
  );
  return state === 'queued'
    ? { label: 'Retrying', tone: 'warning', detail }
    : { label: 'Billing not sent', tone: 'error', detail };
}

/** Returns "+0.2 h flight and −0.1 h instruction" for the result of getBillingAdjustment. */
export function formatBillingDifference({ hobbsTime, instructorTime }) {
  return Object.entries({ flight: hobbsTime, instruction: instructorTime })
    .filter(([, hours]) => hours !== 0)
    .map(([name, hours]) => `${hours > 0 ? '+' : '−'}${formatHours(Math.abs(hours))} ${name}`)
    .join(' and ');
}
