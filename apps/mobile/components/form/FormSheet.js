import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ErrorNotice, Sheet, SubmitButton } from '../ui';
import { DiscardSheet } from './DiscardSheet';

const LOCAL_SUBMISSION = { isSubmitting: false, error: null };

/** A sheet that is one short form. It asks before closing with changes. `footer` goes below the submit button. */
export function FormSheet({
  form,
  submission = LOCAL_SUBMISSION,
  submitLabel,
  submitVariant,
  disabledReason,
  onSubmit = submission.submit,
  onClose,
  footer,
  children,
  ...sheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const handleClose = isDirty ? () => setIsAskingToDiscard(true) : onClose;

  return (
    <>
      <Sheet
        isLocked={isDirty || submission.isSubmitting}
        onClose={submission.isSubmitting ? noop : handleClose}
        {...sheetProps}
      >
        {children}
        <ErrorNotice error={submission.error} />
        <SubmitButton
          submission={submission}
          label={submitLabel}
          variant={submitVariant}
          disabledReason={disabledReason}
          onPress={form.handleSubmit((values) => onSubmit(values))}
        />
        {footer}
      </Sheet>
      {isAskingToDiscard && <DiscardSheet onDiscard={onClose} onClose={() => setIsAskingToDiscard(false)} />}
    </>
  );
}
