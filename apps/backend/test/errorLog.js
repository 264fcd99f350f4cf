// The setup file loads this one before the Functions logger, which binds console.error when it is imported.

const printError = console.error;
const entries = [];

console.error = (...values) => entries.push(values.join(' '));

/** Returns the errors that the current test has logged. */
export function takeErrorLog() {
  return entries.splice(0);
}

export function printErrorLog() {
  takeErrorLog().forEach((entry) => printError(entry));
}
