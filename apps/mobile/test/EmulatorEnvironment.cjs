const { Agent } = require('node:http');
const NodeXMLHttpRequest = require('xhr2');
const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);
const { isScreenTest } = require('./isScreenTest.cjs');

function createXMLHttpRequestClass(httpAgent) {
  return class XMLHttpRequest extends NodeXMLHttpRequest {
    nodejsHttpAgent = httpAgent;

    // WebChannel sends '' with a GET request, about which xhr2 warns.
    send(body) {
      super.send(body || null);
    }
  };
}

/** While Babel blocks the event loop, a server can close an idle connection that fetch would then reuse. */
function fetchWithoutKeepAlive(url, options) {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}

/** Returns the function that clears the timers of `sandbox`. A closed WebChannel leaves one running for 45 seconds. */
function trackTimers(sandbox) {
  const timers = [];
  const { setTimeout } = sandbox;
  sandbox.setTimeout = (...timerArguments) => {
    timers.push(setTimeout(...timerArguments));
    return timers.at(-1);
  };
  return () => timers.forEach(clearTimeout);
}

/** Gives screen tests `globalThis.backend`. The Admin SDK does not load under React Native's resolver, so it runs out here. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.testPath = context.testPath;
  }

  async setup() {
    await super.setup();
    if (isScreenTest(this.testPath)) {
      await this.connectToEmulators();
    }
  }

  async connectToEmulators() {
    const { createEmulatorServices } = await import('../../backend/test/createServices.js');
    const { createMorningSchool, ...schoolHelpers } = await import('../../../test/support/morningSchool.js');
    const fakeClients = await import('@ramplight/fakes/clients');
    this.clearTimers = trackTimers(this.global);
    // Without keep-alive: a request on a reused connection can fail, and WebChannel then waits up to 15 seconds.
    this.httpAgent = new Agent();
    // With this, Firestore uses WebChannel as on a phone. The emulator can corrupt a gRPC listen stream.
    this.global.XMLHttpRequest = createXMLHttpRequestClass(this.httpAgent);
    this.global.fetch = fetchWithoutKeepAlive;
    this.services = createEmulatorServices();
    this.global.backend = {
      ...schoolHelpers,
      ...fakeClients,
      createSchool: (fields) => createMorningSchool(this.services, fields),
    };
  }

  async teardown() {
    this.clearTimers?.();
    this.httpAgent?.destroy();
    await this.services?.firestore.terminate();
    await super.teardown();
  }
};
