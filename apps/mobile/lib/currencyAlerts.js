import { findCommandCheck, findNotCurrentCheck } from '@ramplight/domain';

/** Returns { tone, label, check } for a pilot who is not current and for an instructor who is not, in that order. */
export function listCurrencyAlerts(eligibility) {
  return [
    { tone: 'error', label: 'Not current', check: findNotCurrentCheck(eligibility) },
    {
      tone: findCommandCheck(eligibility) ? 'error' : 'warning',
      label: 'Instructor not current',
      check: eligibility.checks.find(({ subject, result }) => subject === 'instructor' && result === 'warning'),
    },
  ].filter(({ check }) => check);
}
