const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds a file under `android/app/src`. */
module.exports = function writeAndroidFile(config, name, contents) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, `<?xml version="1.0" encoding="utf-8"?>\n${contents}\n`);
      return mod;
    },
  ]);
};
