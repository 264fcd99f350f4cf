import { PRIVACY_TOPICS } from '@ramplight/domain';
import { FormerMemberships } from '../../components/auth/FormerMemberships';
import { DeletionRow } from '../../components/settings/DeletionRow';
import { Card, Icon, Row, Screen, Text } from '../../components/ui';
import { useSessionStore } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getMembershipsQuery } from '../../lib/api/organizations';

const TOPIC_ICONS = {
  collection: 'card-account-details-outline',
  access: 'eye-outline',
  sharing: 'receipt-text-outline',
  protection: 'lock-outline',
  deletion: 'trash-can-outline',
};

export function PrivacyScreen() {
  const { organization, member } = useSession();
  const userId = useSessionStore((state) => state.user?.id);
  const memberships = useSubscription({ list: getMembershipsQuery(userId) }).data?.list ?? [];
  return (
    <Screen title="Privacy">
      {Object.entries(PRIVACY_TOPICS).map(([topic, { title, detail }]) => (
        <Card key={topic}>
          <Row>
            <Icon name={TOPIC_ICONS[topic]} color="primary" />
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
          </Row>
          <Text color="onSurfaceVariant">{detail}</Text>
        </Card>
      ))}
      <Card isList>
        <DeletionRow orgId={organization.id} organizationName={organization.name} memberId={member.id} />
      </Card>
      <FormerMemberships memberships={memberships.filter(({ active }) => !active)} />
    </Screen>
  );
}
