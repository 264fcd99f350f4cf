import { readdirSync, readFileSync } from 'node:fs';
import { MEMBER_OPERATIONS, PUBLIC_OPERATIONS } from '../operations.js';

const API_DIRECTORY = new URL('../../../../mobile/lib/api/', import.meta.url);

// The app's modules load only under React Native's resolver, so the names are read from their source.
function listDefinedNames(functionName) {
  const fileNames = readdirSync(API_DIRECTORY).filter((fileName) => fileName.endsWith('.js'));
  const source = fileNames.map((fileName) => readFileSync(new URL(fileName, API_DIRECTORY), 'utf8')).join('');
  return [...source.matchAll(new RegExp(`${functionName}\\('(\\w+)'`, 'g'))].map(([, name]) => name);
}

it.each([
  ['defineOperation', MEMBER_OPERATIONS],
  ['definePublicOperation', PUBLIC_OPERATIONS],
])("the names that the app passes to %s are the server's", (functionName, operations) => {
  expect(listDefinedNames(functionName).sort()).toEqual(Object.keys(operations).sort());
});
