import { hash } from 'node:crypto';
import { addBookingRowErrors, addProblems, ADMIN_ROLES, DomainError, validateImportRows } from '@ramplight/domain';
import { commitImportSchema } from '@ramplight/domain/schemas';
import { identity } from 'es-toolkit';
import { commitSlotChange } from '../bookings/slots.js';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { refreshRosterEntries } from '../members/roster.js';
import { readImportedKeys, readImportFacts, readScheduleFacts, summarizeRowErrors } from './importFacts.js';
import { mapWithinDocumentLimit } from './parseMemberFile.js';
import { writeAircraftRows } from './writeAircraftRows.js';
import { writeBookingRows } from './writeBookingRows.js';
import { writeMemberRows } from './writeMemberRows.js';

export const inputSchema = commitImportSchema;
export const allowedRoles = ADMIN_ROLES;

const WRITERS = { people: writeMemberRows, aircraft: writeAircraftRows, bookings: writeBookingRows };

/** Ids derive from the job, so a repeated commit can return them. Hashing keeps them from being sequential. */
function getRecordId({ importJobId, partIndex }, index) {
  return hash('sha256', `${importJobId}:${partIndex}:${index}`).slice(0, 24);
}

function buildResult(input) {
  const memberIds =
    input.kind === 'people' ? input.rows.map((row, index) => row.memberId ?? getRecordId(input, index)) : [];
  return { importedCount: input.rows.length, memberIds };
}

async function readValidatedRows(transactionContext, { kind, rows }) {
  if (kind !== 'bookings') {
    const facts = await readImportFacts(transactionContext);
    return { facts, rows: validateImportRows(kind, rows, facts) };
  }
  const [facts, scheduleFacts, importedKeys] = await Promise.all([
    readImportFacts(transactionContext),
    readScheduleFacts(transactionContext, rows),
    readImportedKeys(transactionContext),
  ]);
  const validatedRows = addBookingRowErrors(rows, { ...facts, ...scheduleFacts });
  return {
    facts,
    rows: validatedRows.map((row) =>
      importedKeys.has(row.importKey) ? addProblems(row, [{ code: 'already_imported' }]) : row,
    ),
  };
}

async function writeImport(transactionContext, input) {
  const job = await readRecord(transactionContext, 'importJobs', input.importJobId);
  if (job.state === 'committed' && input.partIndex < Math.max(job.partCount, 1)) {
    return buildResult(input);
  }
  const { facts, rows } = await readValidatedRows(transactionContext, input);
  const errors = summarizeRowErrors(rows);
  if (errors.length > 0) {
    throw new DomainError('import_has_errors', 'Rows failed validation', {
      errors,
      firstRowNumber: errors[0].rowNumber,
    });
  }
  await WRITERS[input.kind](
    transactionContext,
    rows.map((row, index) => ({ ...row, newId: getRecordId(input, index) })),
    facts,
  );
  updateRecord(transactionContext, 'importJobs', {
    id: job.id,
    state: 'committed',
    errors: [],
    importedCount: job.importedCount + rows.length,
    partCount: input.partIndex + 1,
  });
  return buildResult(input);
}

function recordFailure(context, importJobId, errors) {
  return runTransaction(context, async (transactionContext) => {
    const { state } = await readRecord(transactionContext, 'importJobs', importJobId);
    updateRecord(transactionContext, 'importJobs', {
      id: importJobId,
      state: state === 'committed' ? state : 'failed',
      errors,
    });
  });
}

/** Validates the rows again and writes all of them in one commit, or none. Each part of a job imports once. */
export async function commitImport(context, input) {
  if (input.kind === 'people') {
    mapWithinDocumentLimit(input.rows, identity);
  }
  try {
    const result = await commitSlotChange({ ...context, isBulk: true }, (transactionContext) =>
      writeImport(transactionContext, input),
    );
    await refreshRosterEntries(context, result.memberIds);
    return result;
  } catch (error) {
    if (error.code === 'import_has_errors') {
      await recordFailure(context, input.importJobId, error.details.errors);
    }
    throw error;
  }
}
