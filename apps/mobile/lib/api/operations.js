import { randomUUID } from 'expo-crypto';
import { httpsCallable } from 'firebase/functions';
import { ApiError } from './ApiError';
import { BULK_REQUEST_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './timeout';

// A request is a function of (client, input), where `client` is { firebase, device, orgId, memberId, requestIds }. `requestIds` is
// the Map in which a submission keeps the id of each of its calls. Without it, every call gets a new id.

function getRequestId({ requestIds = new Map() }, callKey) {
  if (!requestIds.has(callKey)) {
    requestIds.set(callKey, randomUUID());
  }
  return requestIds.get(callKey);
}

/** The SDK reports a network failure as functions/internal, so only `details.code` shows that the server answered. */
function toApiError(error) {
  if (error.details?.code) {
    return new ApiError(error.details.code, { details: error.details, cause: error });
  }
  return new ApiError(error.code === 'functions/deadline-exceeded' ? 'timeout' : 'unreachable', { cause: error });
}

async function callFunction({ firebase }, functionName, request, timeout) {
  // The SDK sends undefined as null, which removes a resource where an omitted field keeps it.
  const payload = JSON.parse(JSON.stringify(request));
  try {
    return (await httpsCallable(firebase.functions, functionName, { timeout })(payload)).data;
  } catch (error) {
    throw toApiError(error);
  }
}

/** Returns the request for an operation of the signed-in member. A submission that calls it repeatedly passes `batchKey`. */
export function defineOperation(operation, { isBulk = false } = {}) {
  function sendRequest(client, input = {}, batchKey = 0) {
    const cancelsMany = input.affectedBookings?.shouldCancel || input.includesFollowing;
    const timeout = isBulk || cancelsMany ? BULK_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const requestId = getRequestId(client, `${operation}:${batchKey}`);
    const { orgId, memberId } = client;
    return callFunction(client, 'handleMemberRequest', { operation, orgId, memberId, requestId, input }, timeout);
  }
  return sendRequest;
}

/** Returns the request for an operation that needs no membership. */
export function definePublicOperation(operation) {
  return (client, input = {}) =>
    callFunction(
      client,
      'handlePublicRequest',
      { operation, requestId: getRequestId(client, operation), input },
      REQUEST_TIMEOUT_MS,
    );
}

/** The receipt of one of the caller's requests, or null until that request is committed. */
export function getReceiptQuery(requestId) {
  return { collectionPath: 'requestReceipts', id: requestId };
}
