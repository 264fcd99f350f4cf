import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ErrorNotice } from './ErrorNotice';
import { InlineActions } from './InlineActions';
import { Notice } from './Notice';
import { SubmitButton } from './SubmitButton';
import { TextButton } from './TextButton';

function ChangeNotice({ change: { title, lines, reload }, isRefused }) {
  useAnnouncement(title);
  const refusalText = isRefused && 'Your change was not saved. Check it against this one and try again.';
  return (
    <Notice
      role="alert"
      tone={isRefused ? 'error' : 'warning'}
      icon="account-edit-outline"
      title={title}
      detail={compact([...lines, refusalText]).join('\n')}
    >
      {reload && (
        <InlineActions>
          <TextButton color="warning" label="Load the latest" onPress={reload} />
        </InlineActions>
      )}
    </Notice>
  );
}

/**
 * The end of a form: its error, what someone else has changed since it opened, and its button. `change` comes from
 * useOpenedBooking, and `errorActions` go inside the error.
 */
export function SubmitControls({
  submission,
  error = submission.error,
  change,
  errorActions,
  disabledReason,
  ...buttonProps
}) {
  // Until the server has answered, a change in the live data may be the submission's own.
  const otherChange = submission.isUnresolved ? null : change;
  const isRefused = error?.code === 'booking_changed';

  const reloadAfterRefusal =
    isRefused && error.details.expectedRevision === otherChange?.shownRevision && otherChange.reload;
  useEffect(() => {
    if (reloadAfterRefusal) {
      reloadAfterRefusal();
    }
  }, [reloadAfterRefusal]);

  return (
    <>
      {otherChange && <ChangeNotice change={otherChange} isRefused={isRefused} />}
      <ErrorNotice error={isRefused && otherChange ? null : error}>{errorActions}</ErrorNotice>
      <SubmitButton
        submission={submission}
        disabledReason={otherChange?.disabledReason ?? disabledReason}
        {...buttonProps}
      />
    </>
  );
}
