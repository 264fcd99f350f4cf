import { LESSON_DEFAULTS } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { getCollection } from '../firestore/records.js';
import { createRedactors } from './redactors.js';

const OWNED_COLLECTIONS = ['currencyItems', 'endorsements', 'notifications', 'standbyRequests', 'unavailabilities'];

/** Free text that stays because the operator needs it: its collection, its field, and the field that names its author. */
const SHARED_TEXT_FIELDS = [
  ['squawks', 'description', 'reportedBy'],
  ['squawks', 'note', 'notedBy'],
  ['announcements', 'text', 'authorId'],
  ['unavailabilities', 'label'],
  ['keyInstructions', 'text'],
  ['members', 'hold.reason'],
  ['importJobs', 'fileName'],
  ['lessons', 'summary'],
  ['lessons', 'nextPlan'],
];

const CLEARED_BOOKING_FIELDS = { purpose: null, destination: null, note: null, importKey: null };

async function deleteMatches(query) {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** Returns { ref, field, text, isOwn } for each text that `field` holds among the results of `query`. */
async function readTexts(query, field, isOwnSnapshot) {
  const { docs } = await query.get();
  return docs
    .filter((snapshot) => snapshot.get(field))
    .map((snapshot) => ({ ref: snapshot.ref, field, text: snapshot.get(field), isOwn: isOwnSnapshot(snapshot) }));
}

async function rewriteTexts(texts, getNewText) {
  const changedTexts = texts.filter((entry) => getNewText(entry) !== entry.text);
  await Promise.all(changedTexts.map((entry) => entry.ref.update({ [entry.field]: getNewText(entry) })));
}

/**
 * Removes what the member's bookings as the pilot were for, and the notes of the lessons that they took or taught.
 * Returns the ids of all their bookings.
 */
async function eraseOwnBookingText(context, member) {
  const fields = Object.keys(CLEARED_BOOKING_FIELDS);
  const { docs: bookings } = await getCollection(context, 'bookings')
    .where('participantIds', 'array-contains', member.id)
    .select('memberId', ...fields)
    .get();
  await Promise.all(
    bookings
      .filter((booking) => booking.get('memberId') === member.id && fields.some((field) => booking.get(field)))
      .map(({ ref }) => ref.update(CLEARED_BOOKING_FIELDS)),
  );
  for (const field of ['memberId', 'instructorId']) {
    const { docs: lessons } = await getCollection(context, 'lessons').where(field, '==', member.id).select().get();
    await Promise.all(lessons.map(({ ref }) => ref.update(LESSON_DEFAULTS)));
  }
  return new Set(bookings.map(({ id }) => id));
}

async function readSharedTexts(context, member) {
  const isWrittenByMember = (authorField) => (snapshot) =>
    Boolean(authorField) && snapshot.get(authorField) === member.id;
  const lists = await Promise.all([
    ...SHARED_TEXT_FIELDS.map(([collectionPath, field, authorField]) =>
      readTexts(
        getCollection(context, collectionPath).select(...compact([field, authorField])),
        field,
        isWrittenByMember(authorField),
      ),
    ),
    ...['destination', 'note'].map((field) =>
      readTexts(
        getCollection(context, 'bookings').where(field, '!=', null).select(field, 'createdBy'),
        field,
        isWrittenByMember('createdBy'),
      ),
    ),
  ]);
  return lists.flat();
}

/** A note in a booking's history is the member's own when they wrote it or were on the booking. */
function readEventNotes(context, member, bookingIds) {
  const query = context.firestore
    .collectionGroup('events')
    .where('orgId', '==', context.organization.id)
    .where('note', '!=', null);
  return readTexts(
    query,
    'note',
    (event) => event.get('actorId') === member.id || bookingIds.has(event.get('bookingId')),
  );
}

async function redactFreeText(context, member, bookingIds) {
  const { redactText, redactOwnText } = createRedactors(member);
  const redactEntry = ({ text, isOwn }) => (isOwn ? redactOwnText(text) : redactText(text));
  const [sharedTexts, eventNotes] = await Promise.all([
    readSharedTexts(context, member),
    readEventNotes(context, member, bookingIds),
  ]);
  const ownTexts = [...sharedTexts, ...eventNotes].filter(({ text, isOwn }) => isOwn && redactOwnText(text) !== text);
  const notificationsQuery = getCollection(context, 'notifications').where('hasFreeText', '==', true);
  const quotesOwnText = (notification) => ownTexts.some(({ text }) => notification.get('body').includes(text));

  // Notifications come first, because a repeated run finds their quotations by the original text.
  await rewriteTexts(await readTexts(notificationsQuery, 'body', quotesOwnText), redactEntry);
  await rewriteTexts(eventNotes, ({ text, isOwn }) => (isOwn ? null : redactText(text)));
  await rewriteTexts(sharedTexts, redactEntry);
}

/** Erases what the organization holds about a member outside the member's own documents. Safe to repeat. */
export async function erasePersonalData(context, member) {
  for (const collectionPath of OWNED_COLLECTIONS) {
    await deleteMatches(getCollection(context, collectionPath).where('memberId', '==', member.id));
  }
  await deleteMatches(getCollection(context, 'notifications').where('subjectId', '==', member.id));
  await deleteMatches(getCollection(context, 'notifications').where('namedPilotIds', 'array-contains', member.id));
  await getCollection(context, 'preferences').doc(member.id).delete();
  await deleteMatches(
    context.firestore
      .collection('invites')
      .where('orgId', '==', context.organization.id)
      .where('memberId', '==', member.id),
  );
  await redactFreeText(context, member, await eraseOwnBookingText(context, member));
}
