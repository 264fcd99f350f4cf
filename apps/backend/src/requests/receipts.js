import { hash } from 'node:crypto';
import { DAY_MS, DomainError } from '@ramplight/domain';
import { findRecord, getCollection, isAlreadyExistsError, runTransaction, toRecord } from '../firestore/records.js';

// The app repeats a request, under the same id, when it gets no reply. Each commit of a request therefore creates a
// receipt, which makes a second commit fail and holds the result to answer with.

const RECEIPT_LIFETIME_MS = 7 * DAY_MS;

export function getRequestHash(member, operationName, input) {
  return hash('sha256', JSON.stringify([member.id, operationName, input]));
}

export function getReceiptRef({ requestId, stepKey, ...context }) {
  return getCollection(context, 'requestReceipts').doc(stepKey ? `${requestId}-${stepKey}` : requestId);
}

export function writeReceipt(transactionContext, result) {
  const { transaction, member, requestHash, stepKey, now } = transactionContext;
  const receipt = { memberId: member?.id ?? null, requestHash, deleteAt: new Date(now + RECEIPT_LIFETIME_MS) };
  transaction.create(getReceiptRef(transactionContext), { ...receipt, result });
  if (stepKey) {
    transaction.set(getReceiptRef({ ...transactionContext, stepKey: null }), { ...receipt, result: null });
  }
}

/** Runs the transaction of a request or a step. Its result goes into the receipt, so it holds no personal data. */
export function commitRequest(context, runInTransaction) {
  return runTransaction(context, async (transactionContext) => {
    const result = await runInTransaction(transactionContext);
    writeReceipt(transactionContext, result);
    return result;
  });
}

export function buildReusedIdError({ requestId }) {
  return new DomainError('request_id_reused', 'requestId belongs to another request', { requestId });
}

/** For an operation that writes its new record with a call that could also replace one. */
export async function assertRequestIdUnused(context, collectionPath) {
  if (await findRecord(context, collectionPath, context.requestId)) {
    throw buildReusedIdError(context);
  }
}

/** Returns the result in `receipt`, or null. Fails when the receipt is of another caller, operation or input. */
export function getRecordedResult(context, receipt) {
  if (receipt && receipt.requestHash !== context.requestHash) {
    throw buildReusedIdError(context);
  }
  return receipt?.result ?? null;
}

/** Runs a request or a step. When it fails because an earlier attempt was committed, returns that attempt's result. */
export async function runOnce(context, runRequest) {
  try {
    return await runRequest(context);
  } catch (error) {
    const result = getRecordedResult(context, toRecord(await getReceiptRef(context).get()));
    if (result) {
      return result;
    }
    // A record takes the id of the request that creates it, and outlives that request's receipt.
    throw isAlreadyExistsError(error) ? buildReusedIdError(context) : error;
  }
}

/** Runs one of the several commits of a request. A repeated request then completes the steps that are missing. */
export function runStep(context, stepKey, runRequest) {
  return runOnce({ ...context, stepKey }, runRequest);
}
