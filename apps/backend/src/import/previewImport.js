import { ADMIN_ROLES, IMPORT_JOB_DEFAULTS, isPastRow, LIMITS, validateBookingRows } from '@ramplight/domain';
import { previewImportSchema } from '@ramplight/domain/schemas';
import { groupBy, mapValues } from 'es-toolkit';
import { readCollection, readRecord, saveRecord } from '../firestore/records.js';
import { commitRequest, runStep } from '../requests/receipts.js';
import { readImportedKeys, readImportFacts, readScheduleFacts, summarizeRowErrors } from './importFacts.js';
import { parseAircraftFile } from './parseAircraftFile.js';
import { parseBookingFile } from './parseBookingFile.js';
import { parseMemberFile } from './parseMemberFile.js';
import { buildTooLargeError } from './readColumns.js';

export const inputSchema = previewImportSchema;
export const allowedRoles = ADMIN_ROLES;

/** Returns why the preview leaves a booking's row out, or 'included'. */
function classifyBookingRow(row, importedKeys, context) {
  if (row.isCancelled) {
    return 'cancelled';
  }
  if (isPastRow(row, context)) {
    return 'past';
  }
  return importedKeys.has(row.importKey) ? 'imported' : 'included';
}

async function previewBookings(bytes, options, context) {
  const [{ rows: fileRows, ...layout }, importedKeys] = await Promise.all([
    parseBookingFile(bytes, options),
    readImportedKeys(context),
  ]);
  const { included: rows = [], ...omittedRows } = groupBy(fileRows, (row) =>
    classifyBookingRow(row, importedKeys, context),
  );
  if (rows.length > LIMITS.importBookingRowCount) {
    throw buildTooLargeError(rows.length, LIMITS.importBookingRowCount);
  }
  const [scheduleFacts, profiles] = await Promise.all([
    readScheduleFacts(context, rows),
    readCollection(context, 'memberProfiles'),
  ]);
  return {
    ...layout,
    rows: validateBookingRows(rows, { ...options, ...scheduleFacts, profiles }),
    omittedCounts: mapValues(omittedRows, ({ length }) => length),
  };
}

const PREVIEWERS = { people: parseMemberFile, aircraft: parseAircraftFile, bookings: previewBookings };

function saveImportJob(context, { kind, importJobId, fileName }, rows) {
  return commitRequest(context, async (transactionContext) => {
    const storedJob = await readRecord(transactionContext, 'importJobs', importJobId);
    const reusedJob = storedJob?.state === 'committed' ? null : storedJob;
    const job = {
      ...IMPORT_JOB_DEFAULTS,
      kind,
      id: reusedJob?.id ?? context.requestId,
      orgId: context.organization.id,
      fileName,
      rows: rows.length,
      errors: summarizeRowErrors(rows),

      state: 'previewed',
      createdAt: context.now,
    };
    saveRecord(transactionContext, 'importJobs', job, reusedJob);
    return { importJobId: job.id };
  });
}

/** Reads a file and returns its rows. With `importJobId`, a changed column mapping reuses the job of the first preview. */
export async function previewImport(context, { kind, importJobId, fileName, contentBase64, ...choices }) {
  const options = { ...(await readImportFacts(context)), ...choices };
  const preview = await PREVIEWERS[kind](Buffer.from(contentBase64, 'base64'), options, context);
  // The rows are personal data and too large for a receipt, so only the job is a recorded step.
  const job = await runStep(context, 'job', (stepContext) =>
    saveImportJob(stepContext, { kind, importJobId, fileName }, preview.rows),
  );
  return { ...preview, ...job, kind };
}
