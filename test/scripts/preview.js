import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { build } from 'esbuild';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../../dev/stack/ports.js';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

/** Builds the dev entry for the browser in production mode. `runCommand` takes a command with its arguments. */
export async function buildPreview({ directory }, runCommand) {
  const outputDirectory = getPreviewDirectory(directory);
  const options = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await runCommand(['npm', 'exec', '--workspace', 'dev', '--', 'expo', 'export', ...options]);

  // Every test parses the bundle again. esbuild minifies it in a fraction of the time of Expo's minifier.
  const scriptDirectory = path.join(outputDirectory, '_expo/static/js/web');
  await build({
    entryPoints: [`${scriptDirectory}/*.js`],
    outdir: scriptDirectory,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
}

/** Expo exports only into its own project, so each stack has a directory under dev/dist. */
function getPreviewDirectory(stackDirectory) {
  return path.join(DEV_DIRECTORY, 'dist', path.basename(stackDirectory));
}

/** With `isCached`, the browser keeps the bundle and the fonts, as a phone has them installed. */
export async function servePreview({ directory, ports }, { isCached = false } = {}) {
  const options = isCached ? { maxAge: 3600, immutable: true } : { dev: true };
  const server = createServer(sirv(getPreviewDirectory(directory), { single: true, ...options }));
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
}
