import { findCommandCheck, findNotCurrentCheck, isCurrencyWarning, isMaintainer } from '@ramplight/domain';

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

/** As isCurrencyWarning, except that an item never recorded is none for those who need not fly: staff, mechanics and guests. */
export function isWarningFor(member, status) {
  return isCurrencyWarning(status) && (status.expiresAt !== null || !(isMaintainer(member) || member.isGuest));
}
