export const DEMO_PASSWORD = 'ramplight-demo';

/** One login for each role, and a mechanic. `medicalDays` and `reviewDays` are day offsets from today; null means not recorded. */
export const DEMO_LOGINS = {
  pilot: { fullName: 'Maya Chen', email: 'pilot@example.com', medicalDays: 22, reviewDays: -190 },
  student: { fullName: 'Lee Kim', email: 'student@example.com', medicalDays: 900, reviewDays: null },
  instructor: { fullName: 'Dana Ortiz', email: 'instructor@example.com', medicalDays: 240, reviewDays: -300 },
  dispatcher: { fullName: 'Noor Haddad', email: 'dispatcher@example.com', medicalDays: null, reviewDays: null },
  mechanic: {
    fullName: 'Gus Malone',
    email: 'mechanic@example.com',
    canMaintain: true,
    medicalDays: 500,
    reviewDays: -80,
  },
  admin: { fullName: 'Avery Stone', email: 'admin@example.com' },
};

export const OTHER_INSTRUCTORS = ['Kai Moore', 'Elena Petrova', 'Marcus Bell'];

export const CURRENT_PILOTS = [
  'Ravi Patel',
  'Tom Brooks',
  'Chris Diaz',
  'Hana Sato',
  'Paul Okafor',
  'Alex Novak',
  'Sam Adler',
  'Grace Whitfield',
  'Owen Gallagher',
  'Imani Carter',
  'Diego Marín',
  'Ruth Lindqvist',
  'Felix Baumann',
  'Nadia Rahman',
  'Walt Jennings',
];

export const PILOTS_WITH_WARNINGS = [
  { fullName: 'Jo Weber', medicalDays: 300, reviewDays: -100 },
  { fullName: 'Frank Dolan', medicalDays: -12, reviewDays: -400 },
  { fullName: 'Priya Raman', medicalDays: 6, reviewDays: -200 },
  { fullName: 'Hugh Mercer', medicalDays: null, reviewDays: null },
];

export const OTHER_STUDENTS = [
  'Gia Rossi',
  'Ben Lund',
  'Nina Silva',
  'Emil Haas',
  'Vik Iyer',
  'Tess Oakley',
  'Jonah Reyes',
  'Mei Tanaka',
  'Cole Braddock',
  'Aisha Bello',
  'Luca Ferri',
];

export const UNINVITED_PILOTS = ['Dev Kapoor', 'Marta Nowak'];

/** `hundredHourLeft` is in tach hours, and `annualDays` is the day offset of the last annual inspection. */
export const FLEET = [
  {
    registration: 'N172SP',
    type: 'Cessna 172',
    rateCode: 'C172-WET',
    hobbs: 3412.6,
    hundredHourLeft: 64,
    annualDays: -120,
  },
  {
    registration: 'N734QD',
    type: 'Cessna 172',
    rateCode: 'C172-WET',
    hobbs: 1188.2,
    hundredHourLeft: 8.5,
    annualDays: -200,
  },
  {
    registration: 'N9021E',
    type: 'Cessna 172',
    rateCode: 'C172-WET',
    hobbs: 5230.9,
    hundredHourLeft: 91,
    annualDays: -40,
  },
  {
    registration: 'N4521L',
    type: 'Piper PA-28',
    rateCode: 'PA28-WET',
    hobbs: 4105.3,
    hundredHourLeft: 72,
    annualDays: -365,
  },
  {
    registration: 'N551AR',
    type: 'Piper PA-28',
    rateCode: 'PA28-WET',
    hobbs: 2871.4,
    hundredHourLeft: 80,
    annualDays: -90,
  },
  {
    registration: 'N6158M',
    type: 'Cessna 152',
    rateCode: 'C152-WET',
    hobbs: 7644.1,
    hundredHourLeft: 55,
    annualDays: -150,
  },
  { registration: 'N812DA', type: 'DA40', rateCode: 'DA40-WET', hobbs: 960.7, hundredHourLeft: 77, annualDays: -60 },
  {
    registration: 'N29RT',
    type: 'Cessna 182',
    rateCode: 'C182-WET',
    hobbs: 1502.8,
    hundredHourLeft: 85,
    annualDays: -250,
    requiresEndorsement: true,
  },
  {
    registration: 'N44PA',
    type: 'Piper Seminole',
    aircraftClass: 'amel',
    rateCode: 'PA44-WET',
    hobbs: 2210.5,
    hundredHourLeft: 60,
    annualDays: -100,
    requiresEndorsement: true,
  },
  {
    registration: 'N5032G',
    type: 'Citabria',
    hasTailwheel: true,
    rateCode: '7ECA-WET',
    hobbs: 1840.2,
    hundredHourLeft: 88,
    annualDays: -170,
    requiresEndorsement: true,
  },
];

export const SIMULATOR = {
  registration: 'REDBIRD',
  type: 'Redbird FMX',
  aircraftClass: 'simulator',
  rateCode: 'SIM',
  hobbs: 640.3,
  tach: 0,
};

/** Centennial Airport, near Denver. */
export const AIRPORT = { latitude: 39.57, longitude: -104.85 };
