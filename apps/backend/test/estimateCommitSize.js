import { readFileSync } from 'node:fs';
import { isPlainObject, sum, sumBy } from 'es-toolkit';

// Follows https://firebase.google.com/docs/firestore/storage-size. Production limits a commit, with its index entries,
// to 10 MiB. The emulator does not.

const { indexes, fieldOverrides } = JSON.parse(
  readFileSync(new URL('../firestore.indexes.json', import.meta.url), 'utf8'),
);
const ENTRY_OVERHEAD = 32;

function getValueSize(value) {
  if (Array.isArray(value)) {
    return sumBy(value, getValueSize);
  }
  if (isPlainObject(value)) {
    return getValueSize(Object.entries(value)) + ENTRY_OVERHEAD;
  }
  if (typeof value === 'string') {
    return Buffer.byteLength(value) + 1;
  }
  return value === null || typeof value === 'boolean' ? 1 : 8;
}

const getNameSize = (segments) => getValueSize(segments) + 16;

/** Returns the sizes, without the document names, of a field's single-field index entries. */
function listFieldEntrySizes(collectionId, fieldPath, value) {
  const override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionId && entry.fieldPath === fieldPath,
  );
  const indexCount = override?.indexes.length ?? 2;
  const elements = indexCount > 0 && Array.isArray(value) ? value : [];
  const subfields = indexCount > 0 && isPlainObject(value) ? Object.entries(value) : [];
  return [
    ...[...Array(indexCount).fill(value), ...elements].map((indexed) =>
      getValueSize([collectionId, fieldPath, indexed]),
    ),
    ...subfields.flatMap(([name, subvalue]) => listFieldEntrySizes(collectionId, `${fieldPath}.${name}`, subvalue)),
  ];
}

function listCompositeEntrySizes(collectionId, data) {
  return indexes
    .filter(({ collectionGroup }) => collectionGroup === collectionId)
    .flatMap(({ fields }) => {
      const arrayField = fields.find(({ arrayConfig }) => arrayConfig);
      return Array(arrayField ? data[arrayField.fieldPath].length : 1).fill(
        getValueSize(fields.map(({ fieldPath }) => data[fieldPath] ?? null)),
      );
    });
}

/** Returns the bytes that creating the documents of `snapshots` takes. */
function estimateCommitSize(snapshots) {
  return sumBy(snapshots, (snapshot) => {
    const segments = snapshot.ref.path.split('/');
    const data = snapshot.data();
    const entrySizes = [
      ...Object.entries(data).flatMap(([name, value]) => listFieldEntrySizes(segments.at(-2), name, value)),
      ...listCompositeEntrySizes(segments.at(-2), data),
    ];
    const entryNameSize = getNameSize(segments) + getNameSize(segments.slice(0, -2)) + ENTRY_OVERHEAD;
    return getNameSize(segments) + getValueSize(data) + sum(entrySizes) + entrySizes.length * entryNameSize;
  });
}

/** Returns the estimated size of all documents in the named collection groups that belong to `school`. */
export async function estimateStoredSize(school, collectionIds) {
  const results = await Promise.all(collectionIds.map((id) => school.services.firestore.collectionGroup(id).get()));
  return estimateCommitSize(results.flatMap(({ docs }) => docs).filter(({ ref }) => ref.path.includes(school.id)));
}

/** Four fifths of production's limit. */
export const MAX_COMMIT_BYTES = 8 * 1024 * 1024;
