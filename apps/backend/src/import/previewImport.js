import { ADMIN_ROLES, previewImportSchema } from '@ramplight/domain';
import { findRecord, readRecord, runTransaction, setRecord } from '../firestore/records.js';
import { readValidationOptions, summarizeRowErrors } from './importJobs.js';
import { parseMemberCsv } from './parseMemberCsv.js';

export const inputSchema = previewImportSchema;
export const allowedRoles = ADMIN_ROLES;

/** Reads a file and returns its rows. With `importJobId`, a changed column mapping reuses the job of the first preview. */
export async function previewImport(context, { importJobId, fileName, contentBase64, columnMapping, dateOrders }) {
  const options = { ...(await readValidationOptions(context)), columnMapping, dateOrders };
  const preview = parseMemberCsv(Buffer.from(contentBase64, 'base64'), options);

  return runTransaction(context, async (transactionContext) => {
    // A repeated request must not reopen its job: a second commit would replace the members that the first one wrote.
    if (await findRecord(transactionContext, 'importJobs', transactionContext.requestId)) {
      return { ...preview, importJobId: transactionContext.requestId };
    }
    const existingJob = await readRecord(transactionContext, 'importJobs', importJobId);
    const id = existingJob && existingJob.state !== 'committed' ? existingJob.id : transactionContext.requestId;
    setRecord(transactionContext, 'importJobs', {
      id,
      orgId: transactionContext.organization.id,
      fileName,
      rows: preview.rows.length,
      errors: summarizeRowErrors(preview.rows),
      importedCount: 0,
      state: 'previewed',
      createdAt: transactionContext.now,
    });
    return { ...preview, importJobId: id };
  });
}
