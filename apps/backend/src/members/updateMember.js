import { ADMIN_ROLES, isAdmin, isInstructor, mergeEdit } from '@ramplight/domain';
import { memberFormSchema, updateMemberSchema } from '@ramplight/domain/schemas';
import {
  assertBookingsReviewed,
  queueOperatorCancellation,
  readUpcomingBookings,
} from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { writeDayDocuments } from '../bookings/dayDocuments.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { assertNotLastAdmin, assertUniqueMember } from './memberChecks.js';
import { readUndeletedMember, writeMember } from './memberDocuments.js';

export const inputSchema = updateMemberSchema;
export const allowedRoles = ADMIN_ROLES;

/** Returns the bookings that the member can no longer fly or teach. */
function listAffectedBookings(bookings, before, after) {
  if (before.active && !after.active) {
    return bookings;
  }
  const hasStoppedInstructing = isInstructor(before) && !isInstructor(after);
  return hasStoppedInstructing ? bookings.filter(({ instructorId }) => instructorId === after.id) : [];
}

/** Free/busy entries name a pilot only while that pilot is an instructor. */
function syncPilotInstructorFlags(transactionContext, bookings, member) {
  const isPilotInstructor = isInstructor(member);
  const staleBookings = bookings.filter(
    (booking) => booking.memberId === member.id && booking.isPilotInstructor !== isPilotInstructor,
  );
  for (const booking of staleBookings) {
    updateRecord(transactionContext, 'bookings', { id: booking.id, isPilotInstructor });
    writeDayDocuments(transactionContext, [{ before: booking, after: { ...booking, isPilotInstructor } }]);
  }
}

/** Edits a member. A new e-mail address or a deactivation revokes the open invite; the Auth user never changes. */
export function updateMember(context, { memberId, affectedBookings, ...input }) {
  return commitWithCancellations(context, async (transactionContext) => {
    const [before, profile, upcomingBookings] = await Promise.all([
      readUndeletedMember(transactionContext, memberId),
      readRecord(transactionContext, 'memberProfiles', memberId),
      readUpcomingBookings(transactionContext, { memberId }),
    ]);

    const fields = mergeEdit(input, before, memberFormSchema);
    const after = {
      ...before,
      ...fields,
      invite: fields.email === before.email && fields.active ? before.invite : null,
    };
    await assertUniqueMember(transactionContext, after);
    if (!isAdmin(after) || !after.active) {
      await assertNotLastAdmin(transactionContext, before);
    }
    const bookings = listAffectedBookings(upcomingBookings, before, after);
    assertBookingsReviewed(bookings, affectedBookings.bookingIds);

    syncPilotInstructorFlags(transactionContext, upcomingBookings, after);
    queueOperatorCancellation(transactionContext, affectedBookings.shouldCancel ? bookings : [], { reason: 'other' });
    writeMember(transactionContext, { before, after, currency: profile.currency });
    return { memberId };
  });
}
