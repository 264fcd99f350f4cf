import { ROLES } from '@ramplight/domain';
import { saveCalendarFeedSchema } from '@ramplight/domain/schemas';
import { hashToken } from '../accounts/tokens.js';
import { updateRecord } from '../firestore/records.js';
import { readUndeletedMember } from '../members/memberDocuments.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveCalendarFeedSchema;
export const allowedRoles = ROLES;

/** Replaces the token of the caller's feed, or with null ends the feed. The feed's address is `${baseUrl}/${token}.ics`. */
export function saveCalendarFeed(context, { token }) {
  return commitRequest(context, async (transactionContext) => {
    const member = await readUndeletedMember(transactionContext, context.member.id);
    const calendarFeed = token && member.active ? { tokenHash: hashToken(token), createdAt: context.now } : null;
    updateRecord(transactionContext, 'members', { id: member.id, calendarFeed });
    return { baseUrl: `${context.linkBaseUrl}/calendar/${context.organization.id}/${member.id}` };
  });
}
