import { ADMIN_ROLES, DomainError, MEMBER_DEFAULTS } from '@ramplight/domain';
import { completeDeletionSchema } from '@ramplight/domain/schemas';
import { omit } from 'es-toolkit';
import { queueAccountNotice } from '../accounts/queueAccountEmail.js';
import {
  assertBookingsReviewed,
  queueOperatorCancellation,
  readUpcomingBookings,
} from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { getCollection, queryRecords, readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { assertNotLastAdmin } from '../members/memberChecks.js';
import { getMembershipRef, hasAnyMembership, writeMember } from '../members/memberDocuments.js';
import { DELETED_MEMBER_NAME } from '../text/deletionText.js';
import { erasePersonalData } from './erasePersonalData.js';

export const inputSchema = completeDeletionSchema;
export const allowedRoles = ADMIN_ROLES;

const ANONYMIZED_FIELDS = {
  ...omit(MEMBER_DEFAULTS, ['billingAccountNo']),
  fullName: DELETED_MEMBER_NAME,
  isDeleted: true,
};

/** Deactivates first, so that nobody can add to the member's data while it is being erased. */
async function deactivateMember(transactionContext, { memberId, affectedBookings }) {
  const openFlightsQuery = getCollection(transactionContext, 'bookings')
    .where('participantIds', 'array-contains', memberId)
    .where('status', '==', 'checked_out');
  const [before, openFlights, upcomingBookings] = await Promise.all([
    readRecord(transactionContext, 'members', memberId),
    queryRecords(transactionContext, openFlightsQuery),
    readUpcomingBookings(transactionContext, { memberId }),
    // The request may have just been withdrawn.
    readRecord(transactionContext, 'deletionRequests', memberId),
  ]);
  await assertNotLastAdmin(transactionContext, before);
  if (openFlights.length > 0) {
    throw new DomainError('member_checked_out', 'Member is on a flight that is checked out', { memberId });
  }
  assertBookingsReviewed(
    upcomingBookings.filter(({ instructorId }) => instructorId === memberId),
    affectedBookings.shouldCancel ? affectedBookings.bookingIds : [],
  );
  queueOperatorCancellation(transactionContext, upcomingBookings, { reason: 'other' });
  const after = { ...before, active: false, invite: null, isDeleted: true };
  writeMember(transactionContext, { before, after });
  return { memberId };
}

async function removeLogin(context, userId) {
  await getMembershipRef(context, userId).delete();
  if (await hasAnyMembership(context, userId)) {
    return;
  }
  await context.firestore.collection('users').doc(userId).delete();
  try {
    await context.auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** The name and user id are removed last, so a run that was interrupted can find everything again. */
export async function completeDeletion(context, input) {
  const { memberId } = input;
  const request = await readRecord(context, 'deletionRequests', memberId);
  if (request.state === 'done') {
    return { memberId };
  }
  await commitWithCancellations(context, (transactionContext) => deactivateMember(transactionContext, input));
  const member = await readRecord(context, 'members', memberId);
  await erasePersonalData(context, member);
  if (member.userId) {
    await removeLogin(context, member.userId);
  }
  if (member.email) {
    await queueAccountNotice(context, {
      id: `${context.organization.id}-${memberId}`,
      kind: 'deleted',
      email: member.email,
    });
  }
  await runTransaction(context, async (transactionContext) => {
    writeMember(transactionContext, { before: member, after: { ...member, ...ANONYMIZED_FIELDS } });
    updateRecord(transactionContext, 'deletionRequests', { id: memberId, state: 'done' });
  });
  return { memberId };
}
