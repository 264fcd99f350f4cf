import { ADMIN_ROLES, STAFF_ROLES } from '@ramplight/domain';
import { compact, uniq, without } from 'es-toolkit';
import { getCollection, omitTransaction, queryRecords } from '../firestore/records.js';
import { writeNotification } from './writeNotification.js';

/** Returns the ids of the active members in `roles` and, with `includesMaintainers`, of the members with `canMaintain`. */
export async function readStaffIds(context, { roles = STAFF_ROLES, includesMaintainers = false } = {}) {
  const members = getCollection(context, 'members');
  const queries = compact([
    members.where('role', 'in', roles),
    includesMaintainers && members.where('canMaintain', '==', true),
  ]);
  const matches = await Promise.all(queries.map((query) => queryRecords(omitTransaction(context), query)));
  return uniq(
    matches
      .flat()
      .filter(({ active }) => active)
      .map(({ id }) => id),
  );
}

/** Writes a safety notification for each of `memberIds` but the caller. */
export function writeSafetyNotifications(transactionContext, memberIds, fields) {
  for (const memberId of without(uniq(memberIds), transactionContext.member?.id)) {
    writeNotification(transactionContext, { ...fields, memberId, category: 'safety' });
  }
}

/** Writes a notification for each admin but the caller and `excludedId`. */
export async function notifyAdmins(transactionContext, fields, excludedId) {
  const adminIds = await readStaffIds(transactionContext, { roles: ADMIN_ROLES });
  for (const memberId of without(adminIds, excludedId, transactionContext.member?.id)) {
    writeNotification(transactionContext, { ...fields, memberId, category: 'organization' });
  }
}
