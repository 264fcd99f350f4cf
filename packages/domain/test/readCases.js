import { readFileSync } from 'node:fs';

/** Returns a table of { name, input, expected }, computed with Python's zoneinfo and dateutil from 14 CFR and RFC 5545. */
export function readCases(groupName) {
  return JSON.parse(readFileSync(new URL(`cases/${groupName}.json`, import.meta.url), 'utf8'));
}
