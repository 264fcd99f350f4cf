import { suggestMedicalExpiry } from '@ramplight/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../hooks/useSession';
import { ChoiceField, DateField } from '../form';
import { Hint, TextButton } from '../ui';

const AGE_OPTIONS = [
  { value: true, label: 'Under 40' },
  { value: false, label: '40 or over' },
];

/** Suggests a medical's expiry from the exam date and the age at the exam. */
export function MedicalExpiryHelper({ onSuggest }) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { examDate: today, isUnder40AtExam: null } });

  function suggestExpiry() {
    const values = form.getValues();
    if (values.isUnder40AtExam !== null) {
      onSuggest(suggestMedicalExpiry(values).expiresAt);
    }
  }

  if (!isOpen) {
    return <TextButton label="Work it out from the exam date" onPress={() => setIsOpen(true)} />;
  }
  return (
    <>
      <DateField form={form} name="examDate" label="Exam date" maxDate={today} onValueChange={suggestExpiry} />
      <ChoiceField
        form={form}
        name="isUnder40AtExam"
        label="Age on that day"
        options={AGE_OPTIONS}
        onValueChange={suggestExpiry}
      />
      <Hint>This gives the date for private pilot privileges.</Hint>
    </>
  );
}
