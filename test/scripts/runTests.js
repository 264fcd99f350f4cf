import { once } from 'node:events';
import { execa } from 'execa';
import { loadDemoSchool } from '../../dev/demo/loadDemoSchool.js';
import { runWithoutTriggers } from '../../dev/stack/runWithoutTriggers.js';
import { runWithStack } from '../../dev/stack/runWithStack.js';
import { buildPreview, servePreview } from './preview.js';

const portOffset = Number(process.env.TEST_PORT_OFFSET ?? 10000);
const [selectedName, ...runnerArguments] = process.argv.slice(2);

/** With `isBackground`, the command gets only spare processor time, and its output is printed when it ends. */
async function runCommand({ signal, isBackground }, [command, ...commandArguments]) {
  const options = { preferLocal: true, cancelSignal: signal };
  if (!isBackground) {
    await execa(command, commandArguments, { ...options, stdio: 'inherit' });
    return;
  }
  const result = await execa('nice', [command, ...commandArguments], { ...options, all: true, reject: false });
  console.log(result.all);
  if (result.failed) {
    throw result;
  }
}

function runWorkspaceTests(context, workspace, options = []) {
  const workspaceName = `@ramplight/${workspace}`;
  return runCommand(context, ['npm', 'test', '--workspace', workspaceName, '--', ...options, ...runnerArguments]);
}

function runBackendTests(context, projectNames) {
  return runWorkspaceTests(
    context,
    'backend',
    projectNames.map((name) => `--project=${name}`),
  );
}

function runPlaywright(stack, project) {
  return runCommand(stack, [
    'playwright',
    'test',
    '--config',
    'test/playwright.config.js',
    `--project=${project}`,
    ...runnerArguments,
  ]);
}

const UNIT_LAYERS = {
  domain: (context) => runWorkspaceTests(context, 'domain'),
  'backend-unit': (context) => runBackendTests(context, ['unit']),
  // The last option keeps Jest from reading a test path as another pattern to ignore.
  'mobile-unit': (context) =>
    runWorkspaceTests(context, 'mobile', ['--testPathIgnorePatterns', '<rootDir>/screens/', '--passWithNoTests=false']),
};

const TASKS = {
  ...UNIT_LAYERS,
  backend: (stack) => runBackendTests(stack, ['emulator', 'entry-points']),
  mobile: (stack) => runWorkspaceTests(stack, 'mobile'),
  preview: (stack) => buildPreview(stack, (command) => runCommand(stack, command)),
  build: (stack) => runCommand(stack, ['npm', 'run', 'build']),
  e2e: (stack) => runPlaywright(stack, 'e2e'),
  release: (stack) => runPlaywright(stack, 'release'),
  async screenshots(stack) {
    await runWithoutTriggers(stack.ports, loadDemoSchool);
    await runPlaywright(stack, 'screenshots');
  },
  async serve({ directory, signal }) {
    console.log(`The test stack is running. Its variables are in ${directory}/stack.env`);
    await once(signal, 'abort');
  },
};

const BROWSER_TASK_NAMES = ['e2e', 'screenshots'];
const durations = [];

async function runTasks(names, context) {
  for (const name of names) {
    const startedAt = Date.now();
    await TASKS[name](context);
    durations.push(`${name}: ${Math.round((Date.now() - startedAt) / 1000)} s`);
  }
}

/** Tests on the emulators often wait, so the builds and the unit tests run beside them. `mobile` includes its own. */
async function runAllLayers(stack) {
  const backgroundStack = { ...stack, isBackground: true };
  const preview = runTasks(['preview'], backgroundStack);
  const outcomes = await Promise.allSettled([
    preview.then(() => runTasks(['domain', 'backend-unit', 'build'], backgroundStack)),
    runTasks(['backend', 'mobile'], stack)
      .then(() => preview)
      .then(() => runTasks(['e2e'], stack)),
  ]);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  // Last, because its index check covers the queries that the other layers ran.
  await runTasks(['release'], stack);
}

function runSelectedTask(stack) {
  return runTasks(BROWSER_TASK_NAMES.includes(selectedName) ? ['preview', selectedName] : [selectedName], stack);
}

if (selectedName && !(selectedName in TASKS)) {
  console.error(`Unknown test layer "${selectedName}". Expected one of: ${Object.keys(TASKS).join(', ')}.`);
  process.exit(1);
}
process.on('exit', () => console.log(['', 'Duration of each completed layer', ...durations].join('\n  ')));

if (selectedName in UNIT_LAYERS) {
  await runSelectedTask({}).catch((error) => {
    console.error(error.shortMessage);
    process.exit(1);
  });
} else {
  await runWithStack({ name: `test-${portOffset}`, portOffset }, async (stack) => {
    await servePreview(stack);
    await (selectedName ? runSelectedTask(stack) : runAllLayers(stack));
  });
}
