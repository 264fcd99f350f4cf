import { TextField } from '../form';

export function LessonNotesFields({ form, namePrefix = '' }) {
  return (
    <>
      <TextField form={form} name={`${namePrefix}summary`} label="What we did" multiline />
      <TextField
        form={form}
        name={`${namePrefix}nextPlan`}
        label="Next time"
        hint="The student, their instructors and the front desk can read both."
        multiline
      />
    </>
  );
}
