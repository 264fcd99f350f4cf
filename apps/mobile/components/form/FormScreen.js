import { useFormState } from 'react-hook-form';
import { Screen } from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { FormSubmit } from './FormSubmit';

/** A screen that is one form. `onSubmit` gets the validated values, and by default submits them as they are. `footerContent` goes above the button. */
export function FormScreen({
  form,
  submission,
  submitLabel,
  submitVariant,
  submitIcon,
  disabledReason,
  change,
  footerContent,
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
      icon={submitIcon}
      change={change}
      disabledReason={disabledReason}
      onSubmit={onSubmit}
    />
  );

  return (
    <Screen
      footer={
        <>
          {footerContent}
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
