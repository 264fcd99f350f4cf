import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Sheet } from '../ui';
import { DiscardSheet } from './DiscardSheet';
import { FormSubmit } from './FormSubmit';

const LOCAL_SUBMISSION = { isSubmitting: false, error: null };

/** A sheet that is one short form. It asks before closing with changes. `footer` goes below the submit button. */
export function FormSheet({
  form,
  submission = LOCAL_SUBMISSION,
  submitLabel,
  submitVariant,
  disabledReason,
  change,
  onSubmit,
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
        <FormSubmit
          form={form}
          submission={submission}
          change={change}
          label={submitLabel}
          variant={submitVariant}
          disabledReason={disabledReason}
          onSubmit={onSubmit}
        />
        {footer}
      </Sheet>
      {isAskingToDiscard && <DiscardSheet onDiscard={onClose} onClose={() => setIsAskingToDiscard(false)} />}
    </>
  );
}
