import { DomainError, LIMITS } from '@ramplight/domain';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];

function decodeText(bytes) {
  const text = new TextDecoder().decode(bytes);
  if (text.includes('\0')) {
    throw new DomainError('file_not_utf8', 'File contains NUL characters');
  }
  // A spreadsheet can end its rows with a million empty ones. It hides a leading "sep=;" line, which is not a row.
  const contentLength =
    Buffer.from(bytes).findLastIndex((byte) => !'\r\n\t ,;'.includes(String.fromCharCode(byte))) + 1;
  const content = text.slice(0, text.length - (bytes.length - contentLength));
  if (content.split(/\r\n?|\n/, LIMITS.importLineCount + 1).length > LIMITS.importLineCount) {
    throw new DomainError('file_too_many_rows', 'File exceeds importLineCount');
  }
  const lastDelimiters = /^[\t,;]*/.exec(text.slice(content.length))[0];
  return `${content}${lastDelimiters}`.replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
}

/** Returns the rows of a CSV file. Title rows defeat a delimiter guess, so `rateRows` rates its first rows under each. */
export function readCsv(bytes, { previewRowCount, rateRows }) {
  const text = decodeText(bytes);
  const parseWith = (delimiter, options) => Papa.parse(text, { delimiter, newline: '\n', ...options });
  const delimiter = maxBy(DELIMITERS, (candidate) => rateRows(parseWith(candidate, { preview: previewRowCount }).data));
  const { data, errors } = parseWith(delimiter);
  if (errors.length > 0) {
    throw new DomainError('file_unclosed_quote', 'Quoted cell is malformed', { rowNumber: errors[0].row + 1 });
  }
  return data;
}
