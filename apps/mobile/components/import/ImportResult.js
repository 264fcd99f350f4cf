import { isInvitable } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { intersection } from 'es-toolkit';
import { useSubscription } from '../../hooks/useSubscription';
import { getMembersQuery } from '../../lib/api/members';
import { formatImportCount, IMPORT_KIND_TEXTS } from '../../lib/text/importText';
import { Button, EmptyState, Screen } from '../ui';

export function ImportResult({ title, kind, importedCount, memberIds }) {
  const navigation = useNavigation();
  const members = useSubscription({ members: kind === 'people' ? getMembersQuery() : null }).data?.members ?? [];
  const canInvite =
    intersection(
      members.filter(isInvitable).map(({ id }) => id),
      memberIds,
    ).length > 0;
  const kinds = Object.keys(IMPORT_KIND_TEXTS);
  const nextKind = kinds[kinds.indexOf(kind) + 1];

  return (
    <Screen title={title}>
      <EmptyState
        icon="check"
        tone="success"
        title={`${formatImportCount(importedCount, kind)} imported`}
        detail={IMPORT_KIND_TEXTS[kind].outcome}
      >
        {nextKind && (
          <Button
            icon="file-upload-outline"
            label={`Import ${nextKind} next`}
            onPress={() => navigation.replace('Import', { kind: nextKind })}
          />
        )}
        {canInvite && (
          <Button
            variant="outlined"
            icon="email-multiple-outline"
            label="Invite everyone"
            onPress={() => navigation.replace('InviteMembers', { memberIds })}
          />
        )}
        <Button variant={nextKind ? 'outlined' : 'action'} label="Done" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
