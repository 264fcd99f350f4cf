import { getLocalDate, getLocalMinute } from '@ramplight/domain';
import { chunk } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { iteratePages } from '../firestore/iteratePages.js';
import { findRecord, getCollection } from '../firestore/records.js';
import { refreshOrganizationCurrency } from './refreshOrganizationCurrency.js';

const EARLIEST_LOCAL_MINUTE = 6 * 60;
const CONCURRENT_ORGANIZATION_COUNT = 10;

async function refreshIfDue(context) {
  const { now, organization } = context;
  if (getLocalMinute(now, organization.timezone) < EARLIEST_LOCAL_MINUTE) {
    return;
  }
  const today = getLocalDate(now, organization.timezone);
  const jobState = await findRecord(context, 'private', 'currencyJob');
  if (jobState?.lastRunDate !== today) {
    await refreshOrganizationCurrency(context);
    await getCollection(context, 'private').doc('currencyJob').set({ lastRunDate: today });
  }
}

/** Refreshes each organization once per local day, from 06:00. One that fails is tried again on the next run. */
export async function runCurrencyJob(services) {
  const refreshOrganization = (organization) =>
    refreshIfDue({ ...services, organization }).catch((error) =>
      logger.error(`Currency job failed: orgId=${organization.id}`, error),
    );

  for await (const page of iteratePages(services.firestore.collection('organizations'))) {
    for (const organizations of chunk(page, CONCURRENT_ORGANIZATION_COUNT)) {
      await Promise.all(organizations.map(refreshOrganization));
    }
  }
}
