import { buildAircraft, buildLandingEntry, buildOrganization, buildPilot, TODAY } from '../../../test/builders.js';
import { readCases } from '../../../test/readCases.js';
import { getSoloEndorsementCurrency } from '../endorsement.js';
import { getFlightReviewCurrency } from '../flightReview.js';
import { buildCurrencyItemFields } from '../items.js';
import { getLandingCurrency } from '../landings.js';
import { getMedicalCurrency, suggestMedicalExpiry } from '../medical.js';
import { formatExpiryHeadline, getDueReminderOffset } from '../reminders.js';
import { getPrivileges, listCurrencyStatuses } from '../statuses.js';
import { summarizeCurrency } from '../summary.js';

describe.each([
  ['flightReview', getFlightReviewCurrency],
  ['medical', getMedicalCurrency],
  ['medicalDuration', suggestMedicalExpiry],
  ['landings', getLandingCurrency],
  ['landingsByClass', getLandingCurrency],
  ['soloEndorsement', getSoloEndorsementCurrency],
])('%s', (groupName, evaluateRule) => {
  it.each(readCases(groupName))('$name', ({ input, expected }) => {
    expect(evaluateRule(input)).toMatchObject(expected);
  });
});

describe('currency items', () => {
  it.each([
    ['none', null],
    ['date', '2027-08-01'],
    ['days', '2027-01-21'],
    ['months', '2027-07-31'],
  ])('gives a custom item with validity=%s the expiry %s', (validity, expected) => {
    const input = { kind: 'custom', lastDate: '2027-01-15', expiresAt: '2027-08-01' };

    expect(buildCurrencyItemFields(input, { validity, validityLength: 6 }).expiresAt).toBe(expected);
  });

  it('counts the newest medical even when it expires sooner', () => {
    const medical = { kind: 'medical', definitionId: null, lastDate: null };
    const items = [
      { ...medical, expiresAt: '2030-01-31', createdAt: 1 },
      { ...medical, expiresAt: '2029-01-31', createdAt: 2 },
    ];

    expect(summarizeCurrency({ items }).medicalExpiresAt).toBe('2029-01-31');
  });
});

describe('statuses', () => {
  const facts = { organization: buildOrganization(), fleet: [buildAircraft()], currencyDefinitions: [], today: TODAY };
  it('lists a missing medical before the items that expire', () => {
    const profile = buildPilot({ medicalExpiresAt: null });

    const statuses = listCurrencyStatuses({ ...facts, profile });

    expect(statuses.map(({ key }) => key)).toEqual(['medical', 'day_landings', 'night_landings', 'flight_review']);
  });

  it('allows passengers by day only after day landings', () => {
    const profile = buildPilot({ landingEntries: [buildLandingEntry({ dayLandingCount: 3 })] });

    expect(getPrivileges({ ...facts, profile }).passengers).toEqual([
      { kind: 'day_landings', className: null, isAllowed: true },
      { kind: 'night_landings', className: null, isAllowed: false },
    ]);
  });
});

describe('reminders', () => {
  it.each([
    [null, null],
    [31, null],
    [30, 30],
    [8, 30],
    [7, 7],
    [1, 7],
    [0, 0],
    [-1, 0],
    [-31, null],
  ])('maps daysRemaining=%s to the offset %s', (daysRemaining, expected) => {
    expect(getDueReminderOffset({ daysRemaining })).toBe(expected);
  });

  it.each([
    [22, 'Medical expires in 22 days'],
    [1, 'Medical expires tomorrow'],
    [0, 'Medical expires today'],
    [-8, 'Medical expired Mar 2'],
    [-200, 'Medical expired Mar 2, 2027'],
  ])('formats daysRemaining=%s as "%s"', (daysRemaining, expected) => {
    expect(formatExpiryHeadline({ kind: 'medical', label: 'Medical', expiresAt: '2027-03-02', daysRemaining })).toBe(
      expected,
    );
  });
});
