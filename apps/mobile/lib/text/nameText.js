export function getFirstName(fullName) {
  return fullName.split(' ')[0];
}

const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

export function getSurname(fullName) {
  return fullName.split(/[\s,]+/).findLast((word) => !NAME_SUFFIX.test(word)) ?? fullName;
}

export function getInitials(fullName) {
  const [firstInitial, ...otherInitials] = fullName.split(/\s+/).map((word) => [...word][0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Returns "D. Ortiz" for "Dana Ortiz". */
export function abbreviateName(fullName) {
  const [firstName, ...otherNames] = fullName.split(' ');
  return otherNames.length > 0 ? `${[...firstName][0]}. ${otherNames.join(' ')}` : fullName;
}
