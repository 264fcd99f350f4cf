import { DomainError } from '@ramplight/domain';
import { idSchema } from '@ramplight/domain/schemas';
import { z } from 'zod';
import { assertTokenNotRevoked } from '../accounts/assertTokenNotRevoked.js';
import { findRecord, getCollection, getOrganizationRef, toRecord } from '../firestore/records.js';
import { getMembershipRef } from '../members/memberDocuments.js';
import { MEMBER_OPERATIONS, PUBLIC_OPERATIONS } from './operations.js';
import { getReceiptRef, getRecordedResult, getRequestHash, runOnce } from './receipts.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

const publicRequestSchema = z.object({
  operation: z.enum(Object.keys(PUBLIC_OPERATIONS)),
  requestId: z.uuid(),
  input: z.unknown(),
});
const memberRequestSchema = publicRequestSchema.extend({
  operation: z.enum(Object.keys(MEMBER_OPERATIONS)),
  orgId: idSchema,
  // Naming the caller's own member saves a round trip. The membership decides who the caller is.
  memberId: idSchema.optional(),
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

/** Reads the organization, the caller and the receipt of an earlier attempt. */
async function loadRequestRecords(firestore, { operation, orgId, memberId, requestId }, userId) {
  const context = { firestore, organization: { id: orgId }, requestId };
  const snapshots = await firestore.getAll(
    getOrganizationRef(context),
    getMembershipRef(context, userId),
    getReceiptRef(context),
    ...(memberId ? [getCollection(context, 'members').doc(memberId)] : []),
  );
  const [organization, membership, receipt, namedMember] = snapshots.map(toRecord);
  const member =
    membership &&
    (membership.memberId === memberId ? namedMember : await findRecord(context, 'members', membership.memberId));
  if (!member || !(member.active || MEMBER_OPERATIONS[operation].allowsInactive)) {
    throw new DomainError('forbidden', 'Caller is not an active member', { orgId });
  }
  return { organization, member, receipt };
}

/** Authenticates, authorizes and validates a callable request, then runs its operation. */
export async function routeMemberRequest(services, { auth, data }) {
  if (!auth) {
    throw new DomainError('unauthenticated', 'Request has no signed-in user');
  }
  const request = parseInput(memberRequestSchema, data);
  const { operation: name, requestId, input } = request;
  const operation = MEMBER_OPERATIONS[name];
  const [{ organization, member, receipt }] = await Promise.all([
    loadRequestRecords(services.firestore, request, auth.uid),
    assertTokenNotRevoked(services, auth),
  ]);
  const context = { ...services, organization, member, requestId, requestHash: getRequestHash(member, name, input) };
  const recordedResult = getRecordedResult(context, receipt);
  if (recordedResult) {
    return recordedResult;
  }
  if (!operation.allowedRoles.includes(member.role) && !(operation.allowsMaintainers && member.canMaintain)) {
    throw new DomainError('forbidden', 'Role cannot call the operation', { operation: name, role: member.role });
  }
  const parsedInput = parseInput(operation.inputSchema, input);
  return runOnce(context, () => operation[name](context, parsedInput));
}

/** Runs an operation that needs no membership. `context.user` is the signed-in caller, or null. */
export async function routePublicRequest(services, { auth, data }) {
  const { operation: name, requestId, input } = parseInput(publicRequestSchema, data);
  const operation = PUBLIC_OPERATIONS[name];
  const user = auth
    ? { id: auth.uid, email: auth.token.email, signedInAt: auth.token.auth_time * 1000, rawToken: auth.rawToken }
    : null;
  return operation[name]({ ...services, user, requestId }, parseInput(operation.inputSchema, input));
}
