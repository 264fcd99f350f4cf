const path = require('node:path');

const SCREENS_DIRECTORY = path.resolve(__dirname, '../screens');

/** A screen test renders the whole app against the emulators. */
exports.isScreenTest = (testPath) => testPath.startsWith(SCREENS_DIRECTORY);
