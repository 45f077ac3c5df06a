const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the part of the root app config that applies without a native build. */
function getAppConfig() {
  const { exp } = getConfig(ROOT_DIRECTORY, { skipPlugins: true });
  const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } = exp;
  return { name, slug, scheme, version, platforms, orientation, userInterfaceStyle };
}

/** A dev project imports the app from the repository root, so Metro has to watch that. */
function getMetroConfig(projectDirectory) {
  return { ...getDefaultConfig(projectDirectory), watchFolders: [ROOT_DIRECTORY] };
}

module.exports = { getAppConfig, getMetroConfig };
