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
// Metro inlines each import where it is used, so `getComponent` loads a screen's modules when it first opens.

export const AUTH_ROUTES = {
  SignIn: { getComponent: () => SignInScreen },
  RequestLink: { getComponent: () => RequestLinkScreen, params: { kind: "'signIn'|'passwordReset'", email: 'string' } },
};

/** The screens that an e-mailed link opens, by link name. They get `params` as `link.parameters`. */
export const LINK_ROUTES = {
  invite: { getComponent: () => AcceptInviteScreen, params: { token: 'string' } },
  'sign-in': { getComponent: () => CompleteSignInScreen, params: { oobCode: 'string' } },
  'reset-password': { getComponent: () => ResetPasswordScreen, params: { oobCode: 'string' } },
  'change-email': { getComponent: () => ConfirmEmailScreen, params: { token: 'string' } },
};

const BOOK_TAB = { name: 'Book', icon: 'airplane-plus', getComponent: () => BookFlightScreen };
const MORE_TAB = { name: 'More', icon: 'dots-horizontal', getComponent: () => MoreScreen };

const HOME_TAB = { name: 'Home', icon: 'home-variant', getComponent: () => HomeScreen };
const SCHEDULE_TAB = { name: 'Schedule', icon: 'calendar-month-outline', getComponent: () => MyScheduleScreen };
const AIRCRAFT_TAB = { name: 'Aircraft', icon: 'airplane', getComponent: () => AircraftListScreen };

const PILOT_TABS = [
  HOME_TAB,
  BOOK_TAB,
  SCHEDULE_TAB,
  { name: 'Currency', icon: 'shield-check', getComponent: () => CurrencyScreen },
  MORE_TAB,
];

const MECHANIC_TABS = [HOME_TAB, BOOK_TAB, SCHEDULE_TAB, AIRCRAFT_TAB, MORE_TAB];

const STAFF_TABS = [
  { name: 'Dispatch', icon: 'chart-gantt', getComponent: () => DispatchScreen },
  BOOK_TAB,
  AIRCRAFT_TAB,
  { name: 'People', icon: 'account-group', getComponent: () => MemberListScreen },
  MORE_TAB,
];

const MEMBER_ROUTES = {
  ChooseTime: { getComponent: () => BookFlightScreen, params: { movedBooking: 'Booking=', search: 'object=' } },
  Rebook: { getComponent: () => RebookScreen, params: { bookingId: 'string' } },
  ConfirmBooking: {
    getComponent: () => ConfirmBookingScreen,
    params: { draft: 'BookingDraft', movedBooking: 'Booking=', isFromGrid: 'boolean=', hadConflict: 'boolean=' },
  },
  WeeklySeries: { getComponent: () => WeeklySeriesScreen, params: { draft: 'BookingDraft' } },
  BookingDetail: { getComponent: () => BookingDetailScreen, params: { bookingId: 'string' } },
  SelfCheckOut: { getComponent: () => SelfCheckOutScreen, params: { booking: 'Booking' } },
  Landings: {
    getComponent: () => LandingsScreen,
    params: { memberId: 'string', status: '{ kind: string, label: string, landingClass: object }' },
  },
  Student: { getComponent: () => StudentScreen, params: { memberId: 'string' } },
  Lessons: { getComponent: () => LessonsScreen, params: { memberId: 'string' } },
  Notifications: { getComponent: () => NotificationsScreen },
  Settings: { getComponent: () => SettingsScreen },
  NotificationSettings: { getComponent: () => NotificationSettingsScreen },
  CalendarFeed: { getComponent: () => CalendarFeedScreen },
  Rules: { getComponent: () => RulesScreen },
  Privacy: { getComponent: () => PrivacyScreen },
};

const INSTRUCTOR_AND_STAFF_ROUTES = {
  Students: { getComponent: () => StudentsScreen },
  IdleStudents: { getComponent: () => IdleStudentsScreen, params: { isWholeSchool: 'boolean' } },
  WorkingHours: { getComponent: () => WorkingHoursScreen, params: { memberId: 'string' } },
  UnverifiedItems: { getComponent: () => UnverifiedItemsScreen },
  MemberCurrency: { getComponent: () => CurrencyScreen, params: { memberId: 'string' } },
};

const AVAILABILITY_ROUTES = {
  Availability: { getComponent: () => AvailabilityScreen, params: { memberId: 'string=', aircraftId: 'string=' } },
  EditUnavailability: {
    getComponent: () => EditUnavailabilityScreen,
    params: { memberId: '?string', aircraftId: '?string', unavailability: 'Unavailability=' },
  },
};

const MAINTAINER_ROUTES = {
  Currency: { getComponent: () => CurrencyScreen },
  AircraftDetail: { getComponent: () => AircraftDetailScreen, params: { aircraftId: 'string' } },
  AircraftHistory: { getComponent: () => AircraftHistoryScreen, params: { aircraftId: 'string' } },
};

const STAFF_ROUTES = {
  Home: { getComponent: () => HomeScreen },
  Schedule: { getComponent: () => MyScheduleScreen },
  MemberDetail: { getComponent: () => MemberDetailScreen, params: { memberId: 'string' } },
  Requests: { getComponent: () => RequestsScreen },
  Announcements: { getComponent: () => AnnouncementsScreen },
  FlightList: { getComponent: () => FlightListScreen, params: { kind: "'out'|'scheduled'", date: 'string=' } },
  LeftOpen: { getComponent: () => LeftOpenScreen },
  RecordFlight: {
    getComponent: () => RecordFlightScreen,
    params: { booking: 'Booking=', aircraftId: 'string=', gap: 'HobbsGap=' },
  },
  ReplaceResource: {
    getComponent: () => ReplaceResourceScreen,
    params: { aircraftId: 'string=', instructorId: 'string=', bookingIds: 'string[]=' },
  },
  WeatherClosure: { getComponent: () => WeatherClosureScreen, params: { date: 'string=' } },
};

const ADMIN_ROUTES = {
  Setup: { getComponent: () => SetupScreen },
  EditAircraft: { getComponent: () => EditAircraftScreen, params: { aircraftId: 'string=' } },
  FleetClasses: { getComponent: () => FleetClassesScreen },
  EditMember: { getComponent: () => EditMemberScreen, params: { member: 'Member=' } },
  InviteMembers: { getComponent: () => InviteMembersScreen, params: { memberIds: 'string[]=' } },
  SelfDispatchers: { getComponent: () => SelfDispatchersScreen },
  DeletionRequests: { getComponent: () => DeletionRequestsScreen },
  CurrencyDefinitions: { getComponent: () => CurrencyDefinitionsScreen },
  EditRules: { getComponent: () => EditRulesScreen },
  BillingLink: { getComponent: () => BillingLinkScreen },
  UnsentFlights: { getComponent: () => UnsentFlightsScreen },
  Import: { getComponent: () => ImportScreen, params: { kind: 'string=' } },
  Export: { getComponent: () => ExportScreen },
  Reports: { getComponent: () => ReportsScreen },
  ReportEntries: {
    getComponent: () => ReportEntriesScreen,
    params: {
      title: 'string',
      dateRange: '{ firstDate, lastDate }',
      filter: '{ figure, memberId=, aircraftId=, instructorId=, cancelReason= }',
    },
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
