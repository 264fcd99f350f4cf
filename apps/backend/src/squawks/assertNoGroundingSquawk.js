import { DomainError } from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';

export async function assertNoGroundingSquawk(scope, aircraftId, ignoredSquawkId) {
  const query = getCollection(scope, 'squawks').where('aircraftId', '==', aircraftId).where('state', '==', 'open');
  const openSquawks = await queryRecords(scope, query);
  if (openSquawks.some(({ id, isGrounding }) => isGrounding && id !== ignoredSquawkId)) {
    throw new DomainError('grounding_squawk_open', 'Aircraft has an open grounding squawk', { aircraftId });
  }
}
