import { randomUUID } from 'expo-crypto';
import { httpsCallable } from 'firebase/functions';
import { ApiError, isConnectionError } from './ApiError';
import { BULK_REQUEST_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './timeout';

// A request is a function of (client, input), where `client` is { firebase, device, orgId }. useSubmit supplies the client.

const RETRY_WINDOW_MS = 10 * 60_000;

/** Requests that got no answer, by content. Sending one again reuses its id, so the server does the work once. */
const unansweredRequests = new Map();

function getRequestId(requestKey) {
  const earlierRequest = unansweredRequests.get(requestKey);
  return earlierRequest && Date.now() - earlierRequest.failedAt < RETRY_WINDOW_MS
    ? earlierRequest.requestId
    : randomUUID();
}

/** The SDK reports a network failure as functions/internal, so only `details.code` shows that the server answered. */
function toApiError(error) {
  if (error.details?.code) {
    return new ApiError(error.details.code, { details: error.details, cause: error });
  }
  return new ApiError(error.code === 'functions/deadline-exceeded' ? 'timeout' : 'unreachable', { cause: error });
}

async function callFunction({ firebase }, functionName, request, timeout) {
  const requestKey = JSON.stringify([firebase.auth.currentUser?.uid, request]);
  const requestId = getRequestId(requestKey);
  try {
    // The SDK sends undefined as null, which removes a resource where an omitted field keeps it.
    const payload = JSON.parse(JSON.stringify({ ...request, requestId }));
    const { data } = await httpsCallable(firebase.functions, functionName, { timeout })(payload);
    // After another change, such as cancelling the booking whose reply was lost, the same input is a new request.
    unansweredRequests.clear();
    return data;
  } catch (error) {
    const apiError = toApiError(error);
    if (isConnectionError(apiError) || apiError.code === 'internal') {
      unansweredRequests.set(requestKey, { requestId, failedAt: Date.now() });
    }
    throw apiError;
  }
}

/** Returns the request for an operation of the signed-in member. */
export function defineOperation(operation, { isBulk = false } = {}) {
  const timeout = isBulk ? BULK_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  return (client, input = {}) =>
    callFunction(client, 'handleMemberRequest', { operation, orgId: client.orgId, input }, timeout);
}

/** Returns the request for an operation that needs no membership. */
export function definePublicOperation(operation) {
  return (client, input) => callFunction(client, 'handlePublicRequest', { operation, input }, REQUEST_TIMEOUT_MS);
}
