import { once } from 'node:events';
import { partition } from 'es-toolkit';
import { execa } from 'execa';
import { loadDemoSchool } from '../../dev/demo/loadDemoSchool.js';
import { runWithoutTriggers } from '../../dev/stack/runWithoutTriggers.js';
import { runWithStack } from '../../dev/stack/runWithStack.js';
import { buildPreview, servePreview } from './preview.js';

const portOffset = Number(process.env.TEST_PORT_OFFSET ?? 10000);
const [selectedName, ...runnerArguments] = process.argv.slice(2);

function runCommand({ signal }, command, commandArguments) {
  return execa(command, [...commandArguments, ...runnerArguments], {
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: signal,
  });
}

function runJest(stack, workspace, jestArguments = []) {
  return runCommand(stack, 'npm', ['test', '--workspace', `@ramplight/${workspace}`, '--', ...jestArguments]);
}

/** The option after the project names keeps Jest from reading a test path as another name. */
function selectProjects(...names) {
  return ['--selectProjects', ...names, '--passWithNoTests=false'];
}

function runPlaywright(stack, project) {
  return runCommand(stack, 'playwright', ['test', '--config', 'test/playwright.config.js', `--project=${project}`]);
}

async function runBrowserTests(stack, project) {
  await buildPreview(stack);
  await runPlaywright(stack, project);
}

const UNIT_LAYERS = {
  domain: () => runJest({}, 'domain'),
  'backend-unit': () => runJest({}, 'backend', selectProjects('unit')),
  'mobile-unit': () => runJest({}, 'mobile', selectProjects('ios-unit', 'android-unit')),
};

const EMULATOR_LAYERS = {
  backend: (stack) => runJest(stack, 'backend', selectProjects('emulator')),
  mobile: (stack) => runJest(stack, 'mobile', selectProjects('ios', 'android')),
  e2e: (stack) => runBrowserTests(stack, 'e2e'),
  // Last, because its index check covers the queries that the other layers ran.
  release: (stack) => runPlaywright(stack, 'release'),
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

const TASKS = { ...UNIT_LAYERS, ...EMULATOR_LAYERS, ...TOOLS };
const durations = [];

async function runTasks(names, stack) {
  for (const name of names) {
    const startedAt = Date.now();
    await TASKS[name](stack);
    durations.push(`${name}: ${Math.round((Date.now() - startedAt) / 1000)} s`);
  }
}

if (selectedName && !(selectedName in TASKS)) {
  console.error(`Unknown test layer "${selectedName}". Expected one of: ${Object.keys(TASKS).join(', ')}.`);
  process.exit(1);
}
process.on('exit', () => console.log(['', 'Duration of each completed layer', ...durations].join('\n  ')));

const names = selectedName ? [selectedName] : Object.keys({ ...UNIT_LAYERS, ...EMULATOR_LAYERS });
const [unitNames, emulatorNames] = partition(names, (name) => name in UNIT_LAYERS);
await runTasks(unitNames).catch((error) => {
  console.error(error.shortMessage);
  process.exit(1);
});
if (emulatorNames.length > 0) {
  await runWithStack({ name: `test-${portOffset}`, portOffset }, async (stack) => {
    await servePreview(stack);
    await runTasks(emulatorNames, stack);
  });
}
