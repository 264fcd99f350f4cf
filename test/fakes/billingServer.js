import { once } from 'node:events';
import { createServer } from 'node:https';
import { json } from 'node:stream/consumers';

/** Whether each behavior records the charge, and what it does with the response. */
const BEHAVIORS = {
  accept: { isCharged: true, sendReply: (response) => response.writeHead(200).end() },
  unavailable: { isCharged: false, sendReply: (response) => response.writeHead(503).end() },
  reject: { isCharged: false, sendReply: (response) => response.writeHead(400).end() },
  redirect: { isCharged: false, sendReply: (response) => response.writeHead(307, { Location: '/redirected' }).end() },
  hang: { isCharged: false, sendReply: () => {} },
  drop_reply: { isCharged: true, sendReply: (response) => response.destroy() },
};

/**
 * Starts a billing system that honors Idempotency-Key. Each URL path is a separate endpoint: POST delivers a flight,
 * PUT { behavior } chooses how it answers, and GET returns its { requests, charges }.
 */
export async function startBillingServer({ port, certificate, onRequest }) {
  const endpoints = new Map();

  function receiveDelivery(endpoint, headers, body, response) {
    const delivery = { idempotencyKey: headers['idempotency-key'], authorization: headers.authorization, body };
    const { isCharged, sendReply } = BEHAVIORS[endpoint.behavior];
    endpoint.requests.push(delivery);
    if (isCharged && !endpoint.charges.some((charge) => charge.idempotencyKey === delivery.idempotencyKey)) {
      endpoint.charges.push(delivery);
    }
    onRequest?.({ ...delivery, behavior: endpoint.behavior });
    sendReply(response);
  }

  async function handleRequest(request, response) {
    if (!endpoints.has(request.url)) {
      endpoints.set(request.url, { behavior: 'accept', requests: [], charges: [] });
    }
    const endpoint = endpoints.get(request.url);
    if (request.method === 'POST') {
      receiveDelivery(endpoint, request.headers, await json(request), response);
      return;
    }
    if (request.method === 'PUT') {
      endpoint.behavior = (await json(request)).behavior;
    }
    response.end(JSON.stringify(endpoint));
  }

  const server = createServer(certificate, (request, response) =>
    handleRequest(request, response).catch((error) => response.writeHead(400).end(error.message)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
