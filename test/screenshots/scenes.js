import { DAY_MS } from '@ramplight/domain';

// A scene is a role and the steps that lead from its first screen.

const tapTab = (name) => (app) => app.tapTab(name);
const tapButton = (name) => (app) => app.tapButton(name);
const tapFirstButton = (name) => (app) => app.tapFirstButton(name);
const openFromMore = (name) => [tapTab('More'), tapButton(name)];
const chooseDay = (dayOffset) => (app) => app.getControl('radiogroup', 'Date').getByRole('radio').nth(dayOffset).tap();

const IMPORT_FILE = [
  'Customer,E-mail,Role,Account No.,Medical expires,Notes',
  'Ingrid Solheim,ingrid@example.com,Renter,20231,03/31/2029,',
  'Omar Farouk,omar@example.com,Student,20231,,',
  'Beth Calloway,beth.calloway@,CFI,20233,11/30/2028,',
  'Lee Kim,student@example.com,Student,20234,,',
].join('\n');

async function fillReadings(app) {
  const [hobbsOut, tachOut] = (await app.getText(/out at Hobbs/).textContent()).match(/\d+\.\d/g).map(Number);
  await app.fillField('Hobbs in', (hobbsOut + 1.5).toFixed(1));
  await app.fillField('Tach in', (tachOut + 1.2).toFixed(1));
}

const chooseOption = (name) => (app) => app.chooseOption(name);
const ANY_SOLO = [
  tapButton(/^Aircraft:/),
  chooseOption('Any aircraft'),
  tapButton(/^Instructor:/),
  chooseOption('None (solo)'),
];
const GRID = [tapTab('Book'), chooseDay(3), ...ANY_SOLO];
const CONFIRM = [...GRID, tapFirstButton(/^Book N/)];
const DETAIL = [tapTab('Schedule'), tapFirstButton(/10:00 AM – 12:00 PM N172SP · Dana/)];
const STUDENT_CURRENCY = [...openFromMore('Students and pilots'), tapButton(/^Lee Kim/)];
const STUDENT = [...STUDENT_CURRENCY, tapButton('Hours and lessons')];
const WORKING_HOURS = [...openFromMore('My availability'), tapButton(/^Working hours/)];
const CLOSURE = [tapButton('Next day'), tapButton('Board menu'), tapButton('Weather closure')];
const ATTENTION = tapButton(/^\d+ Need attention/);
const MECHANIC_AIRCRAFT = [tapTab('Aircraft'), tapButton(/^N172SP/)];
const findPerson = (name) => [
  tapTab('People'),
  (app) => app.getControl('textbox', /^Search/).fill(name),
  tapButton(new RegExp(`^${name}`)),
];
const SETTINGS = openFromMore('Settings');
const AIRCRAFT = [tapTab('Aircraft'), tapButton(/^N734QD/)];
const REPAIR = [tapTab('Aircraft'), tapButton(/^N172SP/), tapButton('Move bookings'), tapButton(/^In a week/)];
const MEMBER = [tapTab('People'), tapButton(/^Alex Novak/)];
const BOARD_BOOKING = [tapButton('Next day'), tapButton(/^Maya Chen, N172SP, 10:00/)];
const OUT_BOOKING = [tapButton(/^Tom Brooks.*Checked out/)];
const IMPORT_COLUMNS = [...openFromMore('Import'), (app) => app.pickCsvFile(IMPORT_FILE)];

