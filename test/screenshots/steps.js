import { DAY_MS } from '@ramplight/domain';

// A scene is a role and the steps that lead from its first screen.

export const tapTab = (name) => (app) => app.tapTab(name);
export const tapButton = (name) => (app) => app.tapButton(name);
export const tapFirstButton = (name) => (app) => app.tapFirstButton(name);
export const openFromMore = (name) => [tapTab('More'), tapButton(name)];
export const chooseDay = (dayOffset) => (app) =>
  app.getControl('radiogroup', 'Date').getByRole('radio').nth(dayOffset).tap();

const IMPORT_FILE = [
  'Customer,E-mail,Role,Account No.,Medical expires,Notes',
  'Ingrid Solheim,ingrid@example.com,Renter,20231,03/31/2029,',
  'Omar Farouk,omar@example.com,Student,20231,,',
  'Beth Calloway,beth.calloway@,CFI,20233,11/30/2028,',
  'Lee Kim,student@example.com,Student,20234,,',
].join('\n');

export async function fillReadings(app) {
  const [hobbsOut, tachOut] = (await app.getText(/out at Hobbs/).textContent()).match(/\d+\.\d/g).map(Number);
  await app.fillField('Hobbs in', (hobbsOut + 1.5).toFixed(1));
  await app.fillField('Tach in', (tachOut + 1.2).toFixed(1));
}

export const chooseOption = (name) => (app) => app.chooseOption(name);
const ANY_SOLO = [
  tapButton(/^Aircraft:/),
  chooseOption('Any aircraft'),
  tapButton(/^Instructor:/),
  chooseOption('None (solo)'),
];
export const GRID = [tapTab('Book'), chooseDay(3), ...ANY_SOLO];
export const CONFIRM = [...GRID, tapFirstButton(/^Book N/)];
export const DETAIL = [tapTab('Schedule'), tapFirstButton(/10:00 AM – 12:00 PM N172SP · Dana/)];
export const STUDENT_CURRENCY = [...openFromMore('Students and pilots'), tapButton(/^Lee Kim/)];
export const STUDENT = [...STUDENT_CURRENCY, tapButton('Hours and lessons')];
export const WORKING_HOURS = [...openFromMore('My availability'), tapButton(/^Working hours/)];
export const CLOSURE = [tapButton('Next day'), tapButton('Board menu'), tapButton('Weather closure')];
export const ATTENTION = tapButton(/^\d+ Need attention/);
export const MECHANIC_AIRCRAFT = [tapTab('Aircraft'), tapButton(/^N172SP/)];
export const findPerson = (name) => [
  tapTab('People'),
  (app) => app.getControl('textbox', /^Search/).fill(name),
  tapButton(new RegExp(`^${name}`)),
];
export const SETTINGS = openFromMore('Settings');
export const AIRCRAFT = [tapTab('Aircraft'), tapButton(/^N734QD/)];
export const REPAIR = [tapTab('Aircraft'), tapButton(/^N172SP/), tapButton('Move bookings'), tapButton(/^In a week/)];
export const MEMBER = [tapTab('People'), tapButton(/^Alex Novak/)];
export const BOARD_BOOKING = [tapButton('Next day'), tapButton(/^Maya Chen, N172SP, 10:00/)];
export const OUT_BOOKING = [tapButton(/^Tom Brooks.*Checked out/)];
export const IMPORT_COLUMNS = [...openFromMore('Import'), (app) => app.pickCsvFile(IMPORT_FILE)];

export const importFile = (tabName, lines) => [
  ...openFromMore('Import'),
  tapTab(tabName),
  (app) => app.pickCsvFile(lines.join('\n')),
];
const IMPORT_DATE = new Date(Date.now() + 150 * DAY_MS).toISOString().slice(0, 10);
export const IMPORT_AIRCRAFT = importFile('Aircraft', [
  'Tail number,Make,Model,Rate code,Hobbs,Tach,Last annual',
  'N61RL,Diamond,DA40,DA40,812.4,790.1,2026-09-14',
  'N62RL,Diamond,DA40,DA40,1204.0,1150.6,2026-11-02',
]);
export const IMPORT_BOOKINGS = [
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
export const REPORT = [...openFromMore('Reports'), tapButton('Previous month')];
