import { hash } from 'node:crypto';
import { ADMIN_ROLES, commitImportSchema, DomainError, validateImportRows } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { writeReceipt } from '../requests/receipts.js';
import { readValidationOptions, summarizeRowErrors } from './importJobs.js';
import { assertRowsWithinLimit } from './parseMemberCsv.js';
import { writeImportedMember } from './writeImportedMember.js';

export const inputSchema = commitImportSchema;
export const allowedRoles = ADMIN_ROLES;

/** Ids derive from the job, so a repeated commit can return them. Hashing keeps them from being sequential. */
function listMemberIds(importJobId, memberCount) {
  return Array.from({ length: memberCount }, (_, index) => hash('sha256', `${importJobId}:${index}`).slice(0, 24));
}

function buildResult({ id, importedCount }) {
  return { importedCount, memberIds: listMemberIds(id, importedCount) };
}

/** Returns { result } or, after storing them in the job and writing nothing else, the row { errors }. */
async function attemptCommit(transactionContext, { importJobId, rows }) {
  const job = await readRecord(transactionContext, 'importJobs', importJobId);
  if (job.state === 'committed') {
    return { result: buildResult(job) };
  }
  const options = await readValidationOptions(transactionContext);
  const errors = summarizeRowErrors(validateImportRows(rows, options));
  if (errors.length > 0) {
    updateRecord(transactionContext, 'importJobs', { id: importJobId, state: 'failed', errors });
    return { errors };
  }
  const committedJob = { id: importJobId, state: 'committed', errors, importedCount: rows.length };
  const result = buildResult(committedJob);
  rows.forEach((row, index) =>
    writeImportedMember(transactionContext, { memberId: result.memberIds[index], row, today: options.today }),
  );
  updateRecord(transactionContext, 'importJobs', committedJob);
  writeReceipt(transactionContext, result);
  return { result };
}

/** Validates the rows again and writes all of them in one commit, or none. A job imports once. */
export async function commitImport(context, input) {
  assertRowsWithinLimit(input.rows);
  const { result, errors } = await runTransaction(context, (transactionContext) =>
    attemptCommit(transactionContext, input),
  );
  if (errors) {
    throw new DomainError('import_has_errors', 'Rows failed validation', {
      errorRowCount: errors.length,
      firstRowNumber: errors[0].rowNumber,
    });
  }
  return result;
}
