import { formatInterval } from '@ramplight/domain';
import { shortenClosureSchema } from '@ramplight/domain/schemas';
import { useFormState } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { shortenClosure } from '../../lib/api/availability';
import { FormSheet, IntervalFields } from '../form';
import { Hint } from '../ui';

export function ShortenClosureSheet({ closure, onClose }) {
  const { timeZone } = useSession();
  const { id, startAt, endAt } = closure;
  const form = useSchemaForm(shortenClosureSchema, { unavailabilityId: id, startAt, endAt });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useSubmit(shortenClosure, { successMessage: 'Closure shortened', onSuccess: onClose });

  return (
    <FormSheet
      title="Shorten the closure"
      subtitle={`Closed ${formatInterval(closure, timeZone)}`}
      form={form}
      submission={submission}
      submitLabel="Reopen the rest"
      disabledReason={isDirty ? null : 'Choose what stays closed'}
      onSubmit={(values) => submission.submit(values)}
      onClose={onClose}
    >
      <IntervalFields form={form} isEndFixed />
      <Hint>Pilots whose time opens again are told. Flights that the closure changed stay as they are.</Hint>
    </FormSheet>
  );
}