const importFile = (tabName, lines) => [
  ...openFromMore('Import'),
  tapTab(tabName),
  (app) => app.pickCsvFile(lines.join('\n')),
];
const IMPORT_DATE = new Date(Date.now() + 150 * DAY_MS).toISOString().slice(0, 10);
const IMPORT_AIRCRAFT = importFile('Aircraft', [
  'Tail number,Make,Model,Rate code,Hobbs,Tach,Last annual',
  'N61RL,Diamond,DA40,DA40,812.4,790.1,2026-09-14',
  'N62RL,Diamond,DA40,DA40,1204.0,1150.6,2026-11-02',
]);
const IMPORT_BOOKINGS = [
  ...importFile('Bookings', [
    'Date,Start,End,Aircraft,Customer,CFI',
    `${IMPORT_DATE},8:00 AM,9:45 AM,N172SP,Lee Kim,D. Ortiz`,
    `${IMPORT_DATE},9:45 AM,11:30 AM,N172SP,Maya Chen,D. Ortiz`,
    `${IMPORT_DATE},1:15 PM,3:00 PM,N734QD,Maya Chen,`,
    `${IMPORT_DATE},2:00 PM,4:00 PM,N734QD,Tom Brooks,`,
    '2026-01-05,2:00 PM,4:00 PM,N734QD,Tom Brooks,',
  ]),
  tapButton('Continue'),
];
const REPORT = [...openFromMore('Reports'), tapButton('Previous month')];

