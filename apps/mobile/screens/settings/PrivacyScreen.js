import { DeletionRow } from '../../components/settings/DeletionRow';
import { Card, Icon, Row, Screen, Text } from '../../components/ui';

const TOPICS = [
  {
    icon: 'card-account-details-outline',
    title: 'What is collected',
    detail:
      'Your name, e-mail address, phone number and account number; your bookings, flights and lesson notes; and your medical class and dates, flight reviews, landings and endorsements.',
  },
  {
    icon: 'eye-outline',
    title: 'Who sees it',
    detail:
      "Dispatchers and admins see all of it. Instructors see your name, your currency, the lessons they teach, and that you are on hold, but not why. Those who teach you also see your hours and lesson notes, and your phone number if you share it. Other pilots and mechanics see only that a time is taken, and instructors' names.",
  },
  {
    icon: 'receipt-text-outline',
    title: 'What is shared',
    detail:
      "After each flight, your account number, the rate code, and the flight and instructor time go to your operator's billing provider. Google Firebase stores the data, and your operator's mail provider delivers e-mails.",
  },
  {
    icon: 'lock-outline',
    title: 'How it is protected',
    detail:
      'Everything is encrypted in transit. This phone keeps a copy of your schedule and currency for offline use, until you sign out. For an instructor that includes the names and currency of their next students, and the latest notes on those of today. Key instructions stay only until check-in.',
  },
  {
    icon: 'trash-can-outline',
    title: 'Deleting your data',
    detail:
      'Choose "Request data deletion" in Settings. Completed flights and your account number stay for billing and audit, without your name.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {TOPICS.map(({ icon, title, detail }) => (
        <Card key={title}>
          <Row>
            <Icon name={icon} color="primary" />
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
          </Row>
          <Text color="onSurfaceVariant">{detail}</Text>
        </Card>
      ))}
      <Card isList>
        <DeletionRow />
      </Card>
    </Screen>
  );
}
