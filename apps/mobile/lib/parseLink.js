const LINK_PATTERN = /\/open\/(invite|sign-in|reset-password|change-email|notification)\?([^#]*)/;

/** Reads an e-mailed link in its https or ramplight form. Returns { name, parameters, url }, or null for another URL. */
export function parseLink(url) {
  const match = LINK_PATTERN.exec(url);
  return match && { name: match[1], parameters: Object.fromEntries(new URLSearchParams(match[2])), url };
}
