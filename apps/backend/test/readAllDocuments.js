import { getOrganizationRef } from '../src/firestore/records.js';

/** Returns the data of the organization, its collections, its booking events and its invites, by document path. */
export async function readAllDocuments(school) {
  const { firestore } = school.services;
  const organizationRef = getOrganizationRef(school.context);
  const queries = [
    ...(await organizationRef.listCollections()),
    firestore.collectionGroup('events').where('orgId', '==', school.id),
    firestore.collection('invites').where('orgId', '==', school.id),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));
  const snapshots = [await organizationRef.get(), ...results.flatMap(({ docs }) => docs)];
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}
