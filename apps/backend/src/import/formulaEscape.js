/** Text that a spreadsheet would run as a formula. Leading apostrophes are included, so the escape is reversible. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that an export puts before such text. */
export function removeFormulaEscape(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
