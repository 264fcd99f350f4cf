import { ADMIN_ROLES } from '@ramplight/domain';
import { inviteMembersSchema } from '@ramplight/domain/schemas';
import { chunk, uniq } from 'es-toolkit';
import { captureDomainError } from '../requests/captureDomainError.js';
import { runStep } from '../requests/receipts.js';
import { sendInvite } from './sendInvite.js';

export const inputSchema = inviteMembersSchema;
export const allowedRoles = ADMIN_ROLES;

const CONCURRENT_SMTP_CONNECTION_COUNT = 3;

/** Invites each member, or resends their invite, and reports the result of each. */
export async function inviteMembers(context, { memberIds }) {
  const inviteMember = async (memberId) => ({
    memberId,
    error: await captureDomainError(runStep(context, memberId, (stepContext) => sendInvite(stepContext, memberId))),
  });
  const results = [];
  for (const batch of chunk(uniq(memberIds), CONCURRENT_SMTP_CONNECTION_COUNT)) {
    results.push(...(await Promise.all(batch.map(inviteMember))));
  }
  return { results };
}
