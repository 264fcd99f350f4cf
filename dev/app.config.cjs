const productionConfig = require('@ramplight/mobile/app.config.js');

const APP_IDENTIFIER = 'app.ramplight.dev';

module.exports = {
  ...productionConfig,
  name: 'Ramplight Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: APP_IDENTIFIER },
  android: { ...productionConfig.android, package: APP_IDENTIFIER },
  web: { name: 'Ramplight' },
};
