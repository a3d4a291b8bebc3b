import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HERMES_MISSING, runInHermes } from './support/hermes.js';
import twoDays from './support/twoDays.js';

const SEED = Number(process.env.VMM_SEED ?? 7);
const skip = HERMES_MISSING;

test('the rules and the sync routine give the same results in Hermes', { skip }, async () => {
  const inNode = JSON.parse(JSON.stringify(await twoDays(SEED)));
  assert.ok(inNode.rung.length > 10 && inNode.found.every((ids) => ids.length > 0));

  const inHermes = await runInHermes(new URL('support/twoDays.js', import.meta.url), SEED);

  assert.deepEqual(inHermes, inNode);
});
