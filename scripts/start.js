import { main } from './run.js';
import { buildWeb, installServer, setUp } from './setUp.js';

await main(async (args) => {
  await setUp(installServer, buildWeb);
  // npm runs scripts in the package's folder, but a file such as --fleet is named from the user's.
  process.chdir(process.env.INIT_CWD ?? '.');
  const { runCommandLine } = await import('../server/cli/program.js');
  await runCommandLine([process.execPath, 'vmm', 'demo', ...args]);
});
