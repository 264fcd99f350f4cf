import { Platform } from 'react-native';
import { useServices, useShowMessage } from '../../hooks/useServices';
import { Button, Card, Hint, Notice, Text } from '../ui';

/** The address of a calendar feed, with the ways to subscribe to it. Android's calendar opens no such address itself. */
export function CalendarLinkCard({ url }) {
  const { links } = useServices().device;
  const showMessage = useShowMessage();
  const canSubscribe = Platform.OS === 'ios';
  const handleSubscribe = () =>
    links.openUrl(url.replace(/^https?/, 'webcal')).catch(() => showMessage("Your calendar couldn't be opened."));

  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          Your link
        </Text>
        <Text selectable variant="detail" color="primary">
          {url}
        </Text>
        <Hint>In Google Calendar or Outlook on the web, add a calendar “From URL” and paste it.</Hint>
      </Card>
      {canSubscribe && <Button icon="calendar-plus" label="Subscribe in Calendar" onPress={handleSubscribe} />}
      <Button
        variant={canSubscribe ? 'outlined' : 'action'}
        icon="share-variant-outline"
        label="Copy or share the link"
        onPress={() => links.shareUrl(url)}
      />
      <Notice
        tone="warning"
        icon="lock-outline"
        title="Keep it private"
        detail="Anyone who has it can see your bookings. It is shown only now."
      />
    </>
  );
}
