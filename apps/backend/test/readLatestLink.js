import { listEmails } from '@ramplight/fakes/clients';

/** Returns the query parameters of the link in the latest e-mail to `address`. */
export async function readLatestLink(address) {
  const { link } = (await listEmails(address)).at(-1);
  return Object.fromEntries(new URL(link).searchParams);
}
