import { isAdmin, isInstructor, isInstructorOrStaff, isMaintainer, isStaff } from '@ramplight/domain';
import { AircraftDetailScreen } from '../screens/aircraft/AircraftDetailScreen';
import { AircraftHistoryScreen } from '../screens/aircraft/AircraftHistoryScreen';
import { AircraftListScreen } from '../screens/aircraft/AircraftListScreen';
import { EditAircraftScreen } from '../screens/aircraft/EditAircraftScreen';
import { FleetClassesScreen } from '../screens/aircraft/FleetClassesScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen';
import { CompleteSignInScreen } from '../screens/auth/CompleteSignInScreen';
import { ConfirmEmailScreen } from '../screens/auth/ConfirmEmailScreen';
import { RequestLinkScreen } from '../screens/auth/RequestLinkScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { EditUnavailabilityScreen } from '../screens/availability/EditUnavailabilityScreen';
import { WorkingHoursScreen } from '../screens/availability/WorkingHoursScreen';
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
import { UnverifiedItemsScreen } from '../screens/currency/UnverifiedItemsScreen';
import { DispatchScreen } from '../screens/dispatch/DispatchScreen';
import { FlightListScreen } from '../screens/dispatch/FlightListScreen';
import { LeftOpenScreen } from '../screens/dispatch/LeftOpenScreen';
import { RecordFlightScreen } from '../screens/dispatch/RecordFlightScreen';
import { ReplaceResourceScreen } from '../screens/dispatch/ReplaceResourceScreen';
import { RequestsScreen } from '../screens/dispatch/RequestsScreen';
import { SelfCheckOutScreen } from '../screens/dispatch/SelfCheckOutScreen';
import { WeatherClosureScreen } from '../screens/dispatch/WeatherClosureScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NotificationsScreen } from '../screens/home/NotificationsScreen';
import { ExportScreen } from '../screens/import/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { IdleStudentsScreen } from '../screens/instruction/IdleStudentsScreen';
import { LessonsScreen } from '../screens/instruction/LessonsScreen';
import { StudentScreen } from '../screens/instruction/StudentScreen';
import { DeletionRequestsScreen } from '../screens/members/DeletionRequestsScreen';
import { EditMemberScreen } from '../screens/members/EditMemberScreen';
import { InviteMembersScreen } from '../screens/members/InviteMembersScreen';
import { MemberDetailScreen } from '../screens/members/MemberDetailScreen';
import { MemberListScreen } from '../screens/members/MemberListScreen';
import { SelfDispatchersScreen } from '../screens/members/SelfDispatchersScreen';
import { ReportEntriesScreen } from '../screens/reports/ReportEntriesScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { BillingLinkScreen } from '../screens/settings/BillingLinkScreen';
import { CalendarFeedScreen } from '../screens/settings/CalendarFeedScreen';
import { EditRulesScreen } from '../screens/settings/EditRulesScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RulesScreen } from '../screens/settings/RulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/settings/SetupScreen';
import { UnsentFlightsScreen } from '../screens/settings/UnsentFlightsScreen';

// Every route of the app. `params` describes each parameter as a JSDoc type; a trailing "=" marks an optional one.

export const AUTH_ROUTES = {
  SignIn: { component: SignInScreen },
  RequestLink: { component: RequestLinkScreen, params: { kind: "'signIn'|'passwordReset'", email: 'string' } },
};

/** The screens that an e-mailed link opens, by link name. They get `params` as `link.parameters`. */
export const LINK_ROUTES = {
  invite: { component: AcceptInviteScreen, params: { token: 'string' } },
  'sign-in': { component: CompleteSignInScreen, params: { oobCode: 'string' } },
  'reset-password': { component: ResetPasswordScreen, params: { oobCode: 'string' } },
  'change-email': { component: ConfirmEmailScreen, params: { token: 'string' } },
};

const BOOK_TAB = { name: 'Book', icon: 'airplane-plus', component: BookFlightScreen };
const MORE_TAB = { name: 'More', icon: 'dots-horizontal', component: MoreScreen };

const HOME_TAB = { name: 'Home', icon: 'home-variant', component: HomeScreen };
const SCHEDULE_TAB = { name: 'Schedule', icon: 'calendar-month-outline', component: MyScheduleScreen };
const AIRCRAFT_TAB = { name: 'Aircraft', icon: 'airplane', component: AircraftListScreen };

const PILOT_TABS = [
  HOME_TAB,
  BOOK_TAB,
  SCHEDULE_TAB,
  { name: 'Currency', icon: 'shield-check', component: CurrencyScreen },
  MORE_TAB,
];

const MECHANIC_TABS = [HOME_TAB, BOOK_TAB, SCHEDULE_TAB, AIRCRAFT_TAB, MORE_TAB];

const STAFF_TABS = [
  { name: 'Dispatch', icon: 'chart-gantt', component: DispatchScreen },
  BOOK_TAB,
  AIRCRAFT_TAB,
  { name: 'People', icon: 'account-group', component: MemberListScreen },
  MORE_TAB,
];

