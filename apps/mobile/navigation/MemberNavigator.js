import { isAdmin, isInstructorOrStaff, isStaff } from '@ramplight/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/useSession';
import { AircraftDetailScreen } from '../screens/aircraft/AircraftDetailScreen';
import { WeeklySeriesScreen } from '../screens/booking/WeeklySeriesScreen';
import { BookingDetailScreen } from '../screens/booking/BookingDetailScreen';
import { LandingsScreen } from '../screens/currency/LandingsScreen';
import { NotificationsScreen } from '../screens/home/NotificationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { RulesScreen } from '../screens/settings/RulesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { StudentsScreen } from '../screens/currency/StudentsScreen';
import { CurrencyScreen } from '../screens/currency/CurrencyScreen';
import { EditUnavailabilityScreen } from '../screens/availability/EditUnavailabilityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyScheduleScreen } from '../screens/booking/MyScheduleScreen';
import { MemberDetailScreen } from '../screens/members/MemberDetailScreen';
import { RequestsScreen } from '../screens/dispatch/RequestsScreen';
import { RepairScheduleScreen } from '../screens/dispatch/RepairScheduleScreen';
import { WeatherClosureScreen } from '../screens/dispatch/WeatherClosureScreen';
import { SetupScreen } from '../screens/settings/SetupScreen';
import { EditAircraftScreen } from '../screens/aircraft/EditAircraftScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { BookFlightScreen } from '../screens/booking/BookFlightScreen';
import { ConfirmBookingScreen } from '../screens/booking/ConfirmBookingScreen';
import { RebookScreen } from '../screens/booking/RebookScreen';
import { CurrencyDefinitionsScreen } from '../screens/currency/CurrencyDefinitionsScreen';
import { BillingLinkScreen } from '../screens/settings/BillingLinkScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ExportScreen } from '../screens/import/ExportScreen';
import { DeletionRequestsScreen } from '../screens/members/DeletionRequestsScreen';
import { EditMemberScreen } from '../screens/members/EditMemberScreen';
import { InviteMembersScreen } from '../screens/members/InviteMembersScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { EditRulesScreen } from '../screens/settings/EditRulesScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const MEMBER_SCREENS = {
  Tabs: TabNavigator,
  ChooseTime: BookFlightScreen,
  Rebook: RebookScreen,
  ConfirmBooking: ConfirmBookingScreen,
  WeeklySeries: WeeklySeriesScreen,
  BookingDetail: BookingDetailScreen,
  Landings: LandingsScreen,
  Notifications: NotificationsScreen,
  Settings: SettingsScreen,
  NotificationSettings: NotificationSettingsScreen,
  Rules: RulesScreen,
  Privacy: PrivacyScreen,
};

const INSTRUCTOR_AND_STAFF_SCREENS = {
  Students: StudentsScreen,
  MemberCurrency: CurrencyScreen,
  Availability: AvailabilityScreen,
  EditUnavailability: EditUnavailabilityScreen,
};

const STAFF_SCREENS = {
  Home: HomeScreen,
  Schedule: MyScheduleScreen,
  Currency: CurrencyScreen,
  AircraftDetail: AircraftDetailScreen,
  MemberDetail: MemberDetailScreen,
  Requests: RequestsScreen,
  RepairSchedule: RepairScheduleScreen,
  WeatherClosure: WeatherClosureScreen,
};

const ADMIN_SCREENS = {
  Setup: SetupScreen,
  EditAircraft: EditAircraftScreen,
  EditMember: EditMemberScreen,
  InviteMembers: InviteMembersScreen,
  DeletionRequests: DeletionRequestsScreen,
  CurrencyDefinitions: CurrencyDefinitionsScreen,
  EditRules: EditRulesScreen,
  BillingLink: BillingLinkScreen,
  Import: ImportScreen,
  Export: ExportScreen,
  Reports: ReportsScreen,
};

export function MemberNavigator() {
  const { member } = useSession();
  const screens = {
    ...MEMBER_SCREENS,
    ...(isInstructorOrStaff(member) && INSTRUCTOR_AND_STAFF_SCREENS),
    ...(isStaff(member) && STAFF_SCREENS),
    ...(isAdmin(member) && ADMIN_SCREENS),
  };
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
