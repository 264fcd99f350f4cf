import { DomainError, idSchema } from '@ramplight/domain';
import { z } from 'zod';
import { findRecord, getOrganizationRef, toRecord } from '../firestore/records.js';
import { getMembershipRef } from '../members/memberDocuments.js';
import { MEMBER_OPERATIONS, PUBLIC_OPERATIONS } from './operations.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

// The client repeats `requestId` when it retries. Whatever an operation creates takes it as its id, so a retry after a
// lost reply finds the first result.
const publicRequestSchema = z.object({
  operation: z.enum(Object.keys(PUBLIC_OPERATIONS)),
  requestId: z.uuid(),
  input: z.unknown(),
});
const memberRequestSchema = publicRequestSchema.extend({
  operation: z.enum(Object.keys(MEMBER_OPERATIONS)),
  orgId: idSchema,
});

function parseInput(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (!success) {
    const issues = error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => ({ field: path.join('.'), message }));
    throw new DomainError('invalid_input', 'Request does not match its schema', { issues });
  }
  return data;
}

async function loadCaller(firestore, orgId, userId) {
  const context = { firestore, organization: { id: orgId } };
  const snapshots = await firestore.getAll(getOrganizationRef(context), getMembershipRef(context, userId));
  const [organization, membership] = snapshots.map(toRecord);
  const member = membership && (await findRecord(context, 'members', membership.memberId));
  if (!member?.active) {
    throw new DomainError('forbidden', 'Caller is not an active member', { orgId });
  }
  return { organization, member };
}

/** Authenticates, authorizes and validates a callable request, then runs its operation. */
export async function routeMemberRequest(services, { auth, data }) {
  if (!auth) {
    throw new DomainError('unauthenticated', 'Request has no signed-in user');
  }
  const { operation: name, requestId, orgId, input } = parseInput(memberRequestSchema, data);
  const operation = MEMBER_OPERATIONS[name];
  const { organization, member } = await loadCaller(services.firestore, orgId, auth.uid);
  if (!operation.allowedRoles.includes(member.role)) {
    throw new DomainError('forbidden', 'Role cannot call the operation', { operation: name, role: member.role });
  }
  return operation[name]({ ...services, organization, member, requestId }, parseInput(operation.inputSchema, input));
}

/** Runs an operation that needs no membership. `context.user` is the signed-in caller, or null. */
export async function routePublicRequest(services, { auth, data }) {
  const { operation: name, requestId, input } = parseInput(publicRequestSchema, data);
  const operation = PUBLIC_OPERATIONS[name];
  const user = auth ? { id: auth.uid, email: auth.token.email } : null;
  return operation[name]({ ...services, user, requestId }, parseInput(operation.inputSchema, input));
}
