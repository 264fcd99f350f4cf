const SIGNIFICANT_REMARK = /\b(exp|due|valid|next|class|exam\b|issue|utc|gmt|zulu)/i;

/** Reduces text to lower-case letters and digits: "E-MAIL " and "Email" both become "email". */
export function normalizeWords(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Drops a remark in parentheses unless it changes what the column holds, as in "Flight review (due)". */
function normalizeHeader(header) {
  const [title, remark = ''] = header.split('(', 2);
  return normalizeWords(SIGNIFICANT_REMARK.test(remark) ? header : title);
}

/** Returns the column index of each field that a header matches. */
export function matchColumns(headers, headerPatterns) {
  const normalizedHeaders = headers.map(normalizeHeader);
  const columnMapping = {};
  for (const [field, patterns] of Object.entries(headerPatterns)) {
    const indexes = patterns.map((pattern) => normalizedHeaders.findIndex((header) => pattern.test(header)));
    const columnIndex = indexes.find((index) => index >= 0);
    if (columnIndex !== undefined) {
      columnMapping[field] = columnIndex;
    }
  }
  return columnMapping;
}
