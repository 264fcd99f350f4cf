import { sortByName } from '../names.js';

it('sorts names as a dictionary does', () => {
  const members = ['Tom', 'Émile', 'de Vries', 'Zoe'].map((fullName) => ({ fullName }));

  expect(sortByName(members).map(({ fullName }) => fullName)).toEqual(['de Vries', 'Émile', 'Tom', 'Zoe']);
});
