import { DATA_FORMAT_VERSION } from '@ramplight/domain';
import { migrateOrganizations } from '../src/migrations/migrateOrganizations.js';
import { createServices } from '../src/services.js';

if (!process.env.GCLOUD_PROJECT) {
  console.error('Missing environment variable: GCLOUD_PROJECT. See docs/deployment.md.');
  process.exit(1);
}

await migrateOrganizations(createServices(), ({ name, id }) => console.log(`Migrated ${name} (${id}).`));
console.log(`Every organization has format version ${DATA_FORMAT_VERSION}.`);
