// In a browser, a module runs when it is first used, for a quicker start. Not so on a phone, where
// the background task and the notification handler must be set up at import.
const web = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', { web }]] };
};
