import { sortBy } from 'es-toolkit';
import { loadFormat1School } from '../test/loadDocuments.js';
import { getErrorCode, setUpServices } from '../test/scenario.js';

const services = setUpServices();
let school, admin, pilot;

beforeEach(async () => {
  ({ school, admin, pilot } = await loadFormat1School(services));
});

async function findRecordBy(collectionPath, predicate) {
  return (await school.listRecords(collectionPath)).find(predicate);
}

async function getCessnaId() {
  return (await findRecordBy('aircraft', ({ registration }) => registration === 'N172SP')).id;
}

describe('an organization that format 1 stored', () => {
  it('takes a new booking', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId: await getCessnaId() });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'confirmed' });
  });

  it('refuses the time that its series holds', async () => {
    const input = { aircraftId: await getCessnaId(), ...school.getInterval('14:00', '15:00', 2) };

    expect(await getErrorCode(school.addBooking(pilot, input))).toBe('slot_taken');
  });

  it('checks in its open flight', async () => {
    const { id } = await findRecordBy('bookings', ({ status }) => status === 'checked_out');

    await school.checkIn(id, { hobbsIn: 1202.8, tachIn: 982.3 });

    expect(await school.readRecord('billingDeliveries', id)).toMatchObject({
      body: { accountNo: '10401', hobbsTime: 1 },
    });
  });

  it('cancels its series', async () => {
    const series = sortBy(
      (await school.listRecords('bookings')).filter(({ seriesId }) => seriesId),
      ['startAt'],
    );

    await school.callOperation(admin, 'cancelBooking', {
      bookingId: series[0].id,
      reason: 'other',
      includesFollowing: true,
    });

    expect(await school.readRecord('bookings', series[1].id)).toMatchObject({ status: 'cancelled' });
  });

  it('retries its stopped delivery', async () => {
    const { id } = await findRecordBy('billingDeliveries', ({ state }) => state === 'stopped');

    await school.callOperation(admin, 'retryBilling', { bookingId: id });

    expect(await school.readRecord('billingDeliveries', id)).toMatchObject({
      state: 'queued',
      body: { hobbsTime: 0.9 },
    });
  });

  it('exports its flights', async () => {
    const { text } = await school.callOperation(admin, 'exportFlights', {
      firstDate: '2027-03-01',
      lastDate: '2027-03-31',
    });

    expect(text).toContain(
      '2027-03-08,12:00 PM,Lee Kim,10402,Dana Ortiz,N172SP,C172-WET,1200,1200.9,0.9,980,980.7,1,8.5,4,0,sent',
    );
  });

  it('exports its members', async () => {
    expect(await school.callOperation(admin, 'exportMembers')).toMatchObject({ rowCount: 5 });
  });

  it("refuses a series under the id of another member's, which has no receipt", async () => {
    const { seriesId } = await findRecordBy('bookings', (booking) => booking.seriesId);
    const input = { aircraftId: await getCessnaId(), ...school.getInterval('10:00', '11:00'), weekIndexes: [2] };

    expect(await getErrorCode(school.callOperation(pilot, 'createSeries', input, seriesId))).toBe('request_id_reused');
  });

  it("refuses a currency item under the id of another member's, which has no receipt", async () => {
    const { id } = await findRecordBy(
      'currencyItems',
      ({ memberId, kind }) => memberId !== pilot.id && kind === 'medical',
    );
    const input = { memberId: pilot.id, kind: 'flight_review', lastDate: '2027-03-01' };

    expect(await getErrorCode(school.callOperation(pilot, 'saveCurrencyItem', input, id))).toBe('request_id_reused');
  });
});
