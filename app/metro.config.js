const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.resolve(__dirname, '../rules');
const config = getDefaultConfig(__dirname);

config.watchFolders = [...config.watchFolders, RULES];

// The rules take their packages from the app, or the bundle would hold the server's copies too.
config.resolver.resolveRequest = (context, name, platform) => {
  const isPackageOfRules = context.originModulePath.startsWith(RULES) && !name.startsWith('.');
  const from = isPackageOfRules ? { ...context, originModulePath: __filename } : context;
  return context.resolveRequest(from, name, platform);
};

module.exports = config;
