import { deburr } from 'es-toolkit';
import { useMemo, useState } from 'react';

function normalizeText(text) {
  return deburr(text).toLowerCase();
}

/** Filters members or profiles by name, e-mail and account number, ignoring case, accents and word order. */
export function usePeopleSearch(people) {
  const [searchText, setSearchText] = useState('');
  const searchIndex = useMemo(
    () =>
      people.map((person) => ({
        person,
        text: normalizeText([person.fullName, person.email, person.billingAccountNo].join(' ')),
      })),
    [people],
  );
  const matches = useMemo(() => {
    const words = normalizeText(searchText).split(/[\s,]+/);
    return searchIndex.filter(({ text }) => words.every((word) => text.includes(word))).map(({ person }) => person);
  }, [searchIndex, searchText]);
  return { searchText, setSearchText, matches };
}
