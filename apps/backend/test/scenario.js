import { randomUUID } from 'node:crypto';
import { captureDomainError } from '../src/requests/captureDomainError.js';
import { createEmulatorServices } from './createServices.js';
import { School } from './School.js';

/** Wednesday, March 10, 2027 at 09:00 in New York, four days before daylight saving starts. */
export const NOW = Date.parse('2027-03-10T14:00Z');

/** Returns services on a project of the test file's own, where no trigger fires and a job sees no other file's data. */
export function setUpServices(projectId = `demo-test-${randomUUID().slice(0, 8)}`) {
  const services = createEmulatorServices(projectId);
  afterAll(() => services.firestore.terminate());
  return services;
}

/** Creates an organization at NOW with a current pilot, an instructor and one aircraft. */
export async function createScenario(services, organizationFields) {
  const school = await School.create(services, { now: NOW, ...organizationFields });
  const [pilot, instructor, aircraft] = await Promise.all([
    school.addPilot(),
    school.addMember({ role: 'instructor', fullName: 'Dana Ruiz' }),
    school.addAircraft(),
  ]);
  return { school, admin: school.admin, pilot, instructor, aircraftId: aircraft.id };
}

export function addPilots(school, pilotCount) {
  return Promise.all(Array.from({ length: pilotCount }, () => school.addPilot()));
}

/** Returns the code of the DomainError that `promise` rejects with, or null when it resolves. */
export async function getErrorCode(promise) {
  return (await captureDomainError(promise))?.code ?? null;
}

/** Awaits concurrent requests and returns the error codes of those that failed. */
export async function listErrorCodes(promises) {
  return (await Promise.all(promises.map(getErrorCode))).filter(Boolean);
}

export async function listEvents(school, bookingId) {
  const events = await school.listRecords(`bookings/${bookingId}/events`);
  return events.sort((first, second) => first.revision - second.revision);
}

export async function listNotifications(school, member) {
  return (await school.listRecords('notifications')).filter(({ memberId }) => memberId === member.id);
}
