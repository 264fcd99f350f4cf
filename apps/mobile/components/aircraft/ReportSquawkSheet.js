import { reportSquawkSchema } from '@ramplight/domain/schemas';
import { useOfferReplacements } from '../../hooks/useOfferReplacements';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { reportSquawk } from '../../lib/api/aircraft';
import { formatAircraftName } from '../../lib/text/bookingText';
import { FormSheet } from '../form';
import { SquawkFields } from './SquawkFields';

export function ReportSquawkSheet({ aircraftId, isGrounding = false, onClose }) {
  const { aircraftById } = useSession();
  const offerReplacements = useOfferReplacements();
  const form = useSchemaForm(reportSquawkSchema, { aircraftId, description: '', isGrounding, isUnsafe: false });
  const submission = useSubmit(reportSquawk, {
    successMessage: 'Squawk reported',
    onSuccess(result, squawk) {
      onClose();
      offerReplacements(squawk);
    },
  });

  return (
    <FormSheet
      title="Report a squawk"
      subtitle={formatAircraftName({ aircraftId }, aircraftById)}
      form={form}
      submission={submission}
      submitLabel="Save squawk"
      onClose={onClose}
    >
      <SquawkFields form={form} />
    </FormSheet>
  );
}
