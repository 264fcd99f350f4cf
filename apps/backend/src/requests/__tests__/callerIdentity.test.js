import { randomUUID } from 'node:crypto';
import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';
import { routeMemberRequest } from '../routeRequest.js';

const services = setUpServices();

it("keeps the caller's own role when the request names another member", async () => {
  const { school, pilot, admin } = await createScenario(services);

  const request = routeMemberRequest(school.context, {
    auth: { uid: pilot.userId },
    data: { operation: 'exportMembers', orgId: school.id, memberId: admin.id, requestId: randomUUID(), input: {} },
  });

  expect(await getErrorCode(request)).toBe('forbidden');
});
