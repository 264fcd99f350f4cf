import { hasAnyMembership } from '../members/memberDocuments.js';

/** Returns { userId, isMember } for the Auth user with `email`, or null. */
export async function findAccount(services, email) {
  const { users } = await services.auth.getUsers([{ email }]);
  if (users.length === 0) {
    return null;
  }
  return { userId: users[0].uid, isMember: await hasAnyMembership(services, users[0].uid) };
}
