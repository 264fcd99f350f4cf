import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { keyBy } from 'es-toolkit';
import { loadOrganizationContext } from '../src/firestore/records.js';
import { NOW } from './scenario.js';
import { School } from './School.js';

const FORMAT_1_ORG_ID = 'format1-school';

/** Returns the documents, by path, that the code of format 1 stored for one organization at NOW. */
export function readFormat1Documents() {
  return JSON.parse(readFileSync(new URL('fixtures/format1.json', import.meta.url), 'utf8'));
}

/** Stores the documents of the organization `orgId` under a new id, and returns the School that runs on the copy. */
export async function loadDocuments(services, documents, { orgId, now }) {
  const id = randomUUID();
  const reviveDates = (key, value) => (key === 'deleteAt' ? new Date(value) : value);
  const copies = JSON.parse(JSON.stringify(documents).replaceAll(orgId, id), reviveDates);
  const batch = services.firestore.batch();
  Object.entries(copies).forEach(([path, data]) => batch.set(services.firestore.doc(path), data));
  await batch.commit();
  const { organization } = await loadOrganizationContext(services, id);
  return Object.assign(new School(), { services, now, id, organization });
}

/** Returns the School of the format 1 fixture with its members by role. */
export async function loadFormat1School(services) {
  const school = await loadDocuments(services, readFormat1Documents(), { orgId: FORMAT_1_ORG_ID, now: NOW });
  const members = (await school.listRecords('members')).filter(({ userId }) => userId);
  const membersByRole = keyBy(members, ({ role }) => role);
  school.admin = membersByRole.admin;
  return { school, ...membersByRole };
}
