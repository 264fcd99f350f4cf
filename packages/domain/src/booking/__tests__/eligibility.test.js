import { buildAircraft, buildOrganization, buildPilot, TODAY } from '../../../test/builders.js';
import { checkEligibility, findNotCurrentCheck, isOverridable } from '../eligibility.js';

const YESTERDAY = '2027-03-09';
const instructor = buildPilot({ id: 'instructor', role: 'instructor' });
const insurance = { id: 'insurance', label: 'Insurance', blocksSolo: true };

function buildEndorsements(date, aircraftType = 'Cessna 172') {
  return [{ aircraftType, date, expiresAt: null }];
}

function checkFlight({ pilot, aircraft, ...flight }) {
  return checkEligibility({
    pilot: buildPilot(pilot),
    aircraft: buildAircraft(aircraft),
    organization: buildOrganization(),
    currencyDefinitions: [],
    flightDate: TODAY,
    ...flight,
  });
}

describe.each([
  ['an expired medical', { pilot: { medicalExpiresAt: YESTERDAY } }, 'medical_expired'],
  ['no medical', { pilot: { medicalExpiresAt: null } }, 'medical_missing'],
  ['an expired flight review', { pilot: { flightReviewDate: '2025-02-28' } }, 'flight_review_expired'],
  ['no flight review', { pilot: { flightReviewDate: null } }, 'flight_review_missing'],
  ['a student without an endorsement', { pilot: { role: 'student' } }, 'endorsement_missing'],
  [
    'a student endorsed for another type',
    { pilot: { role: 'student', endorsements: buildEndorsements(TODAY, 'PA-28') } },
    'endorsement_missing',
  ],
  [
    'a student endorsed 91 days ago',
    { pilot: { role: 'student', endorsements: buildEndorsements('2026-12-09') } },
    'endorsement_expired',
  ],
  ['an aircraft that requires an endorsement', { aircraft: { requiresEndorsement: true } }, 'endorsement_missing'],
  ['a missing item that blocks solo', { currencyDefinitions: [insurance] }, 'custom_missing'],
  [
    'an expired item that blocks solo',
    { currencyDefinitions: [insurance], pilot: { customItems: [{ definitionId: 'insurance', expiresAt: YESTERDAY }] } },
    'custom_expired',
  ],
])('%s', (_, flight, code) => {
  it(`blocks a solo flight with ${code}`, () => {
    expect(checkFlight(flight).failureCodes).toEqual([code]);
  });

  it('allows a flight with an instructor', () => {
    expect(checkFlight({ ...flight, instructor }).failureCodes).toEqual([]);
  });

  it('can be overridden at check-out', () => {
    expect(isOverridable(checkFlight(flight))).toBe(true);
  });
});

describe.each([
  ['an inactive member', { pilot: { active: false } }, 'member_inactive'],
  ['an aircraft in maintenance', { aircraft: { status: 'maintenance' } }, 'aircraft_unavailable'],
  ['a retired aircraft', { aircraft: { status: 'retired' } }, 'aircraft_unavailable'],
])('%s', (_, flight, code) => {
  it(`blocks a flight with an instructor with ${code}`, () => {
    expect(checkFlight({ ...flight, instructor }).failureCodes).toEqual([code]);
  });

  it('cannot be overridden at check-out', () => {
    expect(isOverridable(checkFlight(flight))).toBe(false);
  });
});

describe('checkEligibility', () => {
  it.each([
    ['a medical that expires on the flight date', { pilot: { medicalExpiresAt: TODAY } }],
    ['a medical that is not required', { pilot: { medicalClass: 'not_required', medicalExpiresAt: null } }],
    [
      'a student endorsed 90 days ago, without a flight review',
      { pilot: { role: 'student', flightReviewDate: null, endorsements: buildEndorsements('2026-12-10') } },
    ],
    [
      "a pilot's old endorsement without expiry",
      {
        aircraft: { requiresEndorsement: true },
        pilot: { endorsements: buildEndorsements('2020-01-01', 'cessna-172') },
      },
    ],
    ['a missing optional item', { currencyDefinitions: [{ ...insurance, blocksSolo: false }] }],
  ])('allows a solo flight with %s', (_, flight) => {
    expect(checkFlight(flight).failureCodes).toEqual([]);
  });

  it.each([
    ['day_landings_missing', { pilot: { landingEntries: [] } }],
    ['instructor_medical_expired', { instructor: buildPilot({ role: 'instructor', medicalExpiresAt: YESTERDAY }) }],
  ])('only warns about %s', (code, flight) => {
    const { checks, isEligible } = checkFlight(flight);

    expect(checks).toContainEqual(expect.objectContaining({ code, result: 'warning' }));
    expect(isEligible).toBe(true);
  });

  it('requires an instructor for a ground lesson', () => {
    expect(checkEligibility({ pilot: buildPilot(), aircraft: null, flightDate: TODAY }).failureCodes).toEqual([
      'instructor_required',
    ]);
  });
});

describe('findNotCurrentCheck', () => {
  it('reports an expired medical even with an instructor', () => {
    expect(findNotCurrentCheck(checkFlight({ pilot: { medicalExpiresAt: YESTERDAY }, instructor })).code).toBe(
      'medical_expired',
    );
  });

  it('ignores lapsed landings', () => {
    expect(findNotCurrentCheck(checkFlight({ pilot: { landingEntries: [] } }))).toBeUndefined();
  });
});
