import { ImportSteps } from '../../components/settings/ImportSteps';
import { Button, Card, Icon, IconTile, ListRow, PendingScreen, ProgressBar, Screen, Text } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useSetupSteps } from '../../hooks/useSetupSteps';

export function SetupScreen({ navigation }) {
  const { organization } = useSession();
  const subscription = useSetupSteps();
  if (!subscription.data) {
    return <PendingScreen title="Setup" source={subscription} />;
  }

  const steps = subscription.data;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const isComplete = doneCount === steps.length;

  return (
    <Screen title="Setup" footer={isComplete && <Button label="Open the board" onPress={navigation.goBack} />}>
      <Text role="heading" variant="subtitle">
        {isComplete ? `${organization.name} is ready to fly` : `Get ${organization.name} flying`}
      </Text>
      <ProgressBar tone="success" fraction={doneCount / steps.length} />
      <Card isList>
        {steps.map(({ routeName, icon, title, detail, isDone }) => (
          <ListRow
            key={routeName}
            leading={<IconTile icon={isDone ? 'check' : icon} tone={isDone ? 'success' : 'primary'} />}
            title={title}
            detail={isDone ? 'Done' : detail}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Card>
      <ImportSteps />
    </Screen>
  );
}
