// Usage: npm test [-- SUITE...]
import { main, stopwatch, tell } from './run.js';
import { installServer, setUpEverything } from './setUp.js';
import { SUITES } from './suites.js';

/** Resolves with `{ok, verdict}`. CI must never pass by skipping. */
async function runSuite({ needs, wants, run }) {
  const skipped = (what, why) =>
    process.env.CI
      ? { ok: false, verdict: `FAILED, since CI may skip nothing. ${why}` }
      : { ok: true, verdict: `${what}. ${why}` };

  const needed = await needs?.();
  if (needed) return skipped('SKIPPED', needed);
  const elapsed = stopwatch();
  if (!(await run())) return { ok: false, verdict: `FAILED in ${elapsed()}` };
  const wanted = await wants?.();
  if (wanted) return skipped('passed, with some tests SKIPPED', wanted);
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
