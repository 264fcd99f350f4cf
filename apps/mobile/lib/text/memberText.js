/** Returns the { label, tone } of a member's login state, or null for an active member who can sign in. */
export function getAccessChip({ active, userId, invite, email, isDeleted }, now) {
  if (!active) {
    return { label: isDeleted ? 'Deleted' : 'Inactive', tone: 'neutral' };
  }
  if (userId) {
    return null;
  }
  if (invite) {
    return invite.expiresAt < now
      ? { label: 'Invite expired', tone: 'warning' }
      : { label: 'Invited', tone: 'tentative' };
  }
  return { label: email ? 'Not invited' : 'No e-mail', tone: 'neutral' };
}
