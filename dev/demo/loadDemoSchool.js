import { sumHours } from '@ramplight/domain';
import { getBillingEndpoint } from '@ramplight/fakes/clients';
import { maxBy } from 'es-toolkit';
import { attemptDelivery } from '../../apps/backend/src/billing/attemptDelivery.js';
import { refreshOrganizationCurrency } from '../../apps/backend/src/currency/refreshOrganizationCurrency.js';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { School } from '../../apps/backend/test/School.js';
import { addDeletionRequest, addImports, addLateReschedule } from './addAdminRecords.js';
import { addAnnouncements } from './addAnnouncements.js';
import { addDiscoveryFlight, addLeftOpenBooking, addRestrictions, addSelfCheckOut } from './addDispatchScenarios.js';
import { addEarlierLessons, addLessonNotes, addTeaching } from './addInstruction.js';
import { addMembers } from './addMembers.js';
import {
  addAirworthiness,
  addFlightsInProgress,
  addPersonalBookings,
  addUnavailabilities,
  addUnsentFlights,
} from './addScenarios.js';
import { addSchedule } from './addSchedule.js';
import { checkOutAtStart } from './flyBooking.js';
import { AIRPORT, DEMO_LOGINS, DEMO_PASSWORD, FLEET, SIMULATOR } from './roster.js';

const GROUNDED_REGISTRATION = 'N6158M';
const HOBBS_GAP_HOURS = 1.2;

async function addFleet(school) {
  const aircraftByRegistration = {};
  for (const aircraft of FLEET) {
    aircraftByRegistration[aircraft.registration] = await school.addAircraft({
      ...aircraft,
      tach: sumHours([aircraft.hobbs, -208.4]),
    });
  }
  aircraftByRegistration[SIMULATOR.registration] = await school.addAircraft(SIMULATOR);
  return aircraftByRegistration;
}

/** Records the past flights as delivered, except the latest, which shows "Billing not sent". */
async function recordDeliveryAttempts(school) {
  const deliveries = (await school.listRecords('billingDeliveries')).sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
  for (const [index, { id: bookingId, taskId, updatedAt }] of deliveries.entries()) {
    const result = index === 0 ? { outcome: 'rejected', httpStatus: 400 } : { outcome: 'accepted', httpStatus: 200 };
    await attemptDelivery(
      { ...school.services, now: updatedAt, billingClient: { postDelivery: () => result } },
      { orgId: school.id, bookingId, taskId },
    );
  }
}

/** Adds instructor time to a lesson that billing has accepted, which leaves a difference to adjust. */
async function correctSentLesson(school, { dispatcher }) {
  const lessons = (await school.listRecords('bookings')).filter(
    ({ billingSyncState, aircraftId, instructorId }) => billingSyncState === 'sent' && aircraftId && instructorId,
  );
  const lesson = maxBy(lessons, ({ startAt }) => startAt);
  await school.callOperation(dispatcher, 'correctReadings', {
    ...lesson,
    bookingId: lesson.id,
    instructorTime: sumHours([lesson.instructorTime, 0.2]),
  });
}

/** The demo instructor also rents at a flying club, so their sign-in leads to the organization picker. */
async function addSecondOrganization(services, { userId, fullName, email }) {
  const club = await School.create(services, {
    id: 'lakeside',
    name: 'Lakeside Flying Club',
    timezone: 'America/Chicago',
  });
  await club.addPilot({ userId, fullName, email });
}

/** Builds the demo school around the current time, through the backend's own operations. */
export async function loadDemoSchool() {
  const services = createEmulatorServices();
  const school = await School.create(services, {
    id: 'cedar-ridge',
    timezone: 'America/Denver',
    areRulesReviewed: true,
    ...AIRPORT,
    phone: '303-555-0100',
    maxBookingHours: 72,
    briefingMinutes: 30,
    recentExperienceRules: [{ aircraftType: 'Piper Seminole', dayCount: 60 }],
    admin: { ...DEMO_LOGINS.admin, password: DEMO_PASSWORD, billingAccountNo: '10400' },
  });

  const aircraftByRegistration = await addFleet(school);
  const fleet = Object.values(aircraftByRegistration).filter(
    ({ registration }) => registration !== GROUNDED_REGISTRATION,
  );
  const resources = { ...(await addMembers(school)), aircraftByRegistration, fleet };

  await addUnsentFlights(school, resources);
  await school.callOperation(school.admin, 'saveBillingLink', {
    isEnabled: true,
    url: getBillingEndpoint('demo').url,
    token: 'demo-token',
    guestAccountNo: '10000',
  });
  await addTeaching(school, resources);
  await addEarlierLessons(school, resources);
  await addUnavailabilities(school, resources);
  await addPersonalBookings(school, resources);
  const inProgressBookingIds = await addFlightsInProgress(school, resources);
  await addSelfCheckOut(school, resources);
  await addDiscoveryFlight(school, resources);
  await addLeftOpenBooking(school, resources);
  await addImports(school);
  await addLateReschedule(school, resources);
  await addSchedule(school, resources);
  for (const [index, bookingId] of inProgressBookingIds.entries()) {
    await checkOutAtStart(school, resources.dispatcher, bookingId, index === 0 ? HOBBS_GAP_HOURS : 0);
  }
  await addLessonNotes(school, resources);
  await addAirworthiness(school, resources);
  await addRestrictions(school, resources);
  await addAnnouncements(school, resources);
  await addDeletionRequest(school);
  await recordDeliveryAttempts(school);
  await correctSentLesson(school, resources);
  await refreshOrganizationCurrency(school.context);
  await addSecondOrganization(services, resources.instructors[0]);
  return { school, ...resources };
}
