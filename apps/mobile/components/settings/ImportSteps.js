import { useNavigation } from '@react-navigation/native';
import { useSubscription } from '../../hooks/useSubscription';
import { getImportJobsQuery } from '../../lib/api/imports';
import { IMPORT_KIND_TEXTS } from '../../lib/text/importText';
import { Card, Icon, IconTile, ListRow, Section } from '../ui';

/** The three imports that move a school in, in their order. */
export function ImportSteps() {
  const navigation = useNavigation();
  const jobs = useSubscription({ jobs: getImportJobsQuery() }).data?.jobs ?? [];

  function renderStep([kind, { summary }], index) {
    const isDone = jobs.some((job) => job.kind === kind && job.state === 'committed');
    return (
      <ListRow
        key={kind}
        leading={<IconTile icon={isDone ? 'check' : `numeric-${index + 1}`} tone={isDone ? 'success' : 'primary'} />}
        title={`Import ${kind}`}
        detail={isDone ? 'Done' : summary}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Import', { kind })}
      />
    );
  }

  return (
    <Section title="Switching from another system?">
      <Card isList>{Object.entries(IMPORT_KIND_TEXTS).map(renderStep)}</Card>
    </Section>
  );
}
