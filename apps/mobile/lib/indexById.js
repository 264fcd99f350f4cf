export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}
