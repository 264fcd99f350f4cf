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

  return runTransaction(context, async (scope) => {
    // A repeated request must not reopen its job: a second commit would replace the members that the first one wrote.
    if (await findRecord(scope, 'importJobs', scope.requestId)) {
      return { ...preview, importJobId: scope.requestId };
    }
    const existingJob = await readRecord(scope, 'importJobs', importJobId);
    const id = existingJob && existingJob.state !== 'committed' ? existingJob.id : scope.requestId;
    setRecord(scope, 'importJobs', {
      id,
      orgId: scope.organization.id,
      fileName,
      rows: preview.rows.length,
      errors: summarizeRowErrors(preview.rows),
      importedCount: 0,
      state: 'previewed',
      createdAt: scope.now,
    });
    return { ...preview, importJobId: id };
  });
}
