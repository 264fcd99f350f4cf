import { noop } from 'es-toolkit';
import { useSubmit } from '../../hooks/useSubmit';
import { Sheet } from './Sheet';
import { SubmitControls } from './SubmitControls';
import { Text } from './Text';

/** Names the consequence of a request, sends it on confirmation, and closes. */
export function ConfirmSheet({
  title,
  subtitle,
  message,
  confirmLabel,
  disabledReason,
  isDestructive = false,
  request,
  input,
  change,
  successMessage,
  onClose,
  children,
}) {
  const submission = useSubmit(request, { successMessage, onSuccess: onClose });
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isLocked={submission.isSubmitting}
      onClose={submission.isSubmitting ? noop : onClose}
    >
      {message && <Text>{message}</Text>}
      {children}
      <SubmitControls
        change={change}
        submission={submission}
        variant={isDestructive ? 'destructive' : 'action'}
        label={confirmLabel}
        disabledReason={disabledReason}
        onPress={() => submission.submit(input)}
      />
    </Sheet>
  );
}
