import { useFormState } from 'react-hook-form';
import { ErrorNotice, Screen, SubmitButton } from '../ui';
import { DiscardGuard } from './DiscardGuard';

/** A screen that is one form. `onSubmit` gets the validated values, and by default submits them as they are. */
export function FormScreen({
  form,
  submission,
  submitLabel,
  submitVariant,
  disabledReason,
  onSubmit = submission.submit,
  children,
  ...screenProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <SubmitButton
        submission={submission}
        label={submitLabel}
        variant={submitVariant}
        disabledReason={disabledReason}
        onPress={form.handleSubmit((values) => onSubmit(values))}
      />
    </>
  );

  return (
    <Screen footer={footer} {...screenProps}>
      {children}
      <DiscardGuard isActive={isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
