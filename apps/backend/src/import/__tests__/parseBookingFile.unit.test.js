import { buildDateCell, buildWorkbook } from '../../../test/buildWorkbook.js';
import { parseBookingFile } from '../parseBookingFile.js';

async function parseRows(content) {
  return (await parseBookingFile(Buffer.from(content), { timeZone: 'America/Denver' })).rows;
}

const getInstant = (wallTime, date = '2027-03-13') => Date.parse(`${date}T${wallTime}-07:00`);
const getInterval = (startTime, endTime) => ({ startAt: getInstant(startTime), endAt: getInstant(endTime) });

function parseDay(...lines) {
  return parseRows(['Date,Start,End,Aircraft,Pilot', ...lines.map((line) => `2027-03-13,${line}`)].join('\n'));
}

it.each([
  ['Date,Start,End', '3/13/2027,1:00 PM,3 pm'],
  ['Date,From,To', '13.03.2027,1300,1500'],
  ['Start,End', '2027-03-13 13:00,2027-03-13 15:00:00'],
  ['Start,End', '2027-03-13T20:00:00Z,2027-03-13T17:00-05:00'],
  ['Start date,Start time,End date,End time', '2027-03-13,13:00 MST,2027-03-13,15:00 MST'],
  ['Start,End', '46459.541666667,46459.625'],
])('reads the times under %s in %s', async (headers, cells) => {
  expect(await parseRows(`Pilot,${headers}\nLena Wu,${cells}`)).toMatchObject([
    { ...getInterval('13:00', '15:00'), errorCodes: [] },
  ]);
});

it("reads a workbook's date cells in the school's zone", async () => {
  const rows = [
    ['Pilot', 'Date', 'Start', 'End'],
    ['Lena Wu', ...[46459, 13 / 24, 15 / 24].map(buildDateCell)],
  ];

  expect(await parseRows(buildWorkbook({ Schedule: rows }))).toMatchObject([getInterval('13:00', '15:00')]);
});

it('ends a night flight on the next day', async () => {
  expect(await parseDay('22:00,00:30,N1,Lena Wu')).toMatchObject([{ endAt: getInstant('00:30', '2027-03-14') }]);
});

it.each([
  ['11:00,1:00', 'invalid_time_range'],
  ['25:00,26:00', 'invalid_time'],
  ['morning,12:00', 'invalid_time'],
  ['10:00 CET,12:00 CET', 'invalid_time'],
])('reports the times %s as %s', async (times, code) => {
  expect(await parseDay(`${times},N1,Lena Wu`)).toMatchObject([{ errorCodes: [code] }]);
});

it('widens times to the half hour and keeps those of the file', async () => {
  expect(await parseDay('13:15,14:45,N1,Lena Wu')).toMatchObject([
    { ...getInterval('13:00', '15:00'), fileInterval: getInterval('13:15', '14:45') },
  ]);
});

it('rounds a boundary down for both rows that share it', async () => {
  expect(await parseDay('08:00,09:45,N1,Lena Wu', '09:45,11:00,N1,Omar Haddad')).toMatchObject([
    getInterval('08:00', '09:30'),
    getInterval('09:30', '11:00'),
  ]);
});

it('does not round a real overlap away', async () => {
  expect(await parseDay('08:00,09:50,N1,Lena Wu', '09:40,11:00,N1,Omar Haddad')).toMatchObject([
    getInterval('08:00', '10:00'),
    getInterval('09:30', '11:00'),
  ]);
});

it.each([
  ['Confirmed,No', { isCancelled: false, errorCodes: [] }],
  ['Not cancelled,', { isCancelled: false, errorCodes: [] }],
  ['Confirmed,Yes', { isCancelled: true }],
  ['Late cancel,', { isCancelled: true }],
  ['Waitlisted,', { isCancelled: false, errorCodes: ['unconfirmed_status'] }],
])('reads the status and the cancelled flag "%s"', async (cells, expected) => {
  expect(
    await parseRows(`Pilot,Date,Start,End,Status,Cancelled\nLena Wu,2027-03-13,13:00,15:00,${cells}`),
  ).toMatchObject([expected]);
});

it('reads times in UTC when their header says so', async () => {
  const text = 'Pilot,Start (UTC),End (UTC)\nLena Wu,2027-03-13 20:00,2027-03-13 22:00';
  const options = {
    timeZone: 'America/Denver',
    headerRowNumber: 1,
    columnMapping: { pilotName: 0, startTime: 1, endTime: 2 },
  };

  expect((await parseBookingFile(Buffer.from(text), options)).rows).toMatchObject([getInterval('13:00', '15:00')]);
});
