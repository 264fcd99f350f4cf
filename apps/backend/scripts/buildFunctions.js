import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from './bundleFunctions.js';

const outputDirectory = path.resolve(import.meta.dirname, '../dist');
const parametersFile = path.resolve(import.meta.dirname, '../.env');

await bundleFunctions(outputDirectory);
if (existsSync(parametersFile)) {
  copyFileSync(parametersFile, path.join(outputDirectory, '.env'));
}
