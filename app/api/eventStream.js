import { createParser } from 'eventsource-parser';
import { SECOND } from '../../rules/time/units.js';
import { apiUrl, bearer } from './createApi.js';

const FIRST_RETRY = SECOND;
const LONGEST_RETRY = 60 * SECOND;
// The server writes every 25 seconds, so this much silence means a dead connection.
const LONGEST_SILENCE = 60 * SECOND;

// Random in its upper half, so that phones do not all return at once after a restart.
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY) * (0.5 + Math.random() / 2);

/** Listens to `GET /events`, and reconnects with back-off until the returned function is called. */
export default function openEventStream({ fetch, server, token, onOpen, onEvent, onClose }) {
  let connection;
  let timer;
  let failures = 0;
  let stopped = false;

  function expectData() {
    clearTimeout(timer);
    timer = setTimeout(() => connection.abort(), LONGEST_SILENCE);
  }

  async function read() {
    expectData();
    const response = await fetch(`${apiUrl(server)}/events`, {
      headers: { ...bearer(token), Accept: 'text/event-stream' },
      signal: connection.signal,
    });
    if (!response.ok) return;
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: ({ event }) => onEvent(event) });
    // A proxy that buffers sends the headers and nothing more, so the first bytes are the opening.
    for (let isOpen = false; ;) {
      const { done, value } = await reader.read();
      if (done || stopped) return;
      // On a phone, the first chunk is whatever came with the headers, which may be nothing.
      if (value.length === 0) continue;
      expectData();
      if (isOpen) failures = 0;
      else onOpen();
      isOpen = true;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect() {
    connection = new AbortController();
    // However it ends, the next sync finds the cause and reports it.
    await Promise.allSettled([read()]);
    connection.abort();
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(connect, retryDelay(failures++));
    onClose();
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    connection.abort();
  };
}
