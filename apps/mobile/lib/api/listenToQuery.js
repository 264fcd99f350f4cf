import { applyRecordDefaults, sortByName } from '@ramplight/domain';
import { and, or, collection, doc, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { ApiError } from './ApiError';
import { rejectAfterTimeout } from './timeout';

// A query is plain data: { collectionPath, id } for one document, or { collectionPath, filters, order, maxCount } for a
// list. `anyOf` holds further lists of filters, of which one must match.
// With `storageKey`, its result is also kept on the phone, unless its `ownerId` names another member.
// With `isReadOnce`, its listener stops at the first result; a changed `version` reads it again.
// `isSortedByName` refines an order by `fullName`, in which Firestore compares bytes, to that of a dictionary.

// A snapshot is also marked as cached for a moment while Firestore confirms that a document left the result.
const DISCONNECT_DELAY_MS = 2500;

function buildConditions(filters) {
  return filters.map((filter) => where(...filter));
}

function buildReference(firestore, { collectionPath, id, filters = [], anyOf = [], order, maxCount }) {
  if (id) {
    return doc(firestore, collectionPath, id);
  }
  const alternatives = anyOf.map((alternative) => and(...buildConditions(alternative)));
  const constraints = [
    and(...buildConditions(filters), or(...alternatives)),
    order && orderBy(...order),
    maxCount && limit(maxCount),
  ];
  return query(collection(firestore, collectionPath), ...constraints.filter(Boolean));
}

function toRecord(snapshot) {
  return snapshot.exists()
    ? applyRecordDefaults(snapshot.ref.parent.path, { ...snapshot.data(), id: snapshot.id })
    : null;
}

/** Unchanged records, and an unchanged list, keep their identity, so memoized views skip rendering. */
function applyChanges(records, querySnapshot) {
  const changes = querySnapshot.docChanges();
  const nextRecords = changes.length > 0 ? [...records] : records;
  for (const { type, oldIndex, newIndex, doc: snapshot } of changes) {
    if (type !== 'added') {
      nextRecords.splice(oldIndex, 1);
    }
    if (type !== 'removed') {
      nextRecords.splice(newIndex, 0, toRecord(snapshot));
    }
  }
  return nextRecords;
}

/**
 * Calls `onData` with each result that the server confirms. A snapshot from Firestore's cache can be empty or partial,
 * so it is reported only as an `unreachable` error, from which the listener recovers by itself.
 */
export function listenToQuery(firestore, queryDefinition, { onData, onError }) {
  let records = [];
  let sortedRecords = [];
  let disconnectTimer;

  function handleSnapshot(snapshot) {
    clearTimeout(disconnectTimer);
    if (!queryDefinition.id) {
      const previousRecords = records;
      records = applyChanges(records, snapshot);
      if (records !== previousRecords) {
        sortedRecords = queryDefinition.isSortedByName ? sortByName(records) : records;
      }
    }
    if (snapshot.metadata.fromCache) {
      disconnectTimer = setTimeout(() => onError(new ApiError('unreachable')), DISCONNECT_DELAY_MS);
    } else {
      onData(queryDefinition.id ? toRecord(snapshot) : sortedRecords);
      if (queryDefinition.isReadOnce) {
        unsubscribe();
      }
    }
  }

  function handleError(error) {
    clearTimeout(disconnectTimer);
    onError(new ApiError(error.code === 'permission-denied' ? 'forbidden' : 'internal', { cause: error }));
  }

  const unsubscribe = onSnapshot(
    buildReference(firestore, queryDefinition),
    { includeMetadataChanges: true },
    handleSnapshot,
    handleError,
  );
  return () => {
    clearTimeout(disconnectTimer);
    unsubscribe();
  };
}

/** Returns the first result of a query that the server confirms. */
export function readQuery(firestore, queryDefinition) {
  let unsubscribe;
  const result = new Promise((resolve, reject) => {
    unsubscribe = listenToQuery(firestore, queryDefinition, {
      onData: resolve,
      // The listener recovers from `unreachable` by itself, which a phone that has just woken up needs.
      onError: (error) => error.code !== 'unreachable' && reject(error),
    });
  });
  return rejectAfterTimeout(result).finally(unsubscribe);
}

/** Returns the absolute form of a query's path. One with a leading slash is not relative to an organization. */
export function getAbsolutePath({ collectionPath }, orgId) {
  return collectionPath.startsWith('/') ? collectionPath : `/organizations/${orgId}/${collectionPath}`;
}
