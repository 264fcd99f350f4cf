import { getNextSlotStart, hasReadableTimes, HOUR_MS, omitProblems } from '@ramplight/domain';
import { IMPORT_ROW_SCHEMAS } from '@ramplight/domain/schemas';
import { difference, isEqual, pick, pickBy, union } from 'es-toolkit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useNow, useSession } from '../../hooks/useSession';
import { describeRowProblem } from '../../lib/text/importProblemText';
import { FormSheet } from '../form';
import { Notice } from '../ui';
import { ImportRowField } from './ImportRowField';

const BASIC_FIELDS = {
  people: ['fullName', 'email', 'billingAccountNo', 'role'],
  aircraft: ['registration', 'type', 'aircraftClass', 'rateCode', 'hobbs', 'tach'],
  bookings: ['memberId', 'aircraftId', 'instructorId', 'startAt'],
};

/** The fields to show for a problem, where they are not just its own. `startAt` edits both times. */
const FIELDS_BY_PROBLEM_FIELD = { medicalExpiresAt: ['medicalExpiresAt', 'medicalClass'], endAt: ['startAt'] };

/** A booking's row opens with the ids that its text was matched to. */
function getRowValues(row) {
  const matchedFields = difference(
    ['memberId', 'aircraftId', 'instructorId'],
    row.errors.map(({ field }) => field),
  );
  return { memberId: null, ...omitProblems(row), ...pick(row.draft ?? {}, matchedFields) };
}

/** The time pickers need instants, so unreadable times open on the next slot. */
function getFallbackInterval(row, now, timeZone) {
  const startAt = Number.isFinite(row.startAt) ? row.startAt : getNextSlotStart(now, timeZone);
  return { startAt, endAt: startAt + 2 * HOUR_MS };
}

/** Edits the basic fields of an import row, and each other field that has a problem. */
export function EditRowSheet({ kind, row, onSave, onClose }) {
  const { timeZone } = useSession();
  const now = useNow();
  const rowValues = getRowValues(row);
  const form = useSchemaForm(IMPORT_ROW_SCHEMAS[kind], {
    ...rowValues,
    ...(kind === 'bookings' && !hasReadableTimes(row) && getFallbackInterval(row, now, timeZone)),
  });
  const problemFields = [...row.errors, ...row.warnings].flatMap(
    ({ field }) => FIELDS_BY_PROBLEM_FIELD[field] ?? field ?? [],
  );

  function handleSubmit(values) {
    const changes = pickBy(values, (value, field) => !isEqual(value, rowValues[field]));
    onSave(changes.startAt || changes.endAt ? { ...changes, fileInterval: null } : changes);
    onClose();
  }

  return (
    <FormSheet
      title={`Row ${row.rowNumber}`}
      form={form}
      submitLabel="Save row"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {row.errors.map((error, index) => (
        <Notice key={index} tone="error" title={describeRowProblem(error, timeZone)} />
      ))}
      {union(problemFields, BASIC_FIELDS[kind]).map((name) => (
        <ImportRowField key={name} form={form} name={name} row={row} />
      ))}
    </FormSheet>
  );
}
