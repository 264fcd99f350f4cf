import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isOutcomeUnknown } from '../lib/api/ApiError';
import { signOut } from '../lib/api/auth';
import { Submission } from '../lib/Submission';
import { formatErrorSentence } from '../lib/text/errorMessages';
import { useClient } from './useClient';
import { useShowMessage, useStatusStore } from './useServices';

const EARLIER_ATTEMPT_MESSAGE = 'Your first try was saved after all. What you changed since was not.';

/**
 * Sends a request from lib/api. Returns a submission: { submit(input), isSubmitting, isUnresolved, input, error,
 * clearError }. `isUnresolved` is true from the tap until the server has answered, across failed attempts.
 * `successMessage` is text or a function of the result, which may return false.
 * `onSuccess` gets (result, input). If the user has left
 * by the time of the reply, no callback runs and the snackbar reports the outcome.
 */
export function useSubmit(sendRequest, { successMessage, onSuccess, onError } = {}) {
  const client = useClient();
  const showMessage = useShowMessage();
  const watchReceipt = useStatusStore((status) => status.watchReceipt);
  const [submission] = useState(() => new Submission());
  const [state, setState] = useState({ isSubmitting: false, isUnresolved: false, error: null });
  // A second tap can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);
  const isMountedRef = useRef(false);

  function watchUnansweredRequest() {
    const [requestId] = submission.requestIds.values();
    if (requestId && successMessage && client.orgId && submission.unansweredInputs.length > 0) {
      watchReceipt({ requestId, successMessage: typeof successMessage === 'string' ? successMessage : null });
    }
  }

  const handleUnmount = useEffectEvent(watchUnansweredRequest);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      handleUnmount();
    };
  }, []);

  function reportFailure(error, input) {
    if (error.code === 'unauthenticated') {
      showMessage(formatErrorSentence(error));
      signOut(client);
    } else if (isMountedRef.current) {
      onError?.(error, input);
    } else {
      showMessage(formatErrorSentence(error));
      watchUnansweredRequest();
    }
  }

  function reportSuccess({ result, input }, isEarlierAttempt) {
    const message = typeof successMessage === 'function' ? successMessage(result) : successMessage;
    if (isEarlierAttempt) {
      showMessage(EARLIER_ATTEMPT_MESSAGE);
    } else if (message) {
      showMessage(message);
      client.device.haptics.signalSuccess();
    }
    if (isMountedRef.current) {
      onSuccess?.(result, input);
    }
  }

  async function submitInput(input) {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    setState({ isSubmitting: true, isUnresolved: true, input, error: null });
    try {
      const outcome = await submission.send(sendRequest, client, input);
      reportSuccess(outcome, outcome.input !== input);
      setState({ isSubmitting: false, isUnresolved: false, input, error: null });
    } catch (error) {
      setState({ isSubmitting: false, isUnresolved: isOutcomeUnknown(error), input, error });
      reportFailure(error, input);
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { ...state, submit: submitInput, clearError: () => setState((current) => ({ ...current, error: null })) };
}
