const FOLDERS = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const FOLDER = FOLDERS[`${process.platform} ${process.arch}`];

/** False when the VM runs here, and otherwise why not: fit for a test's `skip` option. */
export const HERMES_MISSING = !FOLDER && `Hermes has no VM for ${process.platform} ${process.arch}`;
