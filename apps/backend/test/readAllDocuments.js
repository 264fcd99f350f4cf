import { compact } from 'es-toolkit';
import { getOrganizationRef } from '../src/firestore/records.js';
import { getMembershipRef } from '../src/members/memberDocuments.js';

/** Returns the data of the organization, its collections, booking events, invites and memberships, by document path. */
export async function readAllDocuments(school) {
  const { firestore } = school.services;
  const organizationRef = getOrganizationRef(school.context);
  const queries = [
    ...(await organizationRef.listCollections()),
    firestore.collectionGroup('events').where('orgId', '==', school.id),
    firestore.collection('invites').where('orgId', '==', school.id),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));
  const userIds = compact((await school.listRecords('members')).map(({ userId }) => userId));
  const snapshots = [
    ...(await firestore.getAll(organizationRef, ...userIds.map((userId) => getMembershipRef(school.context, userId)))),
    ...results.flatMap(({ docs }) => docs),
  ];
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}
