// An entry point of its own, so that the app builds the schemas only when a form needs one.
export * from './account.js';
export * from './aircraft.js';
export * from './announcement.js';
export * from './availability.js';
export * from './booking.js';
export * from './common.js';
export * from './currency.js';
export * from './dispatch.js';
export * from './import.js';
export * from './instruction.js';
export * from './member.js';
export * from './organization.js';
export * from './report.js';
