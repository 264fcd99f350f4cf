import { LIMITS } from '@ramplight/domain';
import { formatCount } from '../commonText';

const REQUIRED_COLUMN_NAMES = {
  fullName: 'a name',
  registration: 'a registration',
  type: 'a type',
  startTime: 'a start',
  endTime: 'an end',
  pilotName: 'a pilot',
};
const SPLIT_FILE = 'Split it into smaller files and import them one at a time.';
const SAVE_AS_CSV = 'In your spreadsheet, choose Save As, then "CSV UTF-8", and pick that file.';

export const IMPORT_ERRORS = {
  file_empty: () => ['There is nothing to import', 'It needs a header row and at least one row below it.'],
  file_too_large: ({ isUnpacked }) =>
    isUnpacked ? ['This workbook is too large to open', SAVE_AS_CSV] : ['This file is larger than 5 MB', SPLIT_FILE],
  file_too_many_rows: () => [
    'This file has too many rows or columns',
    `It can have ${formatCount(LIMITS.importLineCount, 'line')}, empty ones included. ${SPLIT_FILE}`,
  ],
  file_is_workbook: () => [
    "This workbook can't be read",
    'Save it as .xlsx without a password, or as "CSV UTF-8", and pick that file.',
  ],
  file_not_utf8: () => ["This file isn't UTF-8 text", SAVE_AS_CSV],
  file_unclosed_quote: ({ rowNumber }) => [
    `Row ${rowNumber} has a stray quotation mark`,
    'Fix that cell and pick the file again.',
  ],
  file_extra_cells: ({ rowNumber }) => [
    `Row ${rowNumber} has more cells than the header`,
    'A comma inside a name or note is the usual cause. Put that cell in quotation marks and pick the file again.',
  ],
  header_row_unknown: () => [
    "We couldn't find the header row",
    'Choose the row that names the columns, or say that there is none.',
  ],
  column_missing: ({ field }) => [
    `We couldn't find ${REQUIRED_COLUMN_NAMES[field]} column`,
    'Choose the column that holds it.',
  ],
  import_too_large: ({ rowCount, fittingRowCount }) => [
    'Too many rows for one import',
    `This file has ${formatCount(rowCount, 'row')}, and the first ${formatCount(fittingRowCount, 'row')} fit. Split it and import each part.`,
  ],
  import_has_errors: ({ firstRowNumber }) => [
    'Nothing was imported',
    `Row ${firstRowNumber} now has a problem. Fix it and confirm again.`,
  ],
  report_too_large: () => [
    'Too many bookings for one report',
    `A report covers up to ${formatCount(LIMITS.reportBookingCount, 'booking')}. Choose a shorter range.`,
  ],
  export_too_large: () => [
    'Too many flights for one file',
    `A file holds up to ${formatCount(LIMITS.exportFlightCount, 'flight')}. Choose a shorter range.`,
  ],
};
