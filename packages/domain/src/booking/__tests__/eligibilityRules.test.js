import {
  buildAircraft,
  buildBooking,
  buildInterval,
  buildLandingEntry,
  buildOrganization,
  buildPilot,
  TOMORROW,
} from '../../../test/builders.js';
import { buildRecordLookup, checkBookingEligibility } from '../recordLookup.js';

const YESTERDAY = '2027-03-09';
const SIMULATOR = { aircraftClass: 'simulator' };
const lapsedInstructor = buildPilot({ id: 'instructor', role: 'instructor', medicalExpiresAt: YESTERDAY });

/** Returns the code of each check that is not passed or covered. */
function listProblemCodes({ pilot, aircraft, instructor, organization, interval }) {
  const recordLookup = buildRecordLookup({
    aircraftList: [buildAircraft(aircraft)],
    profiles: [buildPilot(pilot), ...(instructor?.currency ? [instructor] : [])],
    instructors: instructor ? [instructor] : [],
    currencyDefinitions: [],
    organization: buildOrganization(organization),
  });
  const { checks } = checkBookingEligibility(buildBooking({ instructorId: instructor?.id, ...interval }), recordLookup);
  return checks.filter(({ result }) => result === 'failed' || result === 'warning').map(({ code }) => code);
}

describe('passenger currency', () => {
  const dayOnly = { landingEntries: [buildLandingEntry({ dayLandingCount: 3 })] };
  const newYork = { latitude: 40.7, longitude: -74 };

  it.each([
    [
      'a twin after single-engine landings',
      { aircraft: { aircraftClass: 'amel' } },
      ['day_landings_missing', 'night_landings_missing'],
    ],
    ['an aircraft without a class', { aircraft: { aircraftClass: null } }, ['class_missing']],
    ['a day flight without coordinates', { pilot: dayOnly }, ['night_landings_missing']],
    ['a day flight with coordinates', { pilot: dayOnly, organization: newYork }, []],
    [
      'a flight that ends within an hour of sunset',
      { pilot: dayOnly, organization: newYork, interval: buildInterval('17:00', '18:30') },
      [],
    ],
    [
      'a flight that ends later',
      { pilot: dayOnly, organization: newYork, interval: buildInterval('17:00', '19:30') },
      ['night_landings_missing'],
    ],
  ])('in %s', (name, flight, expectedCodes) => {
    expect(listProblemCodes(flight)).toEqual(expectedCodes);
  });
});

describe('a simulator', () => {
  it('needs no medical, flight review or landings', () => {
    expect(
      listProblemCodes({
        aircraft: SIMULATOR,
        pilot: { medicalExpiresAt: null, flightReviewDate: null, landingEntries: [] },
      }),
    ).toEqual([]);
  });

  it.each([
    [false, []],
    [true, ['endorsement_missing']],
  ])('with requiresEndorsement=%s gives a student %j', (isFlagged, expectedCodes) => {
    expect(
      listProblemCodes({ aircraft: { ...SIMULATOR, requiresEndorsement: isFlagged }, pilot: { role: 'student' } }),
    ).toEqual(expectedCodes);
  });
});

describe('pilot in command', () => {
  const refusal = ['no_pilot_in_command', 'instructor_medical_expired'];

  it.each([
    ['a student', { pilot: { role: 'student' } }, refusal],
    ['a pilot whose review has expired', { pilot: { flightReviewDate: '2024-01-01' } }, refusal],
    ['a pilot who is not endorsed for the type', { aircraft: { requiresEndorsement: true } }, refusal],
    ['a pilot who could fly solo', {}, ['instructor_medical_expired']],
    ['a student in a simulator', { pilot: { role: 'student' }, aircraft: SIMULATOR }, []],
  ])('with an instructor whose medical has expired and %s', (name, flight, expectedCodes) => {
    expect(listProblemCodes({ ...flight, instructor: lapsedInstructor })).toEqual(expectedCodes);
  });

  it('only warns about an instructor with nothing recorded', () => {
    const instructor = buildPilot({ id: 'instructor', role: 'instructor', medicalExpiresAt: null });

    expect(listProblemCodes({ pilot: { role: 'student' }, instructor })).toEqual(['instructor_medical_missing']);
  });

  it("goes by isCurrent where the instructor's profile cannot be read", () => {
    expect(
      listProblemCodes({ pilot: { role: 'student' }, instructor: { id: 'instructor', isCurrent: false } }),
    ).toEqual(['no_pilot_in_command']);
  });
});

describe('recent experience within 30 days', () => {
  const organization = { recentExperienceRules: [{ aircraftType: 'cessna172', dayCount: 30 }] };
  const buildEntries = (date) => [{ aircraftType: 'Cessna 172', date, expiresAt: null }];

  it.each([
    ['no flight', {}, ['recent_experience_missing']],
    ['a flight 30 days before', { flownTypes: buildEntries('2027-02-09') }, []],
    ['a flight 31 days before', { flownTypes: buildEntries('2027-02-08') }, ['recent_experience_expired']],
    ['an endorsement 30 days before', { endorsements: buildEntries('2027-02-09') }, []],
  ])('with %s', (name, pilot, expectedCodes) => {
    expect(listProblemCodes({ organization, pilot })).toEqual(expectedCodes);
  });
});

describe('with requiresVerification', () => {
  const organization = { requiresVerification: true };

  it('blocks solo until the medical and the flight review are verified', () => {
    expect(listProblemCodes({ organization })).toEqual(['medical_unverified', 'flight_review_unverified']);
  });

  it('accepts a verified item that is still valid while its renewal waits', () => {
    const pilot = { verifiedMedicalExpiresAt: TOMORROW, verifiedFlightReviewExpiresAt: TOMORROW };

    expect(listProblemCodes({ organization, pilot })).toEqual([]);
  });
});
