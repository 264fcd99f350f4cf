import { applyRecordDefaults, DomainError, indexById } from '@ramplight/domain';
import { compact, uniq } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';

// A record is a document's data with its `id`. Collection paths are relative to the organization of the context.
// A transactionContext is a context with a `transaction`: reads through it take part in that transaction, and writes require it.

const ALREADY_EXISTS_STATUS = 6;
// Bookings read, and check-ins write, the profiles of the same few instructors.
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;

export function runTransaction(context, runInTransaction) {
  return context.firestore.runTransaction((transaction) => runInTransaction({ ...context, transaction }), {
    maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT,
  });
}

/** True when a commit failed because a created document exists. */
export function isAlreadyExistsError(error) {
  return error.code === ALREADY_EXISTS_STATUS;
}

export function toRecord(snapshot) {
  return snapshot.exists
    ? applyRecordDefaults(snapshot.ref.parent.path, { ...snapshot.data(), id: snapshot.id })
    : null;
}

export function getOrganizationRef({ firestore, organization }) {
  return firestore.collection('organizations').doc(organization.id);
}

export function getCollection(context, collectionPath) {
  return getOrganizationRef(context).collection(collectionPath);
}

function readSnapshot({ transaction }, refOrQuery) {
  return transaction ? transaction.get(refOrQuery) : refOrQuery.get();
}

/** Returns the organization as it is stored now. In a transaction context, that is the version being changed. */
export async function readOrganization(context) {
  return toRecord(await readSnapshot(context, getOrganizationRef(context)));
}

/** Returns the record, or null when it does not exist. */
export async function findRecord(context, collectionPath, id) {
  return toRecord(await readSnapshot(context, getCollection(context, collectionPath).doc(id)));
}

/** Returns the record for each [collectionPath, id] of `keys`, or null for a null id. Fails with `not_found` when one does not exist. */
export async function readRecords(context, keys) {
  const givenKeys = keys.filter(([, id]) => id !== null);
  const records = await findRecords(context, givenKeys);
  const [collectionPath, id] = givenKeys[records.indexOf(null)] ?? [];
  if (collectionPath) {
    throw new DomainError('not_found', 'Document does not exist', { collectionPath, id });
  }
  return keys.map((key) => records[givenKeys.indexOf(key)] ?? null);
}

export async function readRecord(context, collectionPath, id) {
  return (await readRecords(context, [[collectionPath, id]]))[0];
}

/** Returns the record or null for each [collectionPath, id] of `keys`, in one round trip. */
export async function findRecords(context, keys) {
  if (keys.length === 0) {
    return [];
  }
  const refs = keys.map(([collectionPath, id]) => getCollection(context, collectionPath).doc(id));
  return (await (context.transaction ?? context.firestore).getAll(...refs)).map(toRecord);
}

/** Returns the records of one collection that exist among `ids`, by id. */
export async function findRecordsById(context, collectionPath, ids) {
  return indexById(
    compact(
      await findRecords(
        context,
        uniq(compact(ids)).map((id) => [collectionPath, id]),
      ),
    ),
  );
}

/** Returns the context for reads that take no lock. Unlike those of a transaction, they can follow its writes. */
export function omitTransaction(context) {
  return { ...context, transaction: null };
}

export async function queryRecords(context, query) {
  return (await readSnapshot(context, query)).docs.map(toRecord);
}

export function readCollection(context, collectionPath) {
  return queryRecords(context, getCollection(context, collectionPath));
}

/** Fails the commit when the document exists. */
export function createRecord(transactionContext, collectionPath, { id, ...data }) {
  transactionContext.transaction.create(getCollection(transactionContext, collectionPath).doc(id), data);
}

export function setRecord(transactionContext, collectionPath, { id, ...data }) {
  transactionContext.transaction.set(getCollection(transactionContext, collectionPath).doc(id), data);
}

/** Writes the given fields without reading the record, which need not exist. A map is merged by key. */
export function mergeRecord(transactionContext, collectionPath, { id, ...fields }) {
  transactionContext.transaction.set(getCollection(transactionContext, collectionPath).doc(id), fields, {
    merge: true,
  });
}

/** Replaces whole `entries` of the map `field` without reading the record, which need not exist. */
export function setMapEntries(transactionContext, collectionPath, { id, field, entries }) {
  const mergeFields = Object.keys(entries).map((key) => new FieldPath(field, key));
  const ref = getCollection(transactionContext, collectionPath).doc(id);
  transactionContext.transaction.set(ref, { [field]: entries }, { mergeFields });
}

/** Replaces `storedRecord`, or creates the record when that is null. A new record never replaces another. */
export function saveRecord(transactionContext, collectionPath, record, storedRecord) {
  const writeRecord = storedRecord ? setRecord : createRecord;
  writeRecord(transactionContext, collectionPath, record);
}

export function updateRecord(transactionContext, collectionPath, { id, ...fields }) {
  transactionContext.transaction.update(getCollection(transactionContext, collectionPath).doc(id), fields);
}

export function deleteRecord(transactionContext, collectionPath, id) {
  transactionContext.transaction.delete(getCollection(transactionContext, collectionPath).doc(id));
}

/** Returns the context for work that no member requested, such as a trigger or a job. */
export async function loadOrganizationContext(services, orgId) {
  return { ...services, organization: await readOrganization({ ...services, organization: { id: orgId } }) };
}
