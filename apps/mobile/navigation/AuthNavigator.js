import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RequestLinkScreen } from '../screens/auth/RequestLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { NavigationRoot } from './NavigationRoot';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestLink" component={RequestLinkScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
