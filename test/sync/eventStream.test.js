import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import openEventStream from '../../app/api/eventStream.js';
import { SECOND } from '../../rules/time/units.js';

function listen(t, fetch) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  t.mock.method(Math, 'random', () => 1);
  const heard = [];
  const stop = openEventStream({
    fetch,
    server: 'https://monitor.example.com',
    token: 'token',
    onOpen: () => heard.push('open'),
    onEvent: (name) => heard.push(name),
    onClose: () => heard.push('close'),
  });
  t.after(stop);
  async function wait(seconds) {
    await nextTurn();
    for (let second = 0; second < seconds; second++) {
      t.mock.timers.tick(SECOND);
      await nextTurn();
    }
  }
  return { heard, stop, wait };
}

test('it tries again after 1, 2, 4 and so on to 60 seconds, until it is stopped', async (t) => {
  const tries = [];
  const { wait, stop } = listen(t, async () => {
    tries.push(Date.now() / SECOND);
    return new Response('', { status: 503 });
  });

  await wait(200);
  stop();
  await wait(200);

  assert.deepEqual(tries, [0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('it reads events split across chunks, and reconnects when the line goes silent', async (t) => {
  const chunks = [': hello\n\n', 'event: ale', 'rts\ndata: {}\n\nevent: machines\ndata: {}\n\n'];
  const { heard, wait } = listen(t, async (url, { signal }) => {
    const start = (stream) => {
      for (const chunk of chunks.splice(0)) stream.enqueue(new TextEncoder().encode(chunk));
      signal.addEventListener('abort', () => stream.error(signal.reason));
    };
    return new Response(new ReadableStream({ start }));
  });

  await wait(59);
  assert.deepEqual(heard, ['open', 'alerts', 'machines']);
  await wait(1);
  assert.equal(heard.at(-1), 'close');
});

test('an empty first chunk, as from a proxy that buffers, is not a live stream', async (t) => {
  const { heard, wait } = listen(t, async (url, { signal }) => {
    const start = (stream) => {
      stream.enqueue(new Uint8Array());
      signal.addEventListener('abort', () => stream.error(signal.reason));
    };
    return new Response(new ReadableStream({ start }));
  });

  await wait(60);
  assert.deepEqual(heard, ['close']);
});
