import { DomainError } from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';

export async function assertNoGroundingSquawk(transactionContext, aircraftId, ignoredSquawkId) {
  const query = getCollection(transactionContext, 'squawks')
    .where('aircraftId', '==', aircraftId)
    .where('state', '==', 'open');
  const openSquawks = await queryRecords(transactionContext, query);
  if (openSquawks.some(({ id, isGrounding }) => isGrounding && id !== ignoredSquawkId)) {
    throw new DomainError('grounding_squawk_open', 'Aircraft has an open grounding squawk', { aircraftId });
  }
}
