import { APP, main, npm, succeeds } from './run.js';
import { installApp, installServer, setUp } from './setUp.js';

await main(async () => {
  await setUp(installServer, installApp);
  const results = [
    await succeeds(npm('exec', '--no', '--', 'eslint', '.', '--max-warnings', '0')),
    await succeeds(npm('exec', '--no', '--', 'prettier', '--check', '.')),
    await succeeds(npm('run', '--silent', 'lint'), { cwd: APP }),
  ];
  return results.every(Boolean);
});
