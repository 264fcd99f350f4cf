import { BOOKING_DETAIL_FIELDS, LESSON_DEFAULTS } from '@ramplight/domain';
import { escapeRegExp, identity } from 'es-toolkit';
import { getCollection } from '../firestore/records.js';
import { REDACTED_TEXT } from '../text/userText.js';

const OWNED_COLLECTIONS = ['currencyItems', 'endorsements', 'notifications', 'standbyRequests', 'unavailabilities'];

/** Free text that stays because the operator needs it, and from which the member's details are removed. */
const SHARED_TEXT_FIELDS = [
  ['squawks', 'description'],
  ['squawks', 'note'],
  ['unavailabilities', 'label'],
  ['importJobs', 'fileName'],
  ['lessons', 'summary'],
  ['lessons', 'nextPlan'],
];

function createRedactor({ fullName, email, phone }) {
  const alternatives = [email, fullName, phone].filter(Boolean).map(escapeRegExp).join('|');
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(?:${alternatives})(?![\\p{L}\\p{N}])`, 'giu');
  return (text) => text?.replace(pattern, REDACTED_TEXT) ?? null;
}

async function deleteMatches(query) {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function rewriteField(query, field, getNewText) {
  const { docs } = await query.get();
  const changedDocs = docs.filter((snapshot) => getNewText(snapshot.data()) !== snapshot.get(field));
  await Promise.all(changedDocs.map((snapshot) => snapshot.ref.update({ [field]: getNewText(snapshot.data()) })));
}

/** Removes the notes that the member wrote or that are on their bookings, and redacts all others. */
async function eraseEventNotes(context, member, redactText) {
  const { docs } = await getCollection(context, 'bookings')
    .where('participantIds', 'array-contains', member.id)
    .select()
    .get();
  const bookingIds = new Set(docs.map(({ id }) => id));
  const query = context.firestore
    .collectionGroup('events')
    .where('orgId', '==', context.organization.id)
    .where('note', '!=', null);
  await rewriteField(query, 'note', ({ actorId, bookingId, note }) =>
    actorId === member.id || bookingIds.has(bookingId) ? null : redactText(note),
  );
}

/** Removes what the member's bookings were for, and redacts the text of all others. */
async function eraseBookingDetails(context, member, redactText) {
  for (const field of BOOKING_DETAIL_FIELDS) {
    const query = getCollection(context, 'bookings').where(field, '!=', null).select(field, 'participantIds');
    const keepText = field === 'purpose' ? identity : redactText;
    await rewriteField(query, field, (booking) =>
      booking.participantIds.includes(member.id) ? null : keepText(booking[field]),
    );
  }
}

/** Removes the notes of the lessons that the member took or taught. */
async function eraseLessonNotes(context, member) {
  for (const field of ['memberId', 'instructorId']) {
    const { docs } = await getCollection(context, 'lessons').where(field, '==', member.id).select().get();
    await Promise.all(docs.map(({ ref }) => ref.update(LESSON_DEFAULTS)));
  }
}

/** Erases what the organization holds about a member outside the member's own documents. Safe to repeat. */
export async function erasePersonalData(context, member) {
  for (const collectionPath of OWNED_COLLECTIONS) {
    await deleteMatches(getCollection(context, collectionPath).where('memberId', '==', member.id));
  }
  await deleteMatches(getCollection(context, 'notifications').where('subjectId', '==', member.id));
  await getCollection(context, 'preferences').doc(member.id).delete();
  await deleteMatches(
    context.firestore
      .collection('invites')
      .where('orgId', '==', context.organization.id)
      .where('memberId', '==', member.id),
  );

  await eraseLessonNotes(context, member);

  const redactText = createRedactor(member);
  await eraseEventNotes(context, member, redactText);
  await eraseBookingDetails(context, member, redactText);
  const quotingNotifications = getCollection(context, 'notifications').where('hasFreeText', '==', true);
  await rewriteField(quotingNotifications, 'body', ({ body }) => redactText(body));
  for (const [collectionPath, field] of SHARED_TEXT_FIELDS) {
    await rewriteField(getCollection(context, collectionPath).select(field), field, (data) => redactText(data[field]));
  }
}
