import { isStaff } from '@ramplight/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSession } from '../hooks/useSession';
import { AircraftListScreen } from '../screens/aircraft/AircraftListScreen';
import { BookFlightScreen } from '../screens/booking/BookFlightScreen';
import { MyScheduleScreen } from '../screens/booking/MyScheduleScreen';
import { CurrencyScreen } from '../screens/currency/CurrencyScreen';
import { DispatchScreen } from '../screens/dispatch/DispatchScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PeopleScreen } from '../screens/members/PeopleScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { SessionEffects } from './SessionEffects';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const BOOK_TAB = { name: 'Book', icon: 'airplane-plus', component: BookFlightScreen };
const MORE_TAB = { name: 'More', icon: 'dots-horizontal', component: MoreScreen };

const PILOT_TABS = [
  { name: 'Home', icon: 'home-variant', component: HomeScreen },
  BOOK_TAB,
  { name: 'Schedule', icon: 'calendar-month-outline', component: MyScheduleScreen },
  { name: 'Currency', icon: 'shield-check', component: CurrencyScreen },
  MORE_TAB,
];

const STAFF_TABS = [
  { name: 'Dispatch', icon: 'chart-gantt', component: DispatchScreen },
  BOOK_TAB,
  { name: 'Aircraft', icon: 'airplane', component: AircraftListScreen },
  { name: 'People', icon: 'account-group', component: PeopleScreen },
  MORE_TAB,
];

export function TabNavigator() {
  const { member } = useSession();
  const tabs = isStaff(member) ? STAFF_TABS : PILOT_TABS;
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
