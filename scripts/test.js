// Usage: npm test [-- SUITE...]
import { main, stopwatch, tell } from './run.js';
import { installServer, setUpEverything } from './setUp.js';
import { SUITES } from './suites.js';

// Each reason begins with the name of the program that is missing.
const maySkip = (reason) =>
  !process.env.CI || process.env.VMM_MAY_SKIP?.split(' ').includes(reason.split(' ')[0]);

const skipped = (what, reasons) =>
  reasons.every(maySkip)
    ? { ok: true, verdict: `${what}. ${reasons.join('. ')}` }
    : { ok: false, verdict: `FAILED, since CI may not skip this. ${reasons.join('. ')}` };

/** Resolves with `{ok, verdict}`. */
async function runSuite({ needs, wants = [], run }) {
  const needed = await needs?.();
  if (needed) return skipped('SKIPPED', [needed]);
  const elapsed = stopwatch();
  if (!(await run())) return { ok: false, verdict: `FAILED in ${elapsed()}` };
  const wanted = (await Promise.all(wants.map((check) => check()))).filter(Boolean);
  if (wanted.length > 0) return skipped('passed, with some tests SKIPPED', wanted);
  return { ok: true, verdict: `passed in ${elapsed()}` };
}

await main(async (args) => {
  const known = Object.keys(SUITES);
  const unknown = args.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no suite "${unknown}". There are: ${known.join(', ')}.`);
  const names = args.length > 0 ? args : known.filter((name) => !SUITES[name].onlyByName);
  await (names.some((name) => SUITES[name].usesApp) ? setUpEverything() : installServer());

  const results = [];
  for (const name of names) {
    tell(`\n── ${name} ──`);
    const failure = (error) => ({ ok: false, verdict: `FAILED. ${error.message}` });
    results.push({ name, ...(await runSuite(SUITES[name]).catch(failure)) });
  }
  tell('');
  for (const { name, verdict } of results) tell(`${name.padEnd(9)} ${verdict}`);
  return results.every(({ ok }) => ok);
});
