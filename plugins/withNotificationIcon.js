const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the Android drawable `notification_icon`, because Notifee has no config plugin. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await fs.mkdir(drawableDirectory, { recursive: true });
      await fs.copyFile(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(drawableDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
