// Jest loads this file before the Functions logger, which binds console.error when it is imported.

const printError = console.error;
const entries = [];

console.error = (...values) => entries.push(values.join(' '));

/** Returns the errors that the current test has logged. Those that no test takes are printed after it. */
export function takeErrorLog() {
  return entries.splice(0);
}

afterEach(() => takeErrorLog().forEach((entry) => printError(entry)));
