const Sequencer = require('@jest/test-sequencer').default;
const { union, uniqBy } = require('es-toolkit');
const { isScreenTest } = require('./isScreenTest.cjs');

/** Starts with one screen test of each platform, so that one worker fills each platform's Babel cache once. */
module.exports = class PlatformSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(({ path }) => isScreenTest(path));
    return union(
      uniqBy(screenTests, ({ context }) => context),
      sortedTests,
    );
  }
};
