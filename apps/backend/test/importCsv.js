export function previewCsv(school, text, requestId) {
  const input = { fileName: 'people.csv', contentBase64: Buffer.from(text).toString('base64') };
  return school.callOperation(school.admin, 'previewImport', input, requestId);
}

export function commitRows(school, { importJobId, rows }) {
  return school.callOperation(school.admin, 'commitImport', { importJobId, rows });
}
