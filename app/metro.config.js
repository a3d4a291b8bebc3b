const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SHARED = ['../rules', '../memory'].map((folder) => path.resolve(__dirname, folder));
const config = getDefaultConfig(__dirname);

config.watchFolders = [...config.watchFolders, ...SHARED];

// Shared code takes its packages from the app, or the bundle would hold the server's copies too.
config.resolver.resolveRequest = (context, name, platform) => {
  const isShared = SHARED.some((folder) => context.originModulePath.startsWith(folder));
  const from =
    isShared && !name.startsWith('.') ? { ...context, originModulePath: __filename } : context;
  return context.resolveRequest(from, name, platform);
};

module.exports = config;
