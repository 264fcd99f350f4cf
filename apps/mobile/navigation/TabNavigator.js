import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSession } from '../hooks/useSession';
import { listTabs } from './routes';
import { SessionEffects } from './SessionEffects';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { member } = useSession();
  const tabs = listTabs(member);
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar tabs={tabs} selectedIndex={state.index} onSelect={navigation.navigate} />
        )}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <SessionEffects />
    </>
  );
}
