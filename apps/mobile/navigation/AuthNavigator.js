import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationRoot } from './NavigationRoot';
import { AUTH_ROUTES } from './routes';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {Object.entries(AUTH_ROUTES).map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
