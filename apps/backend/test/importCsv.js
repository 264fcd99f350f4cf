export function previewCsv(school, text, { requestId, ...options } = {}) {
  const input = { fileName: 'export.csv', contentBase64: Buffer.from(text).toString('base64'), ...options };
  return school.callOperation(school.admin, 'previewImport', input, requestId);
}

export function commitRows(school, { kind, importJobId, rows, partIndex }) {
  return school.callOperation(school.admin, 'commitImport', { kind, importJobId, rows, partIndex });
}

/** Previews a file and commits its rows unchanged. */
export async function importCsv(school, kind, text) {
  return commitRows(school, await previewCsv(school, text, { kind }));
}
