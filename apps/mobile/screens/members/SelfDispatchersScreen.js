import { indexById, isStaff, isUnmet, listDocumentStatuses } from '@ramplight/domain';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { DiscardGuard } from '../../components/form';
import {
  CardList,
  CheckboxRow,
  EmptyState,
  Hint,
  PendingScreen,
  Screen,
  SearchField,
  StatusChip,
  SubmitControls,
  TextButton,
} from '../../components/ui';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useRoster } from '../../hooks/useRoster';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getMembersQuery, setSelfDispatch } from '../../lib/api/members';
import { formatCount } from '../../lib/text/commonText';
import { getRoleLabel } from '../../lib/text/memberText';

const TITLE = 'Self check-out';

/** Returns what keeps a member from checking out alone even when they are allowed to, if anything. */
function findUnmetRequirement(profile, organization, today) {
  if (!profile.hasAccountNo) {
    return 'No account number';
  }
  const statuses = listDocumentStatuses({
    profile,
    organization: { ...organization, requiresVerification: true },
    today,
  });
  const unmetStatus = statuses.find(isUnmet);
  return unmetStatus && (unmetStatus.isUnverified ? 'Not verified' : 'Not current');
}

function UnmetRequirementChip({ profile }) {
  const { organization } = useSession();
  const today = useToday();
  const unmetRequirement = profile && findUnmetRequirement(profile, organization, today);
  return unmetRequirement && <StatusChip tone="warning" label={unmetRequirement} />;
}

/** Chooses who may check their own solo flights out and in. Only the ticks that were changed are saved. */
export function SelfDispatchersScreen({ navigation }) {
  const subscription = useSubscription({ members: getMembersQuery() });
  const profiles = useRoster().data;
  const profilesById = useMemo(() => indexById(profiles ?? []), [profiles]);
  const [choicesById, setChoicesById] = useState({});
  const members = subscription.data?.members;
  const candidates = useMemo(
    () =>
      orderBy(
        members?.filter((member) => member.active && !member.isGuest && !isStaff(member)) ?? [],
        ['canSelfDispatch'],
        ['desc'],
      ),
    [members],
  );
  const { searchText, setSearchText, matches } = useMemberSearch(candidates);
  const submission = useSubmit(setSelfDispatch, {
    successMessage: 'Self check-out saved',
    onSuccess: () => navigation.goBack(),
  });

  if (!members) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }

  const isAllowed = ({ id, canSelfDispatch }) => choicesById[id] ?? canSelfDispatch;
  const changes = candidates
    .filter((member) => isAllowed(member) !== member.canSelfDispatch)
    .map((member) => ({ memberId: member.id, canSelfDispatch: isAllowed(member) }));
  const areAllAllowed = matches.every(isAllowed);
  const setAllowed = (chosenMembers, value) =>
    setChoicesById({ ...choicesById, ...Object.fromEntries(chosenMembers.map(({ id }) => [id, value])) });

  const renderCandidate = (member) => (
    <CheckboxRow
      title={member.fullName}
      detail={getRoleLabel(member)}
      status={<UnmetRequirementChip profile={profilesById.get(member.id)} />}
      isChecked={isAllowed(member)}
      onChange={(isChecked) => setAllowed([member], isChecked)}
    />
  );
  const header = matches.length > 0 && (
    <>
      <Hint>
        They check their own solo flights out and in. Each needs an account number, and a verified medical and flight
        review.
      </Hint>
      <TextButton
        label={areAllAllowed ? 'Select none' : 'Select all'}
        onPress={() => setAllowed(matches, !areAllAllowed)}
      />
    </>
  );
  const footer = (
    <SubmitControls
      submission={submission}
      label={`Save ${formatCount(changes.length, 'change')}`}
      disabledReason={changes.length === 0 ? 'Nothing changed' : null}
      onPress={() =>
        submission.submit(submission.isUnresolved && changes.length === 0 ? submission.input : { members: changes })
      }
    />
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      subscription={subscription}
      toolbar={<SearchField label="Search by name" value={searchText} onChange={setSearchText} />}
      footer={footer}
    >
      <CardList
        header={header}
        sections={[{ items: matches }]}
        renderRow={renderCandidate}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            detail="Active pilots, students and instructors appear here."
          />
        }
      />
      <DiscardGuard isActive={changes.length > 0 && !submission.isSubmitting} />
    </Screen>
  );
}
