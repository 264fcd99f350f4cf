import { randomUUID } from 'node:crypto';
import { emailFormSchema } from '@ramplight/domain/schemas';
import { getConfirmationRef, readConfirmation } from '../accounts/emailConfirmations.js';
import { queueAccountEmail } from '../accounts/queueAccountEmail.js';
import { loadOrganizationContext, runTransaction } from '../firestore/records.js';
import { captureDomainError } from '../requests/captureDomainError.js';
import { buildDeletionResultText, DELETION_PAGE_TEXTS } from '../text/pageText.js';
import { openDeletionRequest } from './deletionRequests.js';
import { findMembersByEmail } from './findMembersByEmail.js';

// Each function returns the page that answers a request.

/** The address is not looked up, so the page is the same whether or not it is known. */
export async function getDeletionFormPage(services, { method, body }) {
  const { form, invalidEmail, rateLimited, sent } = DELETION_PAGE_TEXTS;
  if (method !== 'POST') {
    return form;
  }
  const { data } = emailFormSchema.safeParse(body);
  if (!data) {
    return { ...form, ...invalidEmail, email: typeof body?.email === 'string' ? body.email : '' };
  }
  const error = await captureDomainError(
    queueAccountEmail({ ...services, requestId: randomUUID() }, { kind: 'deletion', ...data }),
  );
  return error ? { ...form, ...rateLimited, ...data } : sent;
}

async function requestDeletions(services, email) {
  const results = [];
  for (const { orgId, memberId } of await findMembersByEmail(services, email)) {
    const context = await loadOrganizationContext(services, orgId);
    const error = await captureDomainError(
      runTransaction(context, (transactionContext) => openDeletionRequest(transactionContext, memberId)),
    );
    results.push({ organizationName: context.organization.name, error });
  }
  return results;
}

/** Only a POST confirms, because mail scanners open every link. */
export async function getDeletionConfirmationPage(services, { method, query }) {
  const token = String(query.token);
  const confirmation = readConfirmation(services, 'deletion', token);
  if (await captureDomainError(confirmation)) {
    return { ...DELETION_PAGE_TEXTS.expired, url: `${services.linkBaseUrl}/delete` };
  }
  if (method !== 'POST') {
    return DELETION_PAGE_TEXTS.confirm;
  }
  const results = await requestDeletions(services, (await confirmation).email);
  await getConfirmationRef(services, token).delete();
  return buildDeletionResultText(results);
}
