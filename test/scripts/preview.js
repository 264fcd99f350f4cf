import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../../dev/stack/ports.js';

/** Builds the dev entry for the browser in production mode. Minifying would only make the build slower. */
export function buildPreview({ directory, signal }) {
  return execa('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', getPreviewDirectory(directory)], {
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

export async function servePreview({ directory, ports }) {
  const server = createServer(sirv(getPreviewDirectory(directory), { single: true, dev: true }));
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
}