const MEMBER_ROUTES = {
  ChooseTime: { component: BookFlightScreen, params: { movedBooking: 'Booking=', search: 'object=' } },
  Rebook: { component: RebookScreen, params: { bookingId: 'string' } },
  ConfirmBooking: {
    component: ConfirmBookingScreen,
    params: { draft: 'BookingDraft', movedBooking: 'Booking=', isFromGrid: 'boolean=', hadConflict: 'boolean=' },
  },
  WeeklySeries: { component: WeeklySeriesScreen, params: { draft: 'BookingDraft' } },
  BookingDetail: { component: BookingDetailScreen, params: { bookingId: 'string' } },
  SelfCheckOut: { component: SelfCheckOutScreen, params: { booking: 'Booking' } },
  Landings: {
    component: LandingsScreen,
    params: { memberId: 'string', status: '{ kind: string, label: string, landingClass: object }' },
  },
  Student: { component: StudentScreen, params: { memberId: 'string' } },
  Lessons: { component: LessonsScreen, params: { memberId: 'string' } },
  Notifications: { component: NotificationsScreen },
  Settings: { component: SettingsScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
  CalendarFeed: { component: CalendarFeedScreen },
  Rules: { component: RulesScreen },
  Privacy: { component: PrivacyScreen },
};

const INSTRUCTOR_AND_STAFF_ROUTES = {
  Students: { component: StudentsScreen },
  IdleStudents: { component: IdleStudentsScreen, params: { isWholeSchool: 'boolean' } },
  WorkingHours: { component: WorkingHoursScreen, params: { memberId: 'string' } },
  UnverifiedItems: { component: UnverifiedItemsScreen },
  MemberCurrency: { component: CurrencyScreen, params: { memberId: 'string' } },
};

const AVAILABILITY_ROUTES = {
  Availability: { component: AvailabilityScreen, params: { memberId: 'string=', aircraftId: 'string=' } },
  EditUnavailability: {
    component: EditUnavailabilityScreen,
    params: { memberId: '?string', aircraftId: '?string', unavailability: 'Unavailability=' },
  },
};

const MAINTAINER_ROUTES = {
  Currency: { component: CurrencyScreen },
  AircraftDetail: { component: AircraftDetailScreen, params: { aircraftId: 'string' } },
  AircraftHistory: { component: AircraftHistoryScreen, params: { aircraftId: 'string' } },
};

const STAFF_ROUTES = {
  Home: { component: HomeScreen },
  Schedule: { component: MyScheduleScreen },
  MemberDetail: { component: MemberDetailScreen, params: { memberId: 'string' } },
  Requests: { component: RequestsScreen },
  Announcements: { component: AnnouncementsScreen },
  FlightList: { component: FlightListScreen, params: { kind: "'out'|'scheduled'", date: 'string=' } },
  LeftOpen: { component: LeftOpenScreen },
  RecordFlight: {
    component: RecordFlightScreen,
    params: { booking: 'Booking=', aircraftId: 'string=', gap: 'HobbsGap=' },
  },
  ReplaceResource: {
    component: ReplaceResourceScreen,
    params: { aircraftId: 'string=', instructorId: 'string=', bookingIds: 'string[]=' },
  },
  WeatherClosure: { component: WeatherClosureScreen, params: { date: 'string=' } },
};

const ADMIN_ROUTES = {
  Setup: { component: SetupScreen },
  EditAircraft: { component: EditAircraftScreen, params: { aircraftId: 'string=' } },
  FleetClasses: { component: FleetClassesScreen },
  EditMember: { component: EditMemberScreen, params: { member: 'Member=' } },
  InviteMembers: { component: InviteMembersScreen, params: { memberIds: 'string[]=' } },
  SelfDispatchers: { component: SelfDispatchersScreen },
  DeletionRequests: { component: DeletionRequestsScreen },
  CurrencyDefinitions: { component: CurrencyDefinitionsScreen },
  EditRules: { component: EditRulesScreen },
  BillingLink: { component: BillingLinkScreen },
  UnsentFlights: { component: UnsentFlightsScreen },
  Import: { component: ImportScreen, params: { kind: 'string=' } },
  Export: { component: ExportScreen },
  Reports: { component: ReportsScreen },
  ReportEntries: {
    component: ReportEntriesScreen,
    params: { title: 'string', dateRange: '{ firstDate, lastDate }', filter: '{ figure }' },
  },
};

export function listTabs(member) {
  if (isStaff(member)) {
    return STAFF_TABS;
  }
  return member.canMaintain ? MECHANIC_TABS : PILOT_TABS;
}

/** Returns the routes that `member` can open above the route `Tabs`. */
export function getStackRoutes(member) {
  return {
    ...MEMBER_ROUTES,
    ...(isInstructorOrStaff(member) && INSTRUCTOR_AND_STAFF_ROUTES),
    ...((isInstructor(member) || isMaintainer(member)) && AVAILABILITY_ROUTES),
    ...(isMaintainer(member) && MAINTAINER_ROUTES),
    ...(isStaff(member) && STAFF_ROUTES),
    ...(isAdmin(member) && ADMIN_ROUTES),
  };
}