/** `isMain` adds the 320-point size, `isTablet` runs it on a tablet, and `hasEmptyState` repeats the scene in an organization without data. */
export const SCREEN_SCENES = {
  'sign-in': { role: null, steps: [], isMain: true },
  'request-link': { role: null, steps: [tapButton('E-mail me a sign-in link')] },
  'complete-sign-in': { role: null, steps: [(app) => app.openLink('/open/sign-in?oobCode=none')] },
  'reset-password': { role: null, steps: [(app) => app.openLink('/open/reset-password?oobCode=none')] },
  'invite-invalid': { role: null, steps: [(app) => app.openLink('/open/invite?token=none')] },
  'organization-picker': { role: 'instructor', steps: openFromMore('Switch organization') },
  home: { role: 'pilot', steps: [], isMain: true, hasEmptyState: true },
  'home-instructor': { role: 'instructor', steps: [], isMain: true },
  notifications: { role: 'pilot', steps: [tapButton(/^Notifications/)], hasEmptyState: true },
  book: { role: 'pilot', steps: [tapTab('Book')], hasEmptyState: true },
  'book-with-instructor': {
    role: 'pilot',
    steps: [...GRID, tapButton(/^Instructor/), chooseOption(/Free$/)],
    isMain: true,
  },
  'book-any': {
    role: 'pilot',
    steps: GRID,
    isMain: true,
    hasTabletSize: true,
  },
  'book-week': { role: 'student', steps: [tapTab('Book'), tapTab('Week')], isMain: true, hasTabletSize: true },
  'book-trip': {
    role: 'pilot',
    steps: [
      ...GRID,
      tapButton(/^Time/),
      (app) => app.getControl('radiogroup', 'Back on').getByRole('radio').nth(1).tap(),
      tapButton('Done'),
    ],
  },
  confirm: { role: 'pilot', steps: CONFIRM, isMain: true },
  'confirm-blocked': { role: 'student', steps: [...GRID, tapButton(/^N4521L free/)] },
  'weekly-series': { role: 'pilot', steps: [...CONFIRM, tapButton('Repeat weekly')] },
  'booking-detail': { role: 'pilot', steps: DETAIL, isMain: true },
  reschedule: { role: 'pilot', steps: [...DETAIL, tapButton('Reschedule')] },
  schedule: { role: 'pilot', steps: [tapTab('Schedule')], isMain: true, hasEmptyState: true },
  'confirm-move': { role: 'pilot', steps: [...DETAIL, tapButton('Reschedule'), chooseDay(3), tapButton(/^Book N/)] },
  'booking-grounded': { role: 'pilot', steps: [tapTab('Schedule'), tapButton(/N6158M/)] },
  'schedule-past': { role: 'instructor', steps: [tapTab('Schedule'), tapTab('Past')], hasEmptyState: true },
  currency: { role: 'pilot', steps: [tapTab('Currency')], isMain: true, hasEmptyState: true },
  landings: { role: 'pilot', steps: [tapTab('Currency'), tapButton(/^Day landings.*Tailwheel/)] },
  more: { role: 'admin', steps: [tapTab('More')] },
  settings: { role: 'pilot', steps: SETTINGS },
  'currency-classes': { role: 'instructor', steps: [tapTab('Currency')] },
  'items-to-verify': { role: 'instructor', steps: openFromMore('Items to verify'), hasEmptyState: true },
  'confirm-tailwheel': {
    role: 'pilot',
    steps: [...GRID, tapButton(/^Aircraft/), chooseOption('Any Citabria'), tapFirstButton(/^N5032G free/)],
  },
  'notification-settings': { role: 'pilot', steps: [...SETTINGS, tapButton(/^Notifications/)] },
  rules: { role: 'pilot', steps: [...SETTINGS, tapButton(/^Booking rules/)] },
  'edit-rules': { role: 'admin', steps: [...SETTINGS, tapButton(/^Booking rules/), tapButton('Edit rules')] },
  privacy: { role: 'pilot', steps: [...SETTINGS, tapButton(/^Privacy/)] },
  students: { role: 'instructor', steps: openFromMore('Students and pilots') },
  student: { role: 'instructor', steps: STUDENT, isMain: true },
  'student-lessons': { role: 'instructor', steps: [...STUDENT, tapButton('See all')] },
  'student-currency': { role: 'instructor', steps: STUDENT_CURRENCY },
  'my-record': { role: 'student', steps: openFromMore('My record'), hasEmptyState: true },
  'nothing-booked': { role: 'dispatcher', steps: openFromMore('Students with nothing booked'), hasEmptyState: true },
  'working-hours': { role: 'instructor', steps: WORKING_HOURS, isMain: true },
  'weather-closure-plan': {
    role: 'dispatcher',
    steps: [...CLOSURE, (app) => app.getText(/^Tap a flight/).scrollIntoViewIfNeeded()],
    isMain: true,
  },
  availability: { role: 'instructor', steps: openFromMore('My availability'), hasEmptyState: true },
  'edit-unavailability': {
    role: 'instructor',
    steps: [
      ...openFromMore('My availability'),
      tapButton('Add unavailable time'),
      (app) => app.toggleSwitch('Repeat every week'),
    ],
    isMain: true,
  },
  board: { role: 'dispatcher', steps: [], isMain: true, hasEmptyState: true, hasTabletSize: true },
  'board-instructors': {
    role: 'dispatcher',
    steps: [tapButton(/^Rows/), chooseOption('Instructors'), tapButton('Next day')],
  },
  'board-later': {
    role: 'dispatcher',
    steps: [tapButton('Next day'), tapButton('Next day')],
    isMain: true,
    hasTabletSize: true,
  },
  'board-zoomed': { role: 'dispatcher', steps: [tapButton('Next day'), tapButton('Board menu'), tapButton('Zoom in')] },
  'board-week': { role: 'dispatcher', steps: [tapTab('Week')], isTablet: true },
  'people-tablet': { role: 'admin', steps: MEMBER, isTablet: true },
  'aircraft-tablet': { role: 'admin', steps: AIRCRAFT, isTablet: true },
  'to-go': { role: 'dispatcher', steps: [tapButton(/ to go$/)], isMain: true, hasEmptyState: true },
  'to-go-tomorrow': { role: 'dispatcher', steps: [tapButton('Next day'), tapButton(/ to go$/)] },
  'out-now': { role: 'dispatcher', steps: [tapButton(/^\d+ out$/)], hasEmptyState: true },
  requests: { role: 'dispatcher', steps: openFromMore('Requests to approve'), hasEmptyState: true },
  'weather-closure': {
    role: 'dispatcher',
    steps: CLOSURE,
    hasEmptyState: true,
  },
  'aircraft-list': { role: 'admin', steps: [tapTab('Aircraft')], hasEmptyState: true },
  'aircraft-detail': { role: 'admin', steps: AIRCRAFT, isMain: true },
  'edit-aircraft': { role: 'admin', steps: [...AIRCRAFT, tapButton('Edit aircraft')] },
  'edit-aircraft-low-reading': {
    role: 'admin',
    steps: [...AIRCRAFT, tapButton('Edit aircraft'), (app) => app.fillField('Tach', '0')],
  },
  'edit-aircraft-type': {
    role: 'admin',
    steps: [...AIRCRAFT, tapButton('Edit aircraft'), (app) => app.fillField('Type', 'Skyhawk')],
  },
  'aircraft-grounded': { role: 'admin', steps: [tapTab('Aircraft'), tapButton(/^N6158M/)] },
  'aircraft-history': { role: 'admin', steps: [...AIRCRAFT, tapButton('See all')] },
  'repair-return-date': { role: 'admin', steps: [...AIRCRAFT, tapButton('Move bookings')] },
  repair: { role: 'admin', steps: REPAIR },
  'self-check-out': { role: 'pilot', steps: [tapButton('Check out')], isMain: true },
  'self-dispatchers': {
    role: 'admin',
    steps: [tapTab('People'), tapButton('Self check-out')],
    isMain: true,
    hasEmptyState: true,
  },
  'left-open': { role: 'dispatcher', steps: [ATTENTION, tapButton(/^Review the bookings/)], isMain: true },
  'record-flight': { role: 'dispatcher', steps: [ATTENTION, tapButton('Record flight')], isMain: true },
  'mechanic-aircraft-list': { role: 'mechanic', steps: [tapTab('Aircraft')] },
  'mechanic-aircraft': { role: 'mechanic', steps: MECHANIC_AIRCRAFT },
  'mechanic-history': { role: 'mechanic', steps: [...AIRCRAFT, tapButton('See all')] },
  'aircraft-unsafe': { role: 'dispatcher', steps: [tapTab('Aircraft'), tapButton(/^N44PA/)] },
  'person-guest': { role: 'dispatcher', steps: findPerson('Robin Ashby') },
  'person-on-hold': { role: 'dispatcher', steps: findPerson('Diego Marín') },
  people: { role: 'admin', steps: [tapTab('People')], isMain: true },
  person: { role: 'admin', steps: MEMBER },
  'edit-person': { role: 'admin', steps: [...MEMBER, tapButton('Edit person')] },
  'invite-people': {
    role: 'admin',
    steps: [tapTab('People'), tapButton('Add people'), tapButton(/^Invite people/)],
    hasEmptyState: true,
  },
  'deletion-requests': { role: 'admin', steps: openFromMore('Deletion requests'), hasEmptyState: true },
  'currency-items': { role: 'admin', steps: openFromMore('Currency items'), hasEmptyState: true },
  'billing-link': { role: 'admin', steps: openFromMore('Billing link'), hasEmptyState: true },
  'unsent-flights': { role: 'admin', steps: [...openFromMore('Billing link'), tapButton(/^Unsent flights/)] },
  reports: { role: 'admin', steps: REPORT, hasEmptyState: true, isMain: true },
  'report-dates': { role: 'admin', steps: [...REPORT, tapButton(/^Dates: /)] },
  'report-instruction': { role: 'admin', steps: [...REPORT, tapButton(/Hours taught$/)] },
  'report-late': { role: 'admin', steps: [...REPORT, tapButton(/No-shows$/)], isMain: true },
  announcements: { role: 'dispatcher', steps: openFromMore('Announcements'), hasEmptyState: true },
  'announcement-form': { role: 'dispatcher', steps: [...openFromMore('Announcements'), tapButton('New announcement')] },
  'calendar-feed': { role: 'pilot', steps: [...SETTINGS, tapButton(/^Calendar feed/)] },
  'change-email': { role: 'pilot', steps: [...SETTINGS, tapButton(/^Change e-mail/)] },
  'confirm-email': { role: null, steps: [(app) => app.openLink('/open/change-email?token=none')] },
  export: { role: 'admin', steps: openFromMore('Export') },
  import: { role: 'admin', steps: openFromMore('Import') },
  'import-header': {
    role: 'admin',
    steps: importFile('People', ['Omar Farouk,Student,20231', 'Ingrid Solheim,Renter,20232']),
  },
  'import-aircraft': { role: 'admin', steps: [...IMPORT_AIRCRAFT, tapButton('Continue')] },
  'import-bookings': { role: 'admin', steps: IMPORT_BOOKINGS, isMain: true },
  'import-bookings-ready': { role: 'admin', steps: [...IMPORT_BOOKINGS, tapTab(/^Ready/)] },
  'import-booking-row': { role: 'admin', steps: [...IMPORT_BOOKINGS, tapFirstButton('Fix')] },
  'import-columns': { role: 'admin', steps: IMPORT_COLUMNS },
  'import-preview': { role: 'admin', steps: [...IMPORT_COLUMNS, tapButton('Continue')], isMain: true },
};

