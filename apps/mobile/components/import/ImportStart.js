import { useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getImportJobsQuery } from '../../lib/api/imports';
import { pickAndPreviewFile, shareFile } from '../../lib/importFiles';
import { formatCount, formatRelativeTime, joinParts } from '../../lib/text/commonText';
import { IMPORT_TEMPLATE } from '../../lib/text/importText';
import { Button, Card, EmptyState, ErrorNotice, ListRow, Screen, Section, StatusChip, SubmitButton } from '../ui';

const JOB_CHIPS = {
  committed: { label: 'Imported', tone: 'success' },
  previewed: { label: 'Not confirmed', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'error' },
};

export function ImportStart({ title, onPreview }) {
  const { timeZone } = useSession();
  const today = useToday();
  const jobs = useSubscription({ jobs: getImportJobsQuery() }).data?.jobs ?? [];
  const submission = useSubmit(pickAndPreviewFile, { onSuccess: (preview) => onPreview(preview) });
  const templateSubmission = useSubmit(shareFile);

  function renderJob({ id, fileName, state, rows, importedCount, createdAt }) {
    const countText = state === 'committed' ? formatCount(importedCount, 'person', 'people') : formatCount(rows, 'row');
    return (
      <ListRow
        key={id}
        title={fileName}
        detail={joinParts(countText, formatRelativeTime(createdAt, today, timeZone))}
        status={<StatusChip {...JOB_CHIPS[state]} />}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error ?? templateSubmission.error} />
      <SubmitButton
        submission={submission}
        icon="file-upload-outline"
        label="Choose a CSV file"
        onPress={submission.submit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Card>
        <EmptyState
          isCompact
          icon="file-delimited-outline"
          title="Bring the file you already have"
          detail="An export from your old scheduler, accounting software or contacts works. Include medicals, flight reviews and endorsements, and pilots can book solo on day one."
        >
          <Button
            isCompact
            variant="outlined"
            icon="share-variant-outline"
            label="Share a template"
            onPress={() => templateSubmission.submit(IMPORT_TEMPLATE)}
          />
        </EmptyState>
      </Card>
      {jobs.length > 0 && (
        <Section title="Past imports">
          <Card isList>{jobs.map(renderJob)}</Card>
        </Section>
      )}
    </Screen>
  );
}
