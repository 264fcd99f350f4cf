import { emptySchema } from '@ramplight/domain';

export const inputSchema = emptySchema;

export function getPolicyUrl({ linkBaseUrl }) {
  return { url: `${linkBaseUrl}/privacy` };
}
