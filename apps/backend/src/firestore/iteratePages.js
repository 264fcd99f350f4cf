import { toRecord } from './records.js';

const PAGE_SIZE = 200;

/** Yields the records of `query` one page at a time. */
export async function* iteratePages(query) {
  let snapshot = await query.limit(PAGE_SIZE).get();
  while (!snapshot.empty) {
    yield snapshot.docs.map(toRecord);
    if (snapshot.size < PAGE_SIZE) {
      return;
    }
    snapshot = await query.startAfter(snapshot.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
