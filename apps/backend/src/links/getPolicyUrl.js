import { emptySchema } from '@ramplight/domain/schemas';

export const inputSchema = emptySchema;

export function getPolicyUrl({ linkBaseUrl }) {
  return { url: `${linkBaseUrl}/privacy` };
}
