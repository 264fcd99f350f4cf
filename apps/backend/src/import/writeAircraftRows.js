import { INSPECTION_DEFAULTS, INSPECTION_KINDS_BY_FIELD, INSPECTION_PRESETS } from '@ramplight/domain';
import { aircraftFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { buildNewAircraft } from '../aircraft/buildNewAircraft.js';
import { createRecord } from '../firestore/records.js';

function buildInspections(row) {
  return Object.entries(INSPECTION_KINDS_BY_FIELD)
    .filter(([field]) => row[field] !== null)
    .map(([field, kind]) => ({
      ...INSPECTION_DEFAULTS,
      ...INSPECTION_PRESETS[kind],
      id: `${row.newId}_${kind}`,
      kind,
      isRequired: true,
      [INSPECTION_PRESETS[kind].basis === 'tach' ? 'lastInspectionHours' : 'lastDate']: row[field],
    }));
}

export function writeAircraftRows(transactionContext, rows) {
  for (const row of rows) {
    const values = {
      ...pick(row, Object.keys(aircraftFormSchema.shape)),
      rateCode: row.rateCode ?? row.type,
      tach: row.tach ?? 0,
    };
    createRecord(transactionContext, 'aircraft', {
      ...buildNewAircraft(transactionContext, row.newId, values),
      inspections: buildInspections(row),
    });
  }
}
