const Sequencer = require('@jest/test-sequencer').default;
const { union, uniqBy } = require('es-toolkit');

/** Starts with one file of each platform. Each platform has its own Babel cache, which one worker then fills once. */
module.exports = class PlatformSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return union(
      uniqBy(sortedTests, ({ context }) => context),
      sortedTests,
    );
  }
};
