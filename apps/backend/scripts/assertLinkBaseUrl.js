/** iOS and Android read the association files from the root of a link's host, where cloudfunctions.net serves none. */
export function assertLinkBaseUrl(linkBaseUrl) {
  const url = URL.canParse(linkBaseUrl) ? new URL(linkBaseUrl) : null;
  if (!url || linkBaseUrl !== `https://${url.hostname}` || url.hostname.endsWith('.cloudfunctions.net')) {
    throw new Error(
      `LINK_BASE_URL must be an https origin with no port, path or trailing slash, and not on cloudfunctions.net: value=${linkBaseUrl}. See docs/deployment.md.`,
    );
  }
}
