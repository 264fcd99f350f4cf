import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/useSession';
import { getStackRoutes } from './routes';
import { renderStagedRoute, STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function MemberNavigator() {
  const { member } = useSession();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(getStackRoutes(member)).map(([name, { getComponent }]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} layout={renderStagedRoute} />
      ))}
    </Stack.Navigator>
  );
}
