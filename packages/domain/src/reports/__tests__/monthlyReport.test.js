import { buildBooking } from '../../../test/builders.js';
import { summarizeBookings } from '../monthlyReport.js';

describe('summarizeBookings', () => {
  it('sums completed hours per aircraft and instructor', () => {
    const lesson = { status: 'completed', instructorId: 'instructor' };

    const report = summarizeBookings([
      buildBooking({ ...lesson, hobbsOut: 1200, hobbsIn: 1201.1, instructorTime: 1.1 }),
      buildBooking({ status: 'completed', hobbsOut: 1201.1, hobbsIn: 1203.3, instructorTime: 0 }),
      buildBooking({ ...lesson, aircraftId: null, instructorTime: 2 }),
    ]);

    expect(report).toMatchObject({
      completedCount: 3,
      hoursByAircraft: [{ key: 'aircraft', value: 3.3 }],
      hoursByInstructor: [{ key: 'instructor', value: 3.1 }],
    });
  });

  it('counts cancellations and no-shows', () => {
    const report = summarizeBookings([
      buildBooking({ status: 'cancelled', cancelReason: 'illness', lateCancel: true }),
      buildBooking({ status: 'cancelled', cancelReason: 'weather', lateCancel: true, lateCancelWaived: true }),
      buildBooking({ status: 'cancelled', cancelReason: 'weather' }),
      buildBooking({ status: 'no_show' }),
    ]);

    expect(report).toMatchObject({
      cancellationsByReason: [
        { key: 'weather', value: 2 },
        { key: 'illness', value: 1 },
      ],
      lateCancelCount: 2,
      waivedCount: 1,
      noShowCount: 1,
    });
  });
});
