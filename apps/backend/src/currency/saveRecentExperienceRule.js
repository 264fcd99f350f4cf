import { ADMIN_ROLES, DomainError, findRecentExperienceRule, LIMITS, mergeEdit } from '@ramplight/domain';
import { saveRecentExperienceRuleSchema } from '@ramplight/domain/schemas';
import { without } from 'es-toolkit';
import { getOrganizationRef, readOrganization } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveRecentExperienceRuleSchema;
export const allowedRoles = ADMIN_ROLES;

/** Sets or removes the number of days within which a pilot must have flown a type in order to fly it solo. */
export function saveRecentExperienceRule(context, input) {
  return commitRequest(context, async (transactionContext) => {
    const organization = await readOrganization(transactionContext);
    const storedRule = findRecentExperienceRule(organization, input.aircraftType);
    const rule = mergeEdit(input, { dayCount: storedRule?.dayCount ?? null }, inputSchema);
    const recentExperienceRules = [...without(organization.recentExperienceRules, storedRule), rule].filter(
      ({ dayCount }) => dayCount !== null,
    );
    if (recentExperienceRules.length > LIMITS.recentExperienceRuleCount) {
      throw new DomainError('invalid_input', 'Organization has too many rules', {
        limit: LIMITS.recentExperienceRuleCount,
      });
    }
    transactionContext.transaction.update(getOrganizationRef(context), { recentExperienceRules });
    return {};
  });
}
