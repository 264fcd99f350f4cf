import { useEffect, useRef, useState } from 'react';
import { formatErrorSentence } from '../lib/text/errorMessages';
import { useClient, useShowMessage } from './useServices';

/**
 * Sends a request from lib/api. Returns a submission: { submit(input), isSubmitting, error, clearError }.
 * `successMessage` is text or a function of the result. `onSuccess` gets (result, input). If the user has left
 * by the time of the reply, no callback runs and the snackbar reports the outcome.
 */
export function useSubmit(sendRequest, { successMessage, onSuccess, onError } = {}) {
  const client = useClient();
  const showMessage = useShowMessage();
  const [state, setState] = useState({ isSubmitting: false, error: null });
  // A second tap can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportFailure(error, input) {
    if (isMountedRef.current) {
      onError?.(error, input);
    } else {
      showMessage(formatErrorSentence(error));
    }
  }

  function reportSuccess(result, input) {
    if (successMessage) {
      showMessage(typeof successMessage === 'function' ? successMessage(result) : successMessage);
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
    setState({ isSubmitting: true, error: null });
    try {
      reportSuccess(await sendRequest(client, input), input);
      setState({ isSubmitting: false, error: null });
    } catch (error) {
      setState({ isSubmitting: false, error });
      reportFailure(error, input);
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { ...state, submit: submitInput, clearError: () => setState((current) => ({ ...current, error: null })) };
}
