import { isAdmin, isInstructor, isStaff } from '@ramplight/domain';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { Avatar, Card, ListRow, MenuRow, Screen, Section } from '../../components/ui';
import { useSessionStore } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { joinParts, ROLE_LABELS } from '../../lib/text/commonText';

/** Returns [title, rows] for each section that the member's role has. A row is [icon, title, routeName, params]. */
function listSections(member, organization) {
  const availabilityRow = ['calendar-remove-outline', 'My availability', 'Availability', { memberId: member.id }];
  const verificationRow = ['shield-search', 'Items to verify', 'UnverifiedItems'];
  return [
    isInstructor(member) && [
      'Instructing',
      [
        ['account-school-outline', 'Students and pilots', 'Students'],
        availabilityRow,
        ...(isStaff(member) ? [] : [verificationRow]),
      ],
    ],
    !isStaff(member) && member.canMaintain && ['My flying', [['shield-check-outline', 'My currency', 'Currency']]],
    isStaff(member) && [
      'My flying',
      [
        ['home-variant-outline', 'Home', 'Home'],
        ['calendar-month-outline', 'My schedule', 'Schedule'],
        ['shield-check-outline', 'My currency', 'Currency'],
        ['bell-outline', 'Notifications', 'Notifications'],
      ],
    ],
    isStaff(member) && [
      'Front desk',
      [
        // Requests from before approval was turned off are in Need attention.
        ...(organization.requiresApproval ? [['calendar-question', 'Requests to approve', 'Requests']] : []),
        verificationRow,
        ['calendar-question-outline', 'Students with nothing booked', 'IdleStudents', { isWholeSchool: true }],
        ['weather-pouring', 'Weather closure', 'WeatherClosure'],
        ['bullhorn-outline', 'Announcements', 'Announcements'],
      ],
    ],
    isAdmin(member) && [
      'Organization',
      [
        ['chart-bar', 'Reports', 'Reports'],
        ['clipboard-text-outline', 'Rules', 'EditRules'],
        ['receipt-text-outline', 'Billing link', 'BillingLink'],
        ['file-document-outline', 'Currency items', 'CurrencyDefinitions'],
        ['file-upload-outline', 'Import', 'Import'],
        ['file-download-outline', 'Export', 'Export'],
        ['account-remove-outline', 'Deletion requests', 'DeletionRequests'],
      ],
    ],
  ].filter(Boolean);
}

export function MoreScreen({ navigation }) {
  const { organization, member, memberships } = useSession();
  const selectOrganization = useSessionStore((state) => state.selectOrganization);

  return (
    <Screen title="More">
      <Card isList>
        <ListRow
          leading={<Avatar fullName={member.fullName} size={52} />}
          title={member.fullName}
          titleVariant="heading"
          detail={joinParts(ROLE_LABELS[member.role], organization.name)}
        />
        {memberships.length > 1 && (
          <MenuRow icon="swap-horizontal" title="Switch organization" onPress={() => selectOrganization(null)} />
        )}
        <MenuRow
          icon="notebook-outline"
          title="My record"
          onPress={() => navigation.navigate('Student', { memberId: member.id })}
        />
        <MenuRow icon="cog-outline" title="Settings" onPress={() => navigation.navigate('Settings')} />
      </Card>
      {listSections(member, organization).map(([sectionTitle, rows]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          <Card isList>
            {rows.map(([icon, title, routeName, params]) => (
              <MenuRow key={title} icon={icon} title={title} onPress={() => navigation.navigate(routeName, params)} />
            ))}
          </Card>
        </Section>
      ))}
      <SignOutButton />
    </Screen>
  );
}
