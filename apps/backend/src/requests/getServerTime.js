import { emptySchema } from '@ramplight/domain/schemas';

export const inputSchema = emptySchema;

export function getServerTime({ now }) {
  return { now };
}
