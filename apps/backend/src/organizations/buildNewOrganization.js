import { DATA_FORMAT_VERSION, ORGANIZATION_DEFAULTS } from '@ramplight/domain';

export function buildNewOrganization({ name, timezone }) {
  return { ...ORGANIZATION_DEFAULTS, name, timezone, formatVersion: DATA_FORMAT_VERSION };
}
