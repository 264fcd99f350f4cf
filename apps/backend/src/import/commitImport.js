import { hash } from 'node:crypto';
import { ADMIN_ROLES, commitImportSchema, DomainError, validateImportRows } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { readValidationOptions, summarizeRowErrors } from './importJobs.js';
import { assertRowsWithinLimit } from './parseMemberCsv.js';
import { writeImportedMember } from './writeImportedMember.js';

export const inputSchema = commitImportSchema;
export const allowedRoles = ADMIN_ROLES;

/** Ids derive from the job, so a repeated commit can return them. Hashing keeps them from being sequential. */
function listMemberIds(importJobId, memberCount) {
  return Array.from({ length: memberCount }, (_, index) => hash('sha256', `${importJobId}:${index}`).slice(0, 24));
}

/** Returns the fields of the job after the attempt. A row error writes those fields and nothing else. */
async function attemptCommit(transactionContext, { importJobId, rows }) {
  const job = await readRecord(transactionContext, 'importJobs', importJobId);
  if (job.state === 'committed') {
    return job;
  }
  const options = await readValidationOptions(transactionContext);
  const errors = summarizeRowErrors(validateImportRows(rows, options));
  const importedRows = errors.length === 0 ? rows : [];

  const memberIds = listMemberIds(importJobId, importedRows.length);
  importedRows.forEach((row, index) =>
    writeImportedMember(transactionContext, { memberId: memberIds[index], row, today: options.today }),
  );
  const result = {
    id: importJobId,
    state: errors.length === 0 ? 'committed' : 'failed',
    errors,
    importedCount: importedRows.length,
  };
  updateRecord(transactionContext, 'importJobs', result);
  return result;
}

/** Validates the rows again and writes all of them in one commit, or none. A job imports once. */
export async function commitImport(context, input) {
  assertRowsWithinLimit(input.rows);
  const { state, errors, importedCount } = await runTransaction(context, (transactionContext) =>
    attemptCommit(transactionContext, input),
  );
  if (state === 'failed') {
    throw new DomainError('import_has_errors', 'Rows failed validation', {
      errorRowCount: errors.length,
      firstRowNumber: errors[0].rowNumber,
    });
  }
  return { importedCount, memberIds: listMemberIds(input.importJobId, importedCount) };
}
