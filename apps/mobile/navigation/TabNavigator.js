import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsTablet } from '../hooks/useIsTablet';
import { useSession } from '../hooks/useSession';
import { listTabs } from './routes';
import { SessionEffects } from './SessionEffects';
import { renderStagedRoute } from './stackOptions';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { member } = useSession();
  const tabs = listTabs(member);
  const isRail = useIsTablet();
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
        tabBar={({ state, navigation }) => (
          <TabBar tabs={tabs} isRail={isRail} selectedIndex={state.index} onSelect={navigation.navigate} />
        )}
      >
        {tabs.map(({ name, getComponent }, index) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            layout={index > 0 ? renderStagedRoute : undefined}
          />
        ))}
      </Tabs.Navigator>
      <SessionEffects />
    </>
  );
}
