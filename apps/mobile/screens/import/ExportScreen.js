import { dateRangeSchema } from '@ramplight/domain/schemas';
import { DateField } from '../../components/form';
import { ErrorNotice, Hint, Screen, Section, SubmitButton } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useShowMessage } from '../../hooks/useServices';
import { useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { exportFlights, exportMembers } from '../../lib/api/imports';
import { shareFile } from '../../lib/importFiles';

async function shareMembers(client) {
  await shareFile(client, await exportMembers(client));
}

/** Returns the number of flights. An empty range shares no file. */
async function shareFlights(client, dateRange) {
  const file = await exportFlights(client, dateRange);
  if (file.rowCount > 0) {
    await shareFile(client, file);
  }
  return file.rowCount;
}

export function ExportScreen() {
  const today = useToday();
  const showMessage = useShowMessage();
  const form = useSchemaForm(dateRangeSchema, { firstDate: `${today.slice(0, 7)}-01`, lastDate: today });
  const membersSubmission = useSubmit(shareMembers);
  const flightsSubmission = useSubmit(shareFlights, {
    onSuccess: (rowCount) => rowCount === 0 && showMessage('No flights were completed in that range.'),
  });

  return (
    <Screen title="Export">
      <Section title="Completed flights">
        <Hint>One row a flight, with the account number, rate code, readings and billing state.</Hint>
        <DateField form={form} name="firstDate" label="From" maxDate={today} />
        <DateField form={form} name="lastDate" label="Through" />
        <ErrorNotice error={flightsSubmission.error} />
        <SubmitButton
          submission={flightsSubmission}
          icon="share-variant-outline"
          label="Share flights as CSV"
          onPress={form.handleSubmit(flightsSubmission.submit)}
        />
      </Section>
      <Section title="People">
        <Hint>Everyone, with contact details, account numbers, medicals, flight reviews and endorsements.</Hint>
        <ErrorNotice error={membersSubmission.error} />
        <SubmitButton
          submission={membersSubmission}
          variant="outlined"
          icon="share-variant-outline"
          label="Share people as CSV"
          onPress={membersSubmission.submit}
        />
      </Section>
    </Screen>
  );
}
