import { DomainError, LIMITS, MINUTE_MS } from '@ramplight/domain';
import { compact, sumBy } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const MAX_CELL_COUNT = 3_000_000;
const FIRST_DATE_YEAR = 1905;

/** Unpacks the XML parts. Each is cut off at the size that it declares, so the limit holds for a file that understates it. */
function unpackParts(bytes) {
  let byteCount = 0;
  function isIncluded({ name, originalSize }) {
    const isXml = /\.(xml|rels)$/.test(name);
    byteCount += isXml ? originalSize : 0;
    if (byteCount > LIMITS.importUnpackedBytes) {
      throw new DomainError('file_too_large', 'Workbook exceeds importUnpackedBytes', { isUnpacked: true });
    }
    return isXml;
  }
  return unzipSync(bytes, { filter: isIncluded });
}

/** The reader fills the rectangle up to the last cell of a sheet, however few cells it has. */
function countRectangleCells(xmlBytes) {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters, rowText] of Buffer.from(xmlBytes)
    .toString()
    .matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)["']/g)) {
    rowCount = Math.max(rowCount, Number(rowText));
    columnCount = Math.max(
      columnCount,
      [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rowCount > LIMITS.importLineCount ? Infinity : rowCount * columnCount;
}

/** A date cell holds a wall time, encoded as UTC. One without a date lies in the spreadsheet's first years. */
function formatCell(value) {
  if (!(value instanceof Date)) {
    return String(value ?? '');
  }
  const wallTime = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  const [date, time] = wallTime.toISOString().slice(0, 16).split('T');
  return compact([
    wallTime.getUTCFullYear() >= FIRST_DATE_YEAR && date,
    (time !== '00:00' || wallTime.getUTCFullYear() < FIRST_DATE_YEAR) && time,
  ]).join(' ');
}

/** Returns { name, rows } for each sheet of an .xlsx file, with every cell as text. */
export async function readWorkbook(bytes) {
  try {
    const parts = unpackParts(bytes);
    if (sumBy(Object.values(parts), countRectangleCells) > MAX_CELL_COUNT) {
      throw new DomainError('file_too_many_rows', 'Workbook exceeds importLineCount or MAX_CELL_COUNT');
    }
    const sheets = await readExcelFile(new Blob([zipSync(parts, { level: 0 })]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(formatCell)) }));
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new DomainError('file_is_workbook', 'File is not a readable .xlsx workbook');
  }
}
