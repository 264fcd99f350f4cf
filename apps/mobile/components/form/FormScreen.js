import { useFormState } from 'react-hook-form';
import { Screen, Text } from '../ui';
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
  const { isDirty, errors } = useFormState({ control: form.control });
  // The field can be scrolled out of view. A failed submission has a notice of its own.
  const hasInvalidField = Object.keys(errors).length > 0 && !submission.error;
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
          {hasInvalidField && (
            <Text variant="detailStrong" color="error" isCentered>
              Correct the field that is marked in red.
            </Text>
          )}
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
