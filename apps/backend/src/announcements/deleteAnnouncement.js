import { STAFF_ROLES } from '@ramplight/domain';
import { deleteAnnouncementSchema } from '@ramplight/domain/schemas';
import { deleteRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = deleteAnnouncementSchema;
export const allowedRoles = STAFF_ROLES;

export function deleteAnnouncement(context, { announcementId }) {
  return commitRequest(context, async (transactionContext) => {
    deleteRecord(transactionContext, 'announcements', announcementId);
    return { announcementId };
  });
}
