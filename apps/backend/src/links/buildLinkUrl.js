/** Returns the https link that opens the app at `linkName`. Null parameters are omitted. */
export function buildLinkUrl({ linkBaseUrl }, linkName, parameters) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value !== null));
  return `${linkBaseUrl}/open/${linkName}?${query}`;
}
