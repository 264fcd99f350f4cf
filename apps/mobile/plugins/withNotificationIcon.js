const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds the drawable that device/notifications.js names as its small icon. Notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(config) {
  async function copyIcon(modConfig) {
    const drawablePath = path.join(
      modConfig.modRequest.platformProjectRoot,
      'app/src/main/res/drawable-xxxhdpi/notification_icon.png',
    );
    await cp(require.resolve('../assets/notification-icon.png'), drawablePath);
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyIcon]);
};
