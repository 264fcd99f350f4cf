import { MAX_BILLING_ATTEMPT_COUNT } from '@ramplight/domain';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { sendAccountEmail } from './accounts/sendAccountEmail.js';
import { attemptDelivery } from './billing/attemptDelivery.js';
import { enqueueDelivery } from './billing/enqueueDelivery.js';
import { reconcileDeliveries } from './billing/reconcileDeliveries.js';
import { resumeCancellations } from './bookings/bulkCancellation.js';
import { expireRequests } from './bookings/expireRequests.js';
import { classifyLandings } from './currency/classifyLandings.js';
import { runCurrencyJob } from './currency/runCurrencyJob.js';
import { alertOverdueFlights } from './dispatch/alertOverdueFlights.js';
import { toRecord } from './firestore/records.js';
import { serveWebRequest } from './links/serveWebRequest.js';
import { sendNotificationEmail } from './notifications/sendNotificationEmail.js';
import { parameters } from './parameters.js';
import { routeMemberRequest, routePublicRequest } from './requests/routeRequest.js';
import { toHttpsError } from './requests/toHttpsError.js';
import { createBillingServices, createMailServices, createServices, createWebServices } from './services.js';
import {
  notifyStandbyAfterReturnToService,
  notifyStandbyAfterUnavailabilityChange,
  notifyStandbyMembers,
} from './standby/notifyStandbyMembers.js';

setGlobalOptions({ maxInstances: parameters.maxInstances, serviceAccount: parameters.serviceAccountEmail });

const secrets = [parameters.smtpPassword];

function getDocumentChange({ id, time, params, data }) {
  return {
    ...params,
    eventId: id,
    eventAt: Date.parse(time),
    before: toRecord(data.before),
    after: toRecord(data.after),
  };
}

export const handleMemberRequest = onCall({ secrets, memory: '1GiB', timeoutSeconds: 120 }, (request) =>
  routeMemberRequest(createMailServices(), request).catch((error) => Promise.reject(toHttpsError(error))),
);

export const handlePublicRequest = onCall((request) =>
  routePublicRequest(createServices(), request).catch((error) => Promise.reject(toHttpsError(error))),
);

export const handleLinkRequest = onRequest((request, response) =>
  serveWebRequest(createWebServices(), request, response),
);

export const handleAccountEmailCreated = onDocumentCreated(
  { document: 'accountEmails/{emailId}', secrets, retry: true },
  (event) => sendAccountEmail(createMailServices(), event.params),
);

export const handleNotificationCreated = onDocumentCreated(
  { document: 'organizations/{orgId}/notifications/{notificationId}', secrets, retry: true },
  (event) => sendNotificationEmail(createMailServices(), event.params),
);

export const handleBookingUpdated = onDocumentUpdated(
  { document: 'organizations/{orgId}/bookings/{bookingId}', retry: true },
  (event) => notifyStandbyMembers(createServices(), getDocumentChange(event)),
);

export const handleAircraftUpdated = onDocumentUpdated(
  { document: 'organizations/{orgId}/aircraft/{aircraftId}', retry: true, timeoutSeconds: 540 },
  async (event) => {
    await notifyStandbyAfterReturnToService(createServices(), getDocumentChange(event));
    await classifyLandings(createServices(), getDocumentChange(event));
  },
);

export const handleUnavailabilityWritten = onDocumentWritten(
  { document: 'organizations/{orgId}/unavailabilities/{unavailabilityId}', retry: true },
  (event) => notifyStandbyAfterUnavailabilityChange(createServices(), getDocumentChange(event)),
);

export const handleDeliveryWritten = onDocumentWritten(
  { document: 'organizations/{orgId}/billingDeliveries/{bookingId}', retry: true },
  (event) => enqueueDelivery(createBillingServices(), getDocumentChange(event)),
);

export const handleBillingTask = onTaskDispatched(
  {
    retryConfig: {
      maxAttempts: MAX_BILLING_ATTEMPT_COUNT,
      minBackoffSeconds: parameters.billingMinBackoffSeconds,
      maxBackoffSeconds: parameters.billingMaxBackoffSeconds,
    },
  },
  (request) => attemptDelivery(createBillingServices(), request.data),
);

export const handleBillingSchedule = onSchedule('every 30 minutes', () => reconcileDeliveries(createServices()));

export const handleBookingSchedule = onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 540 }, async () => {
  await resumeCancellations(createServices());
  await expireRequests(createServices());
});

export const handleOverdueSchedule = onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 280 }, () =>
  alertOverdueFlights(createServices()),
);

// Each organization is processed once a day. The schedule is hourly because their mornings differ.
export const handleCurrencySchedule = onSchedule({ schedule: '0 * * * *', timeoutSeconds: 1800 }, () =>
  runCurrencyJob(createServices()),
);
