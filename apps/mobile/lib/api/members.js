import { LIMITS } from '@ramplight/domain';
import { chunk } from 'es-toolkit';
import { defineOperation } from './operations';

const MAX_IN_FILTER_SIZE = 30;
const BY_NAME = { order: ['fullName'], isSortedByName: true };

/** The caller's own member document. */
export function getOwnMemberQuery(memberId) {
  return { collectionPath: 'members', id: memberId, storageKey: 'own' };
}

/** One member with contact details and account number. Staff only. */
export function getMemberQuery(memberId) {
  return { collectionPath: 'members', id: memberId };
}

/** Every member by name. Staff only. */
export function getMembersQuery() {
  return { collectionPath: 'members', ...BY_NAME };
}

/** One member's name, role and currency summary. */
export function getProfileQuery(memberId) {
  return { collectionPath: 'memberProfiles', id: memberId, ownerId: memberId, storageKey: 'own' };
}

function getProfilesByIdQuery(memberIds) {
  return { collectionPath: 'memberProfiles', filters: [['__name__', 'in', memberIds]] };
}

/** The queries that together give the profiles of `memberIds`. */
export function listProfileQueries(memberIds) {
  return chunk(memberIds, MAX_IN_FILTER_SIZE).map(getProfilesByIdQuery);
}

/** The profiles of an instructor's next students, stored so that lessons show their names offline. */
export function getStudentProfilesQuery(memberIds) {
  return { ...getProfilesByIdQuery(memberIds.slice(0, MAX_IN_FILTER_SIZE)), storageKey: 'students' };
}

/** The parts of the roster. Instructors and staff only. */
export function getRosterQuery() {
  return { collectionPath: 'roster' };
}

/** Every profile by name, former members included. Instructors and staff only. */
export function getProfilesQuery() {
  return { collectionPath: 'memberProfiles', ...BY_NAME };
}

/** The names of the instructors who can be booked. */
export function getInstructorsQuery() {
  return { collectionPath: 'instructors', ...BY_NAME, storageKey: 'all' };
}

/** A member's deletion request, or null. It names the organization, because an inactive member has none open. */
export function getDeletionRequestQuery(orgId, memberId) {
  return { collectionPath: `/organizations/${orgId}/deletionRequests`, id: memberId };
}

/** The deletion requests that an admin has yet to complete. */
export function getOpenDeletionRequestsQuery() {
  return { collectionPath: 'deletionRequests', filters: [['state', '==', 'open']] };
}

/** Adds a member without a login. Returns { memberId }. */
export const createMember = defineOperation('createMember');

/** Edits a member. Can fail with `bookings_affected`. */
export const updateMember = defineOperation('updateMember');

/** Sets only the billing account number. */
export const setAccountNo = defineOperation('setAccountNo');

/** Adds a guest, or edits their name and contact details. Returns { memberId }. */
export const saveGuest = defineOperation('saveGuest');

/** Makes a guest a member, or marks someone without a login as a guest. */
export const setGuest = defineOperation('setGuest');

/** Puts a member on hold. A null `reason` lifts it. */
export const setHold = defineOperation('setHold');

const setSelfDispatchBatch = defineOperation('setSelfDispatch', { isBulk: true });

/** Sets `canSelfDispatch` for any number of members in batches. */
export async function setSelfDispatch(client, { members }) {
  for (const [batchIndex, batch] of chunk(members, LIMITS.permissionsPerRequest).entries()) {
    await setSelfDispatchBatch(client, { members: batch }, batchIndex);
  }
}

/** Returns a request that takes its organization from the input `orgId`, and not from the open session. */
function takeOrgId(sendRequest) {
  return (client, { orgId }) => sendRequest({ ...client, orgId });
}

/** Asks the admins to delete the caller's data. */
export const requestDeletion = takeOrgId(defineOperation('requestDeletion'));

/** Withdraws the caller's request. */
export const withdrawDeletion = takeOrgId(defineOperation('withdrawDeletion'));

/** Records the request of someone who asked outside the app. */
export const recordDeletionRequest = defineOperation('recordDeletionRequest');

/** Withdraws a request on its member's behalf. */
export const removeDeletionRequest = defineOperation('removeDeletionRequest');

/** Replaces the token of the caller's calendar feed, or with null ends the feed. Returns { baseUrl }. */
export const saveCalendarFeed = defineOperation('saveCalendarFeed');

/** Erases and anonymizes a member who asked for it. Can fail with `bookings_affected`. */
export const completeDeletion = defineOperation('completeDeletion', { isBulk: true });
