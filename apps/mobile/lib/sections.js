import { groupBy } from 'es-toolkit';

/** Returns the sections of a CardList: one for each title that `getTitle` gives, in the order of `items`. */
export function groupIntoSections(items, getTitle) {
  return Object.entries(groupBy(items, getTitle)).map(([title, sectionItems]) => ({ title, items: sectionItems }));
}
