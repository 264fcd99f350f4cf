import { defineOperation } from './operations';

/** The organizations that a user belongs to. A path with a leading slash is not relative to an organization. */
export function getMembershipsQuery(userId) {
  return { collectionPath: `/users/${userId}/memberships`, storageKey: 'memberships' };
}

/** The organization's name, time zone and rules. */
export function getOrganizationQuery(orgId) {
  return { collectionPath: '/organizations', id: orgId, storageKey: orgId };
}

/** Changes the name and rules. */
export const updateOrganization = defineOperation('updateOrganization');
