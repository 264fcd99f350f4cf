import { range } from 'es-toolkit';
import {
  buildAircraft,
  buildBooking,
  buildContext,
  buildInstant,
  buildLandingEntry,
  buildOrganization,
  buildPilot,
  TODAY,
} from '../../../test/builders.js';
import { getInspectionTach } from '../../aircraft/meterDecreases.js';
import { checkDeparture } from '../../booking/dispatch.js';
import { buildRecordLookup } from '../../booking/recordLookup.js';
import { CURRENCY_ITEM_DEFAULTS } from '../../records/currency.js';
import { listLandingStatuses } from '../landingStatuses.js';
import { suggestBasicMedExpiry } from '../medical.js';
import { buildReminderText } from '../reminders.js';
import { getPrivileges, isCurrencyWarning } from '../statuses.js';
import { summarizeCurrency } from '../summary.js';

const single = buildAircraft();
const twin = buildAircraft({ id: 'twin', type: 'Seminole', aircraftClass: 'amel' });
const simulator = buildAircraft({ id: 'simulator', type: 'Redbird', aircraftClass: 'simulator' });

function listLabels(landingEntries, fleet) {
  return listLandingStatuses({ profile: buildPilot({ landingEntries }), fleet, today: TODAY }).map(
    ({ label }) => label,
  );
}

function buildLandingItem(fields) {
  return { ...CURRENCY_ITEM_DEFAULTS, kind: 'day_landings', lastDate: TODAY, count: 1, createdAt: 0, ...fields };
}

describe('landing statuses', () => {
  it('name no class in a school with one class and a simulator', () => {
    expect(listLabels([buildLandingEntry()], [single, simulator])).toEqual(['Day landings', 'Night landings']);
  });

  it('name the class in a school with several', () => {
    expect(listLabels([buildLandingEntry()], [single, twin])).toEqual([
      'Day landings (single-engine)',
      'Night landings (single-engine)',
    ]);
  });

  it('cover each class that the pilot flies', () => {
    const entries = [buildLandingEntry({ aircraftClass: 'amel' }), buildLandingEntry({ hasTailwheel: true })];

    expect(listLabels(entries, [single]).filter((label) => label.startsWith('Day'))).toEqual([
      'Day landings (multi-engine)',
      'Day landings (tailwheel)',
    ]);
  });

  it('give no warning while recent landings wait for the class of their aircraft', () => {
    const landingEntries = [
      buildLandingEntry({ date: '2026-10-01', dayLandingCount: 3 }),
      buildLandingEntry({ aircraftClass: null, dayLandingCount: 3 }),
    ];

    const [day] = listLandingStatuses({ profile: buildPilot({ landingEntries }), fleet: [single], today: TODAY });

    expect([day.status, isCurrencyWarning(day)]).toEqual(['expired', false]);
  });
});

describe('the summary', () => {
  it('keeps three entries for each kind and class', () => {
    const items = range(50).flatMap(() => ['asel', 'amel'].map((aircraftClass) => buildLandingItem({ aircraftClass })));

    expect(summarizeCurrency({ items }).landingEntries).toHaveLength(6);
  });

  it.each([
    [false, 'asel'],
    [true, null],
  ])('gives an entry without a class and with isFromFlight=%s the class %s', (isFromFlight, aircraftClass) => {
    expect(summarizeCurrency({ items: [buildLandingItem({ isFromFlight })] }).landingEntries).toMatchObject([
      { aircraftClass },
    ]);
  });

  it('counts the newer of two endorsements of one day, although it expires sooner', () => {
    const endorsement = { aircraftType: 'Cessna 182', date: TODAY };
    const endorsements = [
      { ...endorsement, expiresAt: null, createdAt: 1 },
      { ...endorsement, expiresAt: '2027-06-30', createdAt: 2 },
    ];

    expect(summarizeCurrency({ endorsements }).endorsements).toEqual([{ ...endorsement, expiresAt: '2027-06-30' }]);
  });
});

it('gives a student no solo privilege for a type that the fleet does not have', () => {
  const profile = buildPilot({
    role: 'student',
    endorsements: [{ aircraftType: 'Archer', date: TODAY, expiresAt: null }],
  });

  expect(
    getPrivileges({
      profile,
      organization: buildOrganization(),
      fleet: [single],
      currencyDefinitions: [],
      today: TODAY,
    }).canFlySolo,
  ).toBe(false);
});

it.each([
  ['2026-02-10', '2027-01-05', '2029-01-31'],
  ['2024-02-10', '2027-01-05', '2028-02-10'],
])('suggests for a BasicMed exam on %s and a course on %s the expiry %s', (examDate, courseDate, expiresAt) => {
  expect(suggestBasicMedExpiry({ examDate, courseDate })).toEqual({ expiresAt });
});

it('gives the date in a reminder', () => {
  expect(
    buildReminderText({ kind: 'medical', label: 'Medical', expiresAt: '2027-03-17', daysRemaining: 7 }).body,
  ).toContain('March 17, 2027');
});

it('gives no solo privilege when recent experience has lapsed in the only type', () => {
  const organization = buildOrganization({ recentExperienceRules: [{ aircraftType: single.type, dayCount: 60 }] });

  expect(
    getPrivileges({ profile: buildPilot(), organization, fleet: [single], currencyDefinitions: [], today: TODAY })
      .canFlySolo,
  ).toBe(false);
});

it('counts the hours flown since an unresolved tach decrease towards inspections', () => {
  expect(getInspectionTach({ tach: 25, meterDecreases: [{ meter: 'tach', previousReading: 980, reading: 0 }] })).toBe(
    1005,
  );
});

it('warns of night passengers when a day booking leaves the evening before', () => {
  const organization = buildOrganization({ latitude: 40.7, longitude: -74 });
  const profiles = [buildPilot({ landingEntries: [buildLandingEntry({ dayLandingCount: 3 })] })];
  const recordLookup = buildRecordLookup({
    aircraftList: [single],
    profiles,
    instructors: [],
    currencyDefinitions: [],
    organization,
  });

  const { checks } = checkDeparture(
    buildBooking(),
    recordLookup,
    buildContext({ organization, now: buildInstant('21:00', TODAY) }),
  );

  expect(checks.map(({ code }) => code)).toContain('night_landings_missing');
});
