import { once } from 'node:events';
import { execa } from 'execa';
import { loadDemoSchool } from '../../dev/demo/loadDemoSchool.js';
import { runWithoutTriggers } from '../../dev/stack/runWithoutTriggers.js';
import { runWithStack } from '../../dev/stack/runWithStack.js';
import { buildPreview, servePreview } from './preview.js';

const portOffset = Number(process.env.TEST_PORT_OFFSET ?? 10000);
const [layerName, ...layerArguments] = process.argv.slice(2);

function runCommand({ signal }, command, commandArguments) {
  return execa(command, [...commandArguments, ...layerArguments], {
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: signal,
  });
}

function runWorkspaceTests(stack, workspace) {
  return runCommand(stack, 'npm', ['test', '--workspace', `@ramplight/${workspace}`, '--']);
}

async function runBrowserTests(stack, project) {
  await buildPreview(stack);
  await runCommand(stack, 'playwright', ['test', '--config', 'test/playwright.config.js', `--project=${project}`]);
}

const LAYERS = {
  domain: (stack) => runWorkspaceTests(stack, 'domain'),
  backend: (stack) => runWorkspaceTests(stack, 'backend'),
  mobile: (stack) => runWorkspaceTests(stack, 'mobile'),
  e2e: (stack) => runBrowserTests(stack, 'e2e'),
  // Last, because its index check covers the queries that the other layers ran.
  release: (stack) =>
    runCommand(stack, 'playwright', ['test', '--config', 'test/playwright.config.js', '--project=release']),
};

const TOOLS = {
  async screenshots(stack) {
    await runWithoutTriggers(stack.ports, loadDemoSchool);
    await runBrowserTests(stack, 'screenshots');
  },
  async serve({ directory, signal }) {
    console.log(`The test stack is running. Its variables are in ${directory}/stack.env`);
    await once(signal, 'abort');
  },
};

const tasks = { ...LAYERS, ...TOOLS };
if (layerName && !(layerName in tasks)) {
  console.error(`Unknown test layer "${layerName}". Expected one of: ${Object.keys(tasks).join(', ')}.`);
  process.exit(1);
}

await runWithStack({ name: `test-${portOffset}`, portOffset }, async (stack) => {
  await servePreview(stack);
  for (const runLayer of layerName ? [tasks[layerName]] : Object.values(LAYERS)) {
    await runLayer(stack);
  }
});
