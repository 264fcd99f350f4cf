import { isOutcomeUnknown } from './api/ApiError';

/** One user action, which can take several attempts. It keeps its request ids until the server has answered. */
export class Submission {
  requestIds = new Map();
  /** The inputs of the attempts whose outcome is unknown, oldest first. */
  unansweredInputs = [];

  /**
   * Returns { result, input }. When an earlier attempt with another input was committed, the server refuses this one,
   * and the return value is that of the earlier attempt.
   */
  async send(sendRequest, client, input) {
    const sendInput = (attemptInput) => sendRequest({ ...client, requestIds: this.requestIds }, attemptInput);
    try {
      const outcome = await sendFirstAccepted(sendInput, [input, ...this.unansweredInputs]);
      this.reset();
      return outcome;
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        this.unansweredInputs.push(input);
      } else {
        this.reset();
      }
      throw error;
    }
  }

  reset() {
    this.requestIds = new Map();
    this.unansweredInputs = [];
  }
}

async function sendFirstAccepted(sendInput, [input, ...otherInputs]) {
  try {
    return { result: await sendInput(input), input };
  } catch (error) {
    if (error.code === 'request_id_reused' && otherInputs.length > 0) {
      return sendFirstAccepted(sendInput, otherInputs);
    }
    throw error;
  }
}
