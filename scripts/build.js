import { main, tell } from './run.js';
import { buildWeb } from './setUp.js';

await main(async () => {
  if (!(await buildWeb())) tell('The web app is up to date.');
});
