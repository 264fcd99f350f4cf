import { STUDENT_RECORD_DEFAULTS } from '@ramplight/domain';
import { View } from 'react-native';
import { PrivilegeChips } from '../../components/currency/PrivilegeChips';
import { CurrencyChips } from '../../components/instruction/CurrencyChips';
import { PhoneSharingSwitch } from '../../components/instruction/PhoneSharing';
import { SHOWN_LESSON_COUNT, StudentProgress } from '../../components/instruction/StudentProgress';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  PendingContent,
  PendingScreen,
  Screen,
  Section,
} from '../../components/ui';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFindTime } from '../../hooks/useFindTime';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getLessonsQuery, getStudentRecordQuery } from '../../lib/api/instruction';
import { getProfileQuery } from '../../lib/api/members';
import { joinParts } from '../../lib/text/commonText';
import { getRoleLabel } from '../../lib/text/memberText';
import { getFirstName } from '../../lib/text/nameText';

/** What `params.memberId` has flown here, with their lessons and currency. They see the same as their instructors. */
export function StudentScreen({ navigation, route }) {
  const { memberId } = route.params;
  const { member } = useSession();
  const callPhone = useCallPhone();
  const findTime = useFindTime();
  const openTarget = useOpenTarget();
  const subscription = useSubscription({ profile: getProfileQuery(memberId) });
  const progress = useSubscription({
    record: getStudentRecordQuery(memberId),
    lessons: getLessonsQuery(memberId, SHOWN_LESSON_COUNT + 1),
  });
  const isOwn = memberId === member.id;
  const title = isOwn ? 'My record' : 'Hours and lessons';

  if (!subscription.data) {
    return <PendingScreen title={title} source={subscription} shape="hero" />;
  }

  const { profile } = subscription.data;
  const firstName = getFirstName(profile.fullName);
  const record = progress.data?.record ?? STUDENT_RECORD_DEFAULTS;
  const openCurrency = () =>
    isOwn ? openTarget({ type: 'currency' }) : navigation.navigate('MemberCurrency', { memberId }, { pop: true });

  function renderProgress() {
    if (progress.error?.code === 'forbidden') {
      return (
        <Notice
          tone="neutral"
          icon="lock-outline"
          title={`You haven't flown with ${firstName}`}
          detail="Their hours and lesson notes open once you have a lesson together."
        />
      );
    }
    return progress.data ? (
      <StudentProgress memberId={memberId} record={record} lessons={progress.data.lessons} />
    ) : (
      <PendingContent source={progress} shape="rows" isCompact />
    );
  }

  return (
    <Screen
      title={title}
      subscription={subscription}
      footer={
        profile.active && (
          <Button
            requiresConnection
            icon="calendar-search"
            label={isOwn ? 'Find a time' : `Find a time with ${firstName}`}
            onPress={() => findTime(memberId)}
          />
        )
      }
    >
      <Card isList>
        <View>
          <ListRow
            leading={<Avatar fullName={profile.fullName} size={44} />}
            title={profile.fullName}
            detail={joinParts(getRoleLabel(profile), record.lessonCounts[member.id] > 0 && 'flies with you')}
            trailing={
              record.phone &&
              !isOwn && <IconButton icon="phone" label={`Call ${firstName}`} onPress={() => callPhone(record.phone)} />
            }
          />
          <CurrencyChips profile={profile} />
        </View>
      </Card>
      {renderProgress()}
      <Section title="Currency" action={{ label: 'Open', accessibilityLabel: 'Open currency', onPress: openCurrency }}>
        <PrivilegeChips profile={profile} />
      </Section>
      {isOwn && (
        <Card isList>
          <PhoneSharingSwitch />
        </Card>
      )}
    </Screen>
  );
}
