// npm runs this before it packs the project, for `npm pack` or an install from a git URL. It also
// runs it after a plain install in the checkout, which should not wait for Expo and a web build.
import { relative } from 'node:path';
import { main, ROOT } from './run.js';
import { buildWeb } from './setUp.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isInstallInCheckout =
  !['pack', 'publish'].includes(command) &&
  process.env.npm_config_global !== 'true' &&
  relative(ROOT, project) === '';

if (!isInstallInCheckout) await main(async () => void (await buildWeb()));
