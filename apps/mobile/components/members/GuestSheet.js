import { guestFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmit } from '../../hooks/useSubmit';
import { saveGuest } from '../../lib/api/members';
import { EmailField, FormSheet, TextField } from '../form';
import { Button } from '../ui';

/** Adds a guest, or edits `guest`. `onSelect` gets the saved guest's id, or that of the person who has the address. */
export function GuestSheet({ guest, initialName = '', onSelect, onClose }) {
  const form = useEditForm(
    guestFormSchema,
    guest && pick(guest, ['fullName', 'phone', 'email']),
    guest ? {} : { fullName: initialName, phone: null, email: null },
  );
  const submission = useSubmit(saveGuest, {
    successMessage: guest ? 'Guest saved' : 'Guest added',
    onSuccess: ({ memberId }) => onSelect(memberId),
  });
  const owner = !guest && submission.error?.code === 'duplicate_email' && submission.error.details;

  return (
    <FormSheet
      title={guest ? 'Edit guest' : 'Add a guest'}
      subtitle="A guest needs no login."
      form={form}
      submission={submission}
      submitLabel={guest ? 'Save guest' : 'Add guest'}
      onSubmit={(values) => submission.submit({ ...values, memberId: guest?.id })}
      footer={
        owner && (
          <Button
            variant="outlined"
            icon="account-check-outline"
            label={`Use ${owner.otherMemberName}`}
            onPress={() => onSelect(owner.otherMemberId)}
          />
        )
      }
      onClose={onClose}
    >
      <TextField form={form} name="fullName" label="Name" autoCapitalize="words" autoCorrect={false} nextName="phone" />
      <TextField form={form} name="phone" label="Phone (optional)" inputMode="tel" nextName="email" />
      <EmailField
        form={form}
        label="E-mail (optional)"
        autoComplete="off"
        hint="The confirmation of their booking goes here."
      />
    </FormSheet>
  );
}
