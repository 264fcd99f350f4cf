import { deburr } from 'es-toolkit';
import { useMemo, useState } from 'react';

function normalizeText(text) {
  return deburr(text).toLowerCase();
}

/** Filters members or profiles by name, e-mail and account number, ignoring case, accents and word order. */
export function useMemberSearch(members) {
  const [searchText, setSearchText] = useState('');
  const searchIndex = useMemo(
    () =>
      members.map((member) => ({
        member,
        text: normalizeText([member.fullName, member.email, member.billingAccountNo].join(' ')),
      })),
    [members],
  );
  const matches = useMemo(() => {
    const words = normalizeText(searchText).split(/[\s,]+/);
    return searchIndex.filter(({ text }) => words.every((word) => text.includes(word))).map(({ member }) => member);
  }, [searchIndex, searchText]);
  return { searchText, setSearchText, matches };
}
