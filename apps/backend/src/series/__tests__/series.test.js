import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let pilot;
let aircraftId;

beforeEach(async () => {
  ({ school, pilot, aircraftId } = await createScenario(services));
});

function callSeriesOperation(member, operation, input) {
  return school.callOperation(member, operation, { aircraftId, ...school.getInterval('10:00', '12:00'), ...input });
}

async function bookSecondWeek() {
  await school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('10:00', '10:30', 8) });
}

describe('a weekly series', () => {
  it('previews each date as free, taken or ineligible', async () => {
    await bookSecondWeek();
    const member = await school.addPilot({ medicalExpiresAt: school.getDate(14) });

    const { occurrences } = await callSeriesOperation(member, 'previewSeries', { weekCount: 3 });

    expect(occurrences).toMatchObject([
      { error: null },
      { error: { code: 'slot_taken' } },
      { error: { code: 'not_eligible' } },
    ]);
  });

  it('books the free weeks within maxDaysAhead', async () => {
    await bookSecondWeek();

    const { results } = await callSeriesOperation(pilot, 'createSeries', { weekIndexes: [0, 1, 2, 9] });

    expect(results.map(({ error }) => error?.code)).toEqual([undefined, 'slot_taken', undefined, 'too_far_ahead']);
    expect(await school.readRecord('bookings', results[2].bookingId)).toMatchObject(
      school.getInterval('10:00', '12:00', 15),
    );
  });

  it.each([
    [false, 'confirmed'],
    [true, 'cancelled'],
  ])('with includesFollowing=%s leaves the week after a cancellation %s', async (includesFollowing, status) => {
    const { results } = await callSeriesOperation(pilot, 'createSeries', { weekIndexes: [0, 1, 2] });

    await school.callOperation(pilot, 'cancelBooking', {
      bookingId: results[1].bookingId,
      reason: 'other',
      includesFollowing,
    });

    expect(await school.listRecords('bookings')).toMatchObject([
      { status: 'confirmed' },
      { status: 'cancelled' },
      { status },
    ]);
  });

  it('excuses a later week that was never confirmed', async () => {
    await school.callOperation(school.admin, 'updateOrganization', {
      ...school.organization,
      requiresApproval: true,
      cancelNoticeHours: 240,
    });
    const { results } = await callSeriesOperation(pilot, 'createSeries', { weekIndexes: [0, 1] });
    await school.callOperation(school.admin, 'approveBooking', { bookingId: results[0].bookingId });

    await school.callOperation(pilot, 'cancelBooking', {
      bookingId: results[0].bookingId,
      reason: 'other',
      includesFollowing: true,
    });

    expect(await school.listRecords('bookings')).toMatchObject([
      { lateCancelWaived: false },
      { lateCancelWaived: true },
    ]);
  });

  it("does not preview another member's eligibility for a pilot", async () => {
    expect(
      await getErrorCode(callSeriesOperation(pilot, 'previewSeries', { memberId: school.admin.id, weekCount: 1 })),
    ).toBe('forbidden');
  });
});