/** The scenes whose last step requests their data. */
export const ON_DEMAND_SCENE_NAMES = [
  'invite-invalid',
  'book',
  'weekly-series',
  'booking-detail',
  'reschedule',
  'schedule-past',
  'students',
  'nothing-booked',
  'student-currency',
  'availability',
  'weather-closure',
  'aircraft-detail',
  'people',
  'person',
  'billing-link',
  'reports',
];

/** The scenes whose data is requested when the app starts. */
export const PREFETCHED_SCENE_NAMES = [
  'home',
  'notifications',
  'schedule',
  'currency',
  'notification-settings',
  'board',
  'requests',
  'deletion-requests',
];

export const SHEET_SCENES = {
  'sheet-date': { role: 'pilot', steps: [tapTab('Book'), tapButton('Choose a date')], isMain: true },
  'sheet-time': { role: 'pilot', steps: [...GRID, tapButton(/^Time/)] },
  'sheet-instructor': { role: 'pilot', steps: [...GRID, tapButton(/^Instructor/)] },
  'sheet-standby': { role: 'pilot', steps: [...GRID, tapFirstButton(/ taken /)] },
  'sheet-cancel': { role: 'pilot', steps: [...DETAIL, tapButton('Cancel')], isMain: true },
  'sheet-medical': { role: 'pilot', steps: [tapTab('Currency'), tapButton(/^Third class medical/)] },
  'sheet-add-medical': {
    role: 'pilot',
    steps: [tapTab('Currency'), tapButton('Add an item'), tapButton('Medical'), tapButton(/^Work it out/)],
  },
  'sheet-add-landings': {
    role: 'pilot',
    steps: [tapTab('Currency'), tapButton('Add an item'), tapButton('Day landings')],
  },
  'sheet-endorsement': {
    role: 'instructor',
    steps: [...STUDENT_CURRENCY, tapButton(/^Cessna 172 endorsement/)],
  },
  'sheet-weekly-block': { role: 'instructor', steps: [...openFromMore('My availability'), tapButton(/^Tue, Thu/)] },
  'sheet-pilot': { role: 'dispatcher', steps: [tapTab('Book'), tapButton(/^Pilot/)] },
  'sheet-quick-book': {
    role: 'dispatcher',
    steps: [tapButton('Next day'), tapFirstButton(/^N44PA free/), chooseOption(/^Aisha Bello/)],
  },
  'sheet-guest': { role: 'dispatcher', steps: [tapTab('People'), tapButton('Add people')] },
  'sheet-guest-booking': {
    role: 'dispatcher',
    steps: [
      tapButton('Next day'),
      tapFirstButton(/^N5032G free/),
      (app) => app.getControl('textbox', /^Search/).fill('Robin'),
      chooseOption(/^Robin/),
    ],
  },
  'sheet-hold': { role: 'admin', steps: [...MEMBER, tapButton('Put on hold')] },
  'sheet-key': { role: 'admin', steps: [...AIRCRAFT, tapButton('Edit key instructions')] },
  'sheet-mechanic-block': {
    role: 'mechanic',
    steps: [...MECHANIC_AIRCRAFT, tapButton('Block time'), tapButton('Add unavailable time'), tapButton('Save')],
  },
  'sheet-working-day': { role: 'instructor', steps: [...WORKING_HOURS, tapButton(/^Monday:/)], isMain: true },
  'sheet-teaching-types': {
    role: 'dispatcher',
    steps: [...findPerson('Elena Petrova'), tapButton('Availability'), tapButton(/^Teaches in/)],
  },
  'sheet-closure-choice': { role: 'dispatcher', steps: [...CLOSURE, tapButton(/Maya Chen/)] },
  'sheet-lesson-notes': {
    role: 'instructor',
    steps: [...STUDENT, tapButton('See all'), tapButton(/N172SP.*Dana Ortiz/), tapButton('Edit notes')],
  },
  'sheet-purpose': { role: 'pilot', steps: [...DETAIL, tapButton(/^Purpose/)] },
  'sheet-board-menu': { role: 'dispatcher', steps: [tapButton('Board menu')] },
  'sheet-attention': { role: 'dispatcher', steps: [tapButton(/^\d+ Need attention/)] },
  'sheet-booking': { role: 'dispatcher', steps: BOARD_BOOKING, hasTabletSize: true },
  'sheet-check-out': { role: 'dispatcher', steps: [...BOARD_BOOKING, tapButton('Check out')] },
  'sheet-low-reading': {
    role: 'dispatcher',
    steps: [...BOARD_BOOKING, tapButton('Check out'), (app) => app.fillField('Hobbs out', '341.2')],
  },
  'sheet-extend-overdue': { role: 'dispatcher', steps: [tapButton(/^\d+ Need attention/), tapButton('Extend')] },
  'sheet-settle': { role: 'dispatcher', steps: [tapButton(/^\d+ Need attention/), tapButton('Mark settled')] },
  'sheet-proposal': { role: 'admin', steps: [...REPAIR, tapFirstButton(/ – .*N\d/)] },
  'sheet-edit-inspection': { role: 'admin', steps: [...AIRCRAFT, tapButton(/^100-hour/), tapButton('Edit')] },
  'sheet-update-squawk': {
    role: 'admin',
    steps: [tapTab('Aircraft'), tapButton(/^N4521L/), tapButton(/^COM 2/), chooseOption('Unsafe to fly')],
  },
  'sheet-override': {
    role: 'dispatcher',
    steps: [tapButton('Next day'), tapButton(/^Jo Weber/), tapButton('Check out')],
  },
  'sheet-reassign': { role: 'dispatcher', steps: [...BOARD_BOOKING, tapButton('Reassign')] },
  'sheet-check-in': { role: 'dispatcher', steps: [...OUT_BOOKING, tapButton('Check in'), fillReadings], isMain: true },
  'sheet-extend': { role: 'dispatcher', steps: [...OUT_BOOKING, tapButton('Extend')] },
  'sheet-squawk': { role: 'admin', steps: [...AIRCRAFT, tapButton('Report a squawk')] },
  'sheet-inspection': { role: 'admin', steps: [...AIRCRAFT, tapButton('Add an inspection')] },
  'sheet-currency-item': { role: 'admin', steps: [...openFromMore('Currency items'), tapButton('Add an item')] },
  'sheet-fix-row': { role: 'admin', steps: [...IMPORT_COLUMNS, tapButton('Continue'), tapFirstButton('Fix')] },
};
