import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { InlineActions, SubmitControls, TextButton } from '../ui';

/**
 * The end of a form from useSchemaForm. `onSubmit` gets the validated values. For a form that edits a record, they
 * include `openedValues`, with which the server keeps what others have changed since (see mergeEdit).
 */
export function FormSubmit({ form, submission, onSubmit = submission.submit, ...controlProps }) {
  const [submittedValues, setSubmittedValues] = useState(null);
  const { error } = submission;
  const otherValues = error?.code === 'record_changed' ? error.details.storedValues : null;

  const markConflicts = useEffectEvent(() => {
    Object.keys(otherValues).forEach((name) => form.setError(name, { message: 'Someone else has just changed this.' }));
    // The user has now been told, so saving again replaces these values.
    form.acknowledgeValues(otherValues);
  });
  useEffect(() => {
    if (otherValues) {
      markConflicts();
    }
  }, [otherValues]);

  /** A repeat sends the same input, because `onSubmit` can add live data that the first attempt has changed. */
  function handleValidValues(values) {
    const isRepeat = submission.isUnresolved && isEqual(values, submittedValues);
    setSubmittedValues(values);
    return isRepeat ? submission.submit(submission.input) : onSubmit({ ...values, openedValues: form.openedValues });
  }

  function handleLoadOtherValues() {
    Object.entries(otherValues).forEach(([name, value]) => form.setValue(name, value, { shouldValidate: true }));
    submission.clearError();
  }

  return (
    <SubmitControls
      submission={submission}
      errorActions={
        otherValues && (
          <InlineActions>
            <TextButton color="error" label="Use theirs" onPress={handleLoadOtherValues} />
          </InlineActions>
        )
      }
      onPress={form.handleSubmit(handleValidValues)}
      {...controlProps}
    />
  );
}
