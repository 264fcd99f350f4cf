import { ADMIN_ROLES, previewImportSchema } from '@ramplight/domain';
import { readRecord, saveRecord } from '../firestore/records.js';
import { commitRequest, runStep } from '../requests/receipts.js';
import { readValidationOptions, summarizeRowErrors } from './importJobs.js';
import { parseMemberCsv } from './parseMemberCsv.js';

export const inputSchema = previewImportSchema;
export const allowedRoles = ADMIN_ROLES;

function saveImportJob(context, { importJobId, fileName }, rows) {
  return commitRequest(context, async (transactionContext) => {
    const storedJob = await readRecord(transactionContext, 'importJobs', importJobId);
    const reusedJob = storedJob?.state === 'committed' ? null : storedJob;
    const job = {
      id: reusedJob?.id ?? context.requestId,
      orgId: context.organization.id,
      fileName,
      rows: rows.length,
      errors: summarizeRowErrors(rows),
      importedCount: 0,
      state: 'previewed',
      createdAt: context.now,
    };
    saveRecord(transactionContext, 'importJobs', job, reusedJob);
    return { importJobId: job.id };
  });
}

/** Reads a file and returns its rows. With `importJobId`, a changed column mapping reuses the job of the first preview. */
export async function previewImport(context, { importJobId, fileName, contentBase64, columnMapping, dateOrders }) {
  const options = { ...(await readValidationOptions(context)), columnMapping, dateOrders };
  const preview = parseMemberCsv(Buffer.from(contentBase64, 'base64'), options);

  // The rows are personal data and too large for a receipt, so only the job is a recorded step.
  const job = await runStep(context, 'job', (stepContext) =>
    saveImportJob(stepContext, { importJobId, fileName }, preview.rows),
  );
  return { ...preview, ...job };
}
