import { useState } from 'react';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getImportJobsQuery } from '../../lib/api/imports';
import { pickAndPreviewFile, shareFile } from '../../lib/importFiles';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { buildImportTemplate, formatImportCount, IMPORT_KIND_TEXTS } from '../../lib/text/importText';
import { formatRelativeTime } from '../../lib/text/timeText';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  StatusChip,
  SubmitButton,
} from '../ui';

const JOB_CHIPS = {
  committed: { label: 'Imported', tone: 'success' },
  previewed: { label: 'Not confirmed', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'error' },
};

const KIND_OPTIONS = Object.entries(IMPORT_KIND_TEXTS).map(([value, { label }]) => ({ value, label }));

export function ImportStart({ initialKind, onPreview }) {
  const [kind, setKind] = useState(initialKind);
  const { timeZone } = useSession();
  const today = useToday();
  const jobs = useSubscription({ jobs: getImportJobsQuery() }).data?.jobs ?? [];
  const submission = useSubmit(pickAndPreviewFile, { onSuccess: (preview) => onPreview(preview) });
  const templateSubmission = useSubmit(shareFile);

  function renderJob({ id, kind: jobKind, fileName, state, rows, importedCount, createdAt }) {
    const countText = state === 'committed' ? formatImportCount(importedCount, jobKind) : formatCount(rows, 'row');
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
        label="Choose a file"
        onPress={() => submission.submit({ kind })}
      />
    </>
  );
  return (
    <Screen title="Import" footer={footer}>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <Card>
        <EmptyState
          isCompact
          icon={IMPORT_KIND_TEXTS[kind].icon}
          title="Bring your CSV or Excel file"
          detail={IMPORT_KIND_TEXTS[kind].introduction}
        >
          <Button
            isCompact
            variant="outlined"
            icon="share-variant-outline"
            label="Share a template"
            onPress={() => templateSubmission.submit(buildImportTemplate(kind))}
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
