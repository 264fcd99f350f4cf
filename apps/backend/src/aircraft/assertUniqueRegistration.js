import { DomainError } from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';

/** The query is part of the transaction, so two admins cannot save one registration at the same time. */
export async function assertUniqueRegistration(transactionContext, { id, registrationKey }) {
  const matches = await queryRecords(
    transactionContext,
    getCollection(transactionContext, 'aircraft').where('registrationKey', '==', registrationKey),
  );
  const duplicate = matches.find((aircraft) => aircraft.id !== id);
  if (duplicate) {
    throw new DomainError('duplicate_registration', 'Registration is in use', { registration: duplicate.registration });
  }
}
