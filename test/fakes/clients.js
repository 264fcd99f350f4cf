// Controls the running fakes from a test process.

async function requestJson(url, body) {
  const response = await fetch(url, body && { method: 'PUT', body: JSON.stringify(body) });
  return JSON.parse(await response.text());
}

/** Returns the billing endpoint with this name. */
export function getBillingEndpoint(name) {
  const url = `${process.env.BILLING_FAKE_URL}/${name}`;
  return { url, setBehavior: (behavior) => requestJson(url, { behavior }), readState: () => requestJson(url) };
}

export function listEmails(address) {
  return requestJson(`${process.env.INBOX_URL}/${encodeURIComponent(address)}`);
}

function setMailboxResponse(address, responseCode) {
  return requestJson(`${process.env.INBOX_URL}/${encodeURIComponent(address)}`, { responseCode });
}

/** A mailbox that is down fails temporarily. */
export function setMailboxDown(address, isDown) {
  return setMailboxResponse(address, isDown ? 451 : null);
}

/** An unknown mailbox fails permanently. */
export function setMailboxUnknown(address, isUnknown) {
  return setMailboxResponse(address, isUnknown ? 550 : null);
}
