import Papa from 'papaparse';
import { FORMULA_PATTERN } from '../import/formulaEscape.js';

/** The byte-order mark makes Excel read the file as UTF-8. */
export function formatCsv(headers, rows) {
  return `\uFEFF${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
