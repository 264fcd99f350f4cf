import { assertLinkBaseUrl } from '../scripts/assertLinkBaseUrl.js';

it.each(['https://links.example.com', 'https://handlelinkrequest-123.us-central1.run.app'])('accepts %s', (url) => {
  expect(() => assertLinkBaseUrl(url)).not.toThrow();
});

it.each([
  'https://us-central1-school.cloudfunctions.net/handleLinkRequest',
  'https://us-central1-school.cloudfunctions.net',
  'https://links.example.com/',
  'http://links.example.com',
  undefined,
])('refuses %s', (url) => {
  expect(() => assertLinkBaseUrl(url)).toThrow('LINK_BASE_URL');
});
