import { takeFirstPart } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { estimateStoredSize, MAX_COMMIT_BYTES } from '../../../test/estimateCommitSize.js';
import { commitRows, importCsv, previewCsv } from '../../../test/importCsv.js';
import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

/** Tomorrow from 10:00 to 12:00, which is also the default time of School.addBooking. */
const LESSON_LINE = '2027-03-11,10:00,12:00,N172SP,Maya Chen,Dana Ruiz,';

const buildText = (lines) => ['Date,Start,End,Aircraft,Pilot,Instructor,Status', ...lines].join('\n');
const previewLines = (...lines) => previewCsv(school, buildText(lines), { kind: 'bookings' });
const importLines = (...lines) => importCsv(school, 'bookings', buildText(lines));

describe('an imported booking', () => {
  it('is confirmed for the matched aircraft and people', async () => {
    await importLines(LESSON_LINE);

    expect(await school.listRecords('bookings')).toMatchObject([
      {
        status: 'confirmed',
        aircraftId,
        memberId: pilot.id,
        instructorId: instructor.id,
        ...school.getInterval('10:00', '12:00'),
      },
    ]);
  });

  it('holds its time', async () => {
    await importLines(LESSON_LINE);

    expect(await getErrorCode(school.addBooking(await school.addPilot(), { aircraftId }))).toBe('slot_taken');
  });

  it('notifies nobody', async () => {
    const notifications = await school.listRecords('notifications');

    await importLines(LESSON_LINE);

    expect(await school.listRecords('notifications')).toEqual(notifications);
  });

  it('is not added again, even after it was cancelled', async () => {
    await importLines(LESSON_LINE);
    const [booking] = await school.listRecords('bookings');
    await school.callOperation(admin, 'cancelBooking', { bookingId: booking.id, reason: 'illness' });

    expect(await previewLines(LESSON_LINE)).toMatchObject({ rows: [], omittedCounts: { imported: 1 } });
  });
});

describe('the preview', () => {
  it('leaves out past and cancelled rows, and counts them', async () => {
    const preview = await previewLines(LESSON_LINE, LESSON_LINE.replace('03-11', '03-09'), `${LESSON_LINE}Cancelled`);

    expect(preview).toMatchObject({ rows: [{ rowNumber: 2, errors: [] }], omittedCounts: { past: 1, cancelled: 1 } });
  });

  it('reports an overlap within the file', async () => {
    const { rows } = await previewLines(LESSON_LINE, '2027-03-11,11:00,13:00,N172SP,Avery Stone,,');

    expect(rows[1].errors).toMatchObject([{ code: 'overlap', resource: 'aircraft', otherRowNumber: 2 }]);
  });

  it('reports an overlap with the schedule', async () => {
    await school.addBooking(pilot, { aircraftId, ...school.getInterval('09:00', '10:30') });

    expect((await previewLines(LESSON_LINE)).rows[0].errorCodes).toEqual(['overlap']);
  });

  it('does not guess between nameMatches', async () => {
    await school.addMember({ fullName: 'Maya Chen' });

    expect((await previewLines(LESSON_LINE)).rows[0].errorCodes).toEqual(['ambiguous_person']);
  });

  it('tells nameMatches apart by e-mail address', async () => {
    const namesake = await school.addMember({ fullName: 'Maya Chen' });
    const text = `Start,End,Aircraft,Pilot,Email\n2027-03-11 10:00,2027-03-11 12:00,N172SP,Maya Chen,${namesake.email}`;

    expect((await previewCsv(school, text, { kind: 'bookings' })).rows[0].draft.memberId).toBe(namesake.id);
  });

  it('only warns about a pilot who is not eligible', async () => {
    const { rows } = await previewLines('2027-03-11,10:00,12:00,N172SP,Avery Stone,,');

    expect(rows).toMatchObject([{ errors: [], warnings: [{ code: 'not_eligible', value: 'medical_missing' }] }]);
  });
});

describe('the commit', () => {
  it('writes nothing when a time was taken after the preview', async () => {
    const preview = await previewLines(LESSON_LINE.replace('03-11', '03-12'), LESSON_LINE);
    await school.addBooking(pilot, { aircraftId });

    expect(await getErrorCode(commitRows(school, preview))).toBe('import_has_errors');
    expect(await school.listRecords('bookings')).toHaveLength(1);
  });

  it('imports a large file in parts of whole days, each with at least 300 lessons', async () => {
    const lines = range(1, 71).flatMap((dayOffset) =>
      range(6, 18, 2).map(
        (hour) => `${school.getDate(dayOffset)},${hour}:00,${hour + 2}:00,N172SP,Maya Chen,Dana Ruiz,`,
      ),
    );
    const preview = await previewLines(...lines);
    const firstPart = takeFirstPart(preview.rows, school.organization.timezone);

    await commitRows(school, { ...preview, rows: firstPart });
    const commitSize = await estimateStoredSize(school, ['bookings', 'events', 'slots', 'freeBusy']);
    await commitRows(school, { ...preview, rows: preview.rows.slice(firstPart.length), partIndex: 1 });

    expect(firstPart).toHaveLength(396);
    expect(commitSize).toBeLessThan(MAX_COMMIT_BYTES);
    expect(await school.listRecords('bookings')).toHaveLength(420);
  });
});
