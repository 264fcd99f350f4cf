import { createHash } from 'node:crypto';
import { chunk, groupBy, keyBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { findRecordsById, mergeRecord, runTransaction, setMapEntries } from '../firestore/records.js';

// The roster holds the active members' profiles in a fixed number of documents, so reading it costs the same at any size.

const PART_COUNT = 32;
const PROFILES_PER_COMMIT = 1000;

function getPartId(memberId) {
  return String(createHash('sha256').update(memberId).digest()[0] % PART_COUNT);
}

/** Merges `fields` into the entry of `profile`, or removes the entry of an inactive one. It reads nothing. */
export function writeRosterEntry(transactionContext, profile, fields = profile) {
  mergeRecord(transactionContext, 'roster', {
    id: getPartId(profile.id),
    profiles: { [profile.id]: profile.active ? fields : FieldValue.delete() },
  });
}

/** Copies the stored profiles of the active ones of `memberIds` to the roster. */
export async function refreshRosterEntries(context, memberIds) {
  for (const ids of chunk(memberIds, PROFILES_PER_COMMIT)) {
    await runTransaction(context, async (transactionContext) => {
      const profilesById = await findRecordsById(transactionContext, 'memberProfiles', ids);
      const activeProfiles = [...profilesById.values()].filter(({ active }) => active);
      for (const [id, profiles] of Object.entries(groupBy(activeProfiles, (profile) => getPartId(profile.id)))) {
        setMapEntries(transactionContext, 'roster', {
          id,
          field: 'profiles',
          entries: keyBy(profiles, (profile) => profile.id),
        });
      }
    });
  }
}
