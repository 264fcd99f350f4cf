import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createOrganizationSchema } from '@ramplight/domain/schemas';
import { createOrganization } from '../src/organizations/createOrganization.js';
import { createMailServices } from '../src/services.js';

const USAGE =
  'Usage: npm run create-organization -- --name "Cedar Ridge Aviation" --time-zone America/Denver --email owner@example.com [--admin-name "Pat Lee"]';
const REQUIRED_VARIABLES = [
  'GCLOUD_PROJECT',
  'LINK_BASE_URL',
  'SMTP_HOST',
  'SMTP_PORT',
  'SMTP_USER',
  'SMTP_PASSWORD',
  'MAIL_FROM',
];

function parseInput() {
  const options = Object.fromEntries(
    ['name', 'time-zone', 'email', 'admin-name'].map((name) => [name, { type: 'string' }]),
  );
  const { values } = parseArgs({ options });
  const { data, error } = createOrganizationSchema.safeParse({
    name: values.name,
    timezone: values['time-zone'],
    email: values.email,
    adminName: values['admin-name'],
  });
  if (error) {
    throw new Error([...error.issues.map(({ message }) => message), USAGE].join('\n'));
  }
  return data;
}

function loadEnvironment() {
  const environmentFile = new URL('../.env', import.meta.url);
  if (existsSync(environmentFile)) {
    process.loadEnvFile(environmentFile);
  }
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !process.env[name]);
  if (missingVariables.length > 0) {
    throw new Error(`Missing environment variables: ${missingVariables.join(', ')}. See docs/deployment.md.`);
  }
}

try {
  const input = parseInput();
  loadEnvironment();
  const { orgId } = await createOrganization(createMailServices(), input);
  console.log(`Created ${input.name} (${orgId}) and sent an invite to ${input.email}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
