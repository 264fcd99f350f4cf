import { deburr } from 'es-toolkit';

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

const VISIBLE_CHARACTER = /[^\s\p{C}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function hasVisibleText(text) {
  return VISIBLE_CHARACTER.test(text);
}

/** Returns records in the order of their `fullName` in a dictionary, where Émile comes before Tom. */
export function sortByName(records) {
  return [...records].sort((first, second) => NAME_COLLATOR.compare(first.fullName, second.fullName));
}

/** Returns the form in which names compare: without case, accents or punctuation. */
export function getNameKey(name) {
  return deburr(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
