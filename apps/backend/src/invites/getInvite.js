import { linkTokenSchema } from '@ramplight/domain/schemas';
import { findAccount } from '../accounts/findAccount.js';
import { assertInviteOpen, loadInvite } from './inviteTokens.js';

export const inputSchema = linkTokenSchema;

/** Returns what the Accept invite screen shows to the holder of an open invite. */
export async function getInvite(publicContext, { token }) {
  const { context, invite, invitee } = await loadInvite(publicContext, token);
  assertInviteOpen(invite, invitee, context.now);
  const account = await findAccount(context, invitee.email);
  return {
    organizationName: context.organization.name,
    fullName: invitee.fullName,
    email: invitee.email,
    role: invitee.role,
    hasAccount: Boolean(account?.isMember),
  };
}
