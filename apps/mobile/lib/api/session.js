import { getFleetQuery } from './aircraft';
import { getCurrencyDefinitionsQuery } from './currency';
import { getInstructorsQuery, getOwnMemberQuery, getProfileQuery } from './members';
import { getOrganizationQuery } from './organizations';

/** The named queries that every signed-in screen relies on. Every active member may read all of them. */
export function getSessionQueries(membership) {
  return {
    organization: getOrganizationQuery(membership.id),
    member: getOwnMemberQuery(membership.memberId),
    profile: getProfileQuery(membership.memberId),
    fleet: getFleetQuery(),
    instructors: getInstructorsQuery(),
    currencyDefinitions: getCurrencyDefinitionsQuery(),
  };
}
