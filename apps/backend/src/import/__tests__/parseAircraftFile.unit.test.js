import { parseAircraftFile } from '../parseAircraftFile.js';

async function parseRow(values) {
  const cells = { Registration: 'n52pa', Model: 'Archer', Hobbs: '10', Tach: '3000', ...values };
  const text = `${Object.keys(cells)}\n${Object.values(cells).map((cell) => `"${cell}"`)}`;
  return (await parseAircraftFile(Buffer.from(text), { today: '2027-03-10' })).rows[0];
}

it.each([
  [{ Make: 'Piper' }, { registration: 'N52PA', type: 'Piper Archer' }],
  [{ Make: 'Piper', Model: 'Piper Archer' }, { type: 'Piper Archer' }],
  [{ Class: 'Multi-engine land' }, { aircraftClass: 'amel' }],
  [
    { Class: 'AATD', Tach: '' },
    { aircraftClass: 'simulator', tach: null },
  ],
  [{ Hobbs: '3,412.6 h' }, { hobbs: 3412.6 }],
  [{ Hobbs: '3412,6' }, { hobbs: 3412.6 }],
  [{ 'Last annual': 'Nov 2026' }, { annualDate: '2026-11-01' }],
  [{ 'Annual (due)': '2027-11-30' }, { annualDate: null }],
])('reads %j', async (values, expected) => {
  expect(await parseRow(values)).toMatchObject({ ...expected, errorCodes: [] });
});

it.each([
  [{ Hobbs: '' }, 'missing_value'],
  [{ Hobbs: '3.412' }, 'invalid_number'],
  [{ Class: 'Balloon' }, 'unknown_class'],
  [{ Annual: '2027-11-30' }, 'date_in_future'],
  [{ '100 hour': '3050' }, 'inspection_above_tach'],
])('reports %j as %s', async (values, code) => {
  expect((await parseRow(values)).errorCodes).toEqual([code]);
});
