import { suggestBasicMedExpiry } from '@ramplight/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../hooks/useSession';
import { DateField } from '../form';
import { Hint, TextButton } from '../ui';

/** Suggests a BasicMed expiry from the dates of the exam and the course. */
export function BasicMedExpiryHelper({ onSuggest }) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { examDate: null, courseDate: null } });

  function suggestExpiry() {
    const values = form.getValues();
    if (values.examDate && values.courseDate) {
      onSuggest(suggestBasicMedExpiry(values).expiresAt);
    }
  }

  if (!isOpen) {
    return <TextButton label="Work it out from the exam and the course" onPress={() => setIsOpen(true)} />;
  }
  return (
    <>
      <DateField form={form} name="examDate" label="Exam date" maxDate={today} onValueChange={suggestExpiry} />
      <DateField form={form} name="courseDate" label="Course date" maxDate={today} onValueChange={suggestExpiry} />
      <Hint>The exam lasts 48 months and the course 24 calendar months. The earlier date counts.</Hint>
    </>
  );
}
