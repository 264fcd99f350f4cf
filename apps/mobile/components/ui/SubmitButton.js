import { isOutcomeUnknown } from '../../lib/api/ApiError';
import { Button } from './Button';

/** The button of a submission from useSubmit: it shows progress, offers a retry, and is disabled while offline. */
export function SubmitButton({ submission, label, disabledReason, ...buttonProps }) {
  // Live data can show the request's own result before its reply arrives, which must not read as a refusal.
  return (
    <Button
      requiresConnection
      isLoading={submission.isSubmitting}
      disabledReason={submission.isUnresolved ? null : disabledReason}
      label={isOutcomeUnknown(submission.error) ? 'Try again' : label}
      {...buttonProps}
    />
  );
}
