import { addDaysToDate, AUDIENCE_LABELS } from '@ramplight/domain';
import { announcementFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useEditForm } from '../../hooks/useEditForm';
import { useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveAnnouncement } from '../../lib/api/announcements';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, DateField, FormSheet, SwitchField, TextField } from '../form';
import { Card } from '../ui';

const DEFAULT_DAY_COUNT = 7;

/** Adds an announcement, or edits `announcement`. */
export function AnnouncementSheet({ announcement, onClose }) {
  const today = useToday();
  const newValues = { text: '', audience: 'everyone', lastDate: addDaysToDate(today, DEFAULT_DAY_COUNT) };
  const form = useEditForm(announcementFormSchema, announcement && pick(announcement, Object.keys(newValues)), {
    ...(!announcement && newValues),
    shouldEmail: false,
  });
  const submission = useSubmit(saveAnnouncement, { successMessage: 'Announcement saved', onSuccess: onClose });

  return (
    <FormSheet
      title={announcement ? 'Edit announcement' : 'New announcement'}
      form={form}
      submission={submission}
      submitLabel={announcement ? 'Save announcement' : 'Post announcement'}
      onSubmit={(values) => submission.submit({ ...values, announcementId: announcement?.id })}
      onClose={onClose}
    >
      <TextField form={form} name="text" label="Message" multiline />
      <ChoiceField form={form} name="audience" label="For" options={toOptions(AUDIENCE_LABELS)} />
      <DateField form={form} name="lastDate" label="Show on Home through" minDate={today} />
      <Card isList>
        <SwitchField
          form={form}
          name="shouldEmail"
          label={announcement?.emailedAt ? 'E-mail it again' : 'E-mail it too'}
          detail="To those who can sign in"
        />
      </Card>
    </FormSheet>
  );
}
