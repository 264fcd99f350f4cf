import { useShowMessage } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { formatErrorSentence } from '../../lib/text/errorMessages';
import { TextButton } from './TextButton';

/** A text button that sends one request with one tap. It has no room for an error, so the snackbar shows it. */
export function RequestButton({ request, input, successMessage, onSuccess, ...buttonProps }) {
  const showMessage = useShowMessage();

  const handleError = (error) => showMessage(formatErrorSentence(error));

  const submission = useSubmit(request, { successMessage, onSuccess, onError: handleError });
  return (
    <TextButton
      requiresConnection
      isLoading={submission.isSubmitting}
      onPress={() => submission.submit(input)}
      {...buttonProps}
    />
  );
}
