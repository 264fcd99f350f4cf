import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '..');

// The Functions runtime loads the first two itself. The others are CommonJS or read their own files at run time.
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'axios',
  'nodemailer',
  'papaparse',
  'request-filtering-agent',
];

async function readLockedVersions() {
  const { packages } = JSON.parse(await readFile(path.join(BACKEND_DIRECTORY, '../../package-lock.json'), 'utf8'));
  const getVersion = (name) =>
    (packages[`apps/backend/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version;
  return Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, getVersion(name)]));
}

/** Writes a self-contained functions source directory, because a deploy does not upload workspace siblings. */
export async function bundleFunctions(outputDirectory, entryPoint = path.join(BACKEND_DIRECTORY, 'src/index.js')) {
  await build({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
  });
  const manifest = {
    name: 'ramplight-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    dependencies: await readLockedVersions(),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
