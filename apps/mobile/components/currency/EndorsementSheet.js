import { listAircraftTypes, SOLO_ENDORSEMENT_VALIDITY_DAYS } from '@ramplight/domain';
import { recordEndorsementSchema } from '@ramplight/domain/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { recordEndorsement } from '../../lib/api/currency';
import { ChoiceField, DateField, FormSheet } from '../form';
import { Hint } from '../ui';

export function EndorsementSheet({ profile, aircraftType = null, onClose }) {
  const { fleet } = useSession();
  const today = useToday();
  const types = listAircraftTypes([
    ...fleet.filter(({ status }) => status !== 'retired').map(({ type }) => type),
    ...(aircraftType ? [aircraftType] : []),
  ]);
  const form = useSchemaForm(recordEndorsementSchema, {
    memberId: profile.id,
    aircraftType,
    date: today,
    expiresAt: null,
  });
  const submission = useSubmit(recordEndorsement, { successMessage: 'Endorsement recorded', onSuccess: onClose });

  return (
    <FormSheet
      title="Endorse for solo"
      subtitle={profile.fullName}
      form={form}
      submission={submission}
      submitLabel="Record endorsement"
      disabledReason={types.length === 0 ? 'No aircraft to endorse for' : null}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="aircraftType"
        label="Aircraft type"
        options={types.map((type) => ({ value: type, label: type }))}
      />
      <DateField form={form} name="date" label="Date" maxDate={today} />
      {profile.role === 'student' ? (
        <Hint>A student's solo endorsement lasts {SOLO_ENDORSEMENT_VALIDITY_DAYS} days.</Hint>
      ) : (
        <DateField form={form} name="expiresAt" label="Expires" clearLabel="No expiry" />
      )}
    </FormSheet>
  );
}
