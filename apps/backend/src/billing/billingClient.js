import { getHttpOutcome } from '@ramplight/domain';
import axios from 'axios';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

const DEFAULT_TIMEOUT_MS = 10_000;

// request-filtering-agent reports a refusal only through its error message.
const REFUSED_ADDRESS_MESSAGE = /^DNS lookup .* is not allowed/;

function getFailureOutcome(error) {
  if (REFUSED_ADDRESS_MESSAGE.test(error.message)) {
    return 'host_refused';
  }
  return axios.isCancel(error) ? 'timeout' : 'network_error';
}

/** `allowedAddresses` lists the private IP addresses or CIDR ranges that a billing URL may resolve to. */
export function createBillingClient({ allowedAddresses, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const httpsAgent = new RequestFilteringHttpsAgent({ allowIPAddressList: allowedAddresses });

  /** Posts one delivery and returns its attempt result. */
  async function postDelivery({ url, token }, { body, idempotencyKey }) {
    if (new URL(url).protocol !== 'https:') {
      return { outcome: 'host_refused', httpStatus: null };
    }
    try {
      const response = await axios.post(url, body, {
        headers: { 'Idempotency-Key': idempotencyKey, ...(token && { Authorization: `Bearer ${token}` }) },
        httpsAgent,
        signal: AbortSignal.timeout(timeoutMs),
        maxRedirects: 0,
        // A proxy from the environment would connect in place of the filtering agent.
        proxy: false,
        // Only the status matters, so the response body is never buffered.
        responseType: 'stream',
        validateStatus: null,
      });
      response.data.destroy();
      return { outcome: getHttpOutcome(response.status), httpStatus: response.status };
    } catch (error) {
      return { outcome: getFailureOutcome(error), httpStatus: null };
    }
  }

  return { postDelivery };
}
