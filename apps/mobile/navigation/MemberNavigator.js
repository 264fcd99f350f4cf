import { isAdmin, isInstructorOrStaff, isStaff } from '@ramplight/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/useSession';
import { AircraftDetailScreen } from '../screens/aircraft/AircraftDetailScreen';
import { EditAircraftScreen } from '../screens/aircraft/EditAircraftScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { EditUnavailabilityScreen } from '../screens/availability/EditUnavailabilityScreen';
import { BookFlightScreen } from '../screens/booking/BookFlightScreen';
import { BookingDetailScreen } from '../screens/booking/BookingDetailScreen';
import { ConfirmBookingScreen } from '../screens/booking/ConfirmBookingScreen';
import { MyScheduleScreen } from '../screens/booking/MyScheduleScreen';
import { RebookScreen } from '../screens/booking/RebookScreen';
import { WeeklySeriesScreen } from '../screens/booking/WeeklySeriesScreen';
import { CurrencyDefinitionsScreen } from '../screens/currency/CurrencyDefinitionsScreen';
import { CurrencyScreen } from '../screens/currency/CurrencyScreen';
import { LandingsScreen } from '../screens/currency/LandingsScreen';
import { StudentsScreen } from '../screens/currency/StudentsScreen';
import { RepairScheduleScreen } from '../screens/dispatch/RepairScheduleScreen';
import { RequestsScreen } from '../screens/dispatch/RequestsScreen';
import { WeatherClosureScreen } from '../screens/dispatch/WeatherClosureScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NotificationsScreen } from '../screens/home/NotificationsScreen';
import { ExportScreen } from '../screens/import/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { DeletionRequestsScreen } from '../screens/members/DeletionRequestsScreen';
import { EditMemberScreen } from '../screens/members/EditMemberScreen';
import { InviteMembersScreen } from '../screens/members/InviteMembersScreen';
import { MemberDetailScreen } from '../screens/members/MemberDetailScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { BillingLinkScreen } from '../screens/settings/BillingLinkScreen';
import { EditRulesScreen } from '../screens/settings/EditRulesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RulesScreen } from '../screens/settings/RulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/settings/SetupScreen';
import { STACK_OPTIONS } from './stackOptions';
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
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
