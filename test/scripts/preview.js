import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../../dev/stack/ports.js';

/** Builds the dev entry for the browser in production mode. Minifying makes the build slower, and only timings need it. */
export function buildPreview({ directory, signal }, { isMinified = false } = {}) {
  const options = [...(isMinified ? [] : ['--no-minify']), '--output-dir', getPreviewDirectory(directory)];
  return execa('expo', ['export', '--platform', 'web', ...options], {
    cwd: path.resolve(import.meta.dirname, '../../dev'),
    preferLocal: true,
    stderr: 'inherit',
    cancelSignal: signal,
  });
}

/** Expo exports only into its own project, so each stack has a directory under dev/dist. */
function getPreviewDirectory(stackDirectory) {
  return path.resolve(import.meta.dirname, '../../dev/dist', path.basename(stackDirectory));
}

/** With `isCached`, the browser keeps the bundle and the fonts, as a phone has them installed. */
export async function servePreview({ directory, ports }, { isCached = false } = {}) {
  const options = isCached ? { maxAge: 3600, immutable: true } : { dev: true };
  const server = createServer(sirv(getPreviewDirectory(directory), { single: true, ...options }));
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
}
