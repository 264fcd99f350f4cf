import { useFormState } from 'react-hook-form';
import { Screen } from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { FormSubmit } from './FormSubmit';

/** A screen that is one form. `onSubmit` gets the validated values, and by default submits them as they are. `progress` goes above the button. */
export function FormScreen({
  form,
  submission,
  submitLabel,
  submitVariant,
  disabledReason,
  progress,
  onSubmit,
  children,
  ...screenProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const footer = (
    <FormSubmit
      form={form}
      submission={submission}
      label={submitLabel}
      variant={submitVariant}
      disabledReason={disabledReason}
      onSubmit={onSubmit}
    />
  );

  return (
    <Screen
      footer={
        <>
          {progress}
          {footer}
        </>
      }
      {...screenProps}
    >
      {children}
      <DiscardGuard isActive={isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
