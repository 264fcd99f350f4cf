import { compact } from 'es-toolkit';
import { ROLE_LABELS } from './commonText';

export function isEmailRefused({ email, refusedEmail }) {
  return Boolean(email) && email === refusedEmail;
}

/** Returns the { label, tone } of a member's standing, or null for an active member who can sign in. */
export function getAccessChip({ active, userId, invite, email, refusedEmail, isDeleted, isGuest, hold }, now) {
  if (!active) {
    return { label: isDeleted ? 'Deleted' : 'Inactive', tone: 'neutral' };
  }
  if (hold) {
    return { label: 'On hold', tone: 'error' };
  }
  if (isEmailRefused({ email, refusedEmail })) {
    return { label: 'E-mail refused', tone: 'warning' };
  }
  if (userId || isGuest) {
    return null;
  }
  if (invite) {
    return invite.expiresAt < now
      ? { label: 'Invite expired', tone: 'warning' }
      : { label: 'Invited', tone: 'tentative' };
  }
  return { label: email ? 'Not invited' : 'No e-mail', tone: 'neutral' };
}

/** Takes a member or a profile. */
export function getRoleLabel({ role, isGuest, canMaintain }) {
  return isGuest ? 'Guest' : `${ROLE_LABELS[role]}${canMaintain ? ', mechanic' : ''}`;
}

/** Returns "No e-mail, phone or account number yet" for what a member lacks, or null. */
export function describeMissingDetails({ email, phone, isDeleted }, canBill) {
  const names = compact([!email && 'e-mail', !phone && 'phone', !canBill && 'account number']);
  if (isDeleted || names.length === 0) {
    return null;
  }
  return `No ${compact([names.slice(0, -1).join(', '), names.at(-1)]).join(' or ')} yet`;
}
