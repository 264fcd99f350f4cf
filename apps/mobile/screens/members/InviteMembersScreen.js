import { isInvitable } from '@ramplight/domain';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import {
  CardList,
  CheckboxRow,
  EmptyState,
  ErrorNotice,
  Notice,
  PendingScreen,
  ProgressScreen,
  Screen,
  StatusChip,
  SubmitButton,
  TextButton,
} from '../../components/ui';
import { useNow } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { inviteMembers } from '../../lib/api/invites';
import { getMembersQuery } from '../../lib/api/members';
import { formatCount } from '../../lib/text/commonText';
import { getAccessChip, isEmailRefused } from '../../lib/text/memberText';

const TITLE = 'Invite people';

/** Invites many at once: everyone without a login, or only `params.memberIds`. Those with an open invite start unticked. */
export function InviteMembersScreen({ navigation, route }) {
  const now = useNow();
  const subscription = useSubscription({ members: getMembersQuery() });
  const [isSelectedById, setIsSelectedById] = useState({});
  const [progress, setProgress] = useState({ doneCount: 0, totalCount: 0 });
  const [failedCount, setFailedCount] = useState(0);
  const countSent = (results) => results.filter(({ error }) => !error).length;
  const submission = useSubmit(inviteMembers, {
    successMessage: (results) =>
      countSent(results) === results.length && `${formatCount(results.length, 'invite')} sent`,
    onSuccess: (results) =>
      countSent(results) === results.length ? navigation.goBack() : setFailedCount(results.length - countSent(results)),
  });

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  if (submission.isSubmitting) {
    return (
      <ProgressScreen
        title={TITLE}
        message={`Sent ${progress.doneCount} of ${progress.totalCount}`}
        fraction={progress.doneCount / progress.totalCount}
      />
    );
  }
  const requestedIds = route.params && new Set(route.params.memberIds);
  const candidates = subscription.data.members.filter(
    (member) => isInvitable(member) && (!requestedIds || requestedIds.has(member.id)),
  );
  const isSelected = ({ id, invite }) => isSelectedById[id] ?? !(invite?.expiresAt > now);
  const memberIds = candidates.filter(isSelected).map(({ id }) => id);
  const hasSelection = memberIds.length > 0;

  function handleSubmit() {
    const reportProgress = (doneCount) => setProgress({ doneCount, totalCount: memberIds.length });
    reportProgress(0);
    // Only the unticked stay fixed, so that a second run skips whoever the first one reached.
    setIsSelectedById(pickBy(isSelectedById, (value) => !value));
    submission.submit({ memberIds, onProgress: reportProgress });
  }

  function renderCandidate(member) {
    return (
      <CheckboxRow
        isChecked={isSelected(member)}
        title={member.fullName}
        detail={member.email}
        status={(member.invite || isEmailRefused(member)) && <StatusChip {...getAccessChip(member, now)} />}
        onChange={(isChecked) => setIsSelectedById({ ...isSelectedById, [member.id]: isChecked })}
      />
    );
  }

  const footer = candidates.length > 0 && (
    <>
      <ErrorNotice error={submission.error} />
      {failedCount > 0 && (
        <Notice
          tone="error"
          title={`${formatCount(failedCount, 'invite')} couldn't be sent`}
          detail="Only those are still ticked. Check the addresses and try again."
        />
      )}
      <SubmitButton
        submission={submission}
        label={`Send ${formatCount(memberIds.length, 'invite')}`}
        disabledReason={hasSelection ? null : 'Choose who to invite'}
        onPress={handleSubmit}
      />
    </>
  );
  return (
    <Screen title={TITLE} isScrollable={false} subscription={subscription} footer={footer}>
      <CardList
        header={
          candidates.length > 0 && (
            <TextButton
              label={hasSelection ? 'Select none' : 'Select all'}
              onPress={() => setIsSelectedById(Object.fromEntries(candidates.map(({ id }) => [id, !hasSelection])))}
            />
          )
        }
        sections={[{ items: candidates }]}
        renderRow={renderCandidate}
        emptyState={
          <EmptyState
            icon="email-check-outline"
            title="Nobody left to invite"
            detail="Everyone with an e-mail address can already sign in."
          />
        }
      />
    </Screen>
  );
}
