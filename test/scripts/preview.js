import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../../dev/stack/ports.js';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

/** Returns the command that builds the dev entry for the browser in production mode. Only timings need it minified. */
export function getPreviewCommand({ directory }, { isMinified = false } = {}) {
  const options = [...(isMinified ? [] : ['--no-minify']), '--output-dir', getPreviewDirectory(directory)];
  return ['npm', 'exec', '--workspace', 'dev', '--', 'expo', 'export', '--platform', 'web', ...options];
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
