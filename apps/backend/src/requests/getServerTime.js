import { emptySchema } from '@ramplight/domain';

export const inputSchema = emptySchema;

export function getServerTime({ now }) {
  return { now };
}
