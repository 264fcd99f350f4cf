const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const XMLHttpRequest = require('xhr2');

/** Provides `globalThis.backend`. The Admin SDK does not load under React Native's resolver, so it runs out here. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { createEmulatorServices } = await import('../../backend/test/createServices.js');
    const { createMorningSchool, ...schoolHelpers } = await import('../../../test/support/morningSchool.js');
    const { listEmails } = await import('@ramplight/fakes/clients');
    // With this, Firestore uses WebChannel as on a phone. The emulator can corrupt a gRPC listen stream.
    this.global.XMLHttpRequest = XMLHttpRequest;
    this.services = createEmulatorServices();
    this.global.backend = {
      ...schoolHelpers,
      listEmails,
      createSchool: (fields) => createMorningSchool(this.services, fields),
    };
  }

  async teardown() {
    await this.services?.firestore.terminate();
    await super.teardown();
  }
};
