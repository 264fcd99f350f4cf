import { buildAircraft, TODAY } from '../../../test/builders.js';
import { INSPECTION_PRESETS, listInspectionStatuses } from '../inspections.js';

it.each([
  ['2027-03-01', 'current'],
  ['2027-02-15', 'due_soon'],
  ['2027-02-08', 'due_soon'],
  ['2027-02-07', 'expired'],
])('on March 10, a VOR check from %s is %s', (lastDate, expected) => {
  const aircraft = buildAircraft({ inspections: [{ ...INSPECTION_PRESETS.vor, lastDate }] });

  expect(listInspectionStatuses(aircraft, TODAY)).toMatchObject([{ status: expected }]);
});
