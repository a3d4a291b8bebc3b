import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `check` returns something truthy, and returns that. */
export async function eventually(check, what, timeoutMs = 20_000) {
  for (const giveUpAt = Date.now() + timeoutMs; Date.now() < giveUpAt; await sleep(20)) {
    const result = await check();
    if (result) return result;
  }
  assert.fail(`Gave up waiting for ${what}`);
}

/** Talks to the API over HTTP with one token. `serverUrl` is a function, as restarts move it. */
export class Client {
  constructor(serverUrl, token) {
    Object.assign(this, { serverUrl, token });
  }

  get headers() {
    return this.token ? { authorization: `Bearer ${this.token}` } : {};
  }

  /** Resolves with `{status, headers, body}`, whatever the status. */
  async send(method, path, body) {
    const response = await fetch(`${this.serverUrl()}/api/v1${path}`, {
      method,
      headers: { ...this.headers, 'content-type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** Resolves with the body, and fails the test unless the request succeeded. */
  async call(method, path, body) {
    const reply = await this.send(method, path, body);
    assert.ok(
      reply.status < 300,
      `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  }

  get(path) {
    return this.call('GET', path);
  }

  /** Oldest first. */
  async alerts() {
    return (await this.get('/alerts?limit=500')).alerts.reverse();
  }

  /** What the device is told to show, left unanswered. */
  async ask(permission = 'granted') {
    return (await this.call('POST', '/deliveries', { permission })).alerts;
  }

  answer(alerts, delivered) {
    return this.call('PATCH', '/alerts', { ids: alerts.map(({ id }) => id), delivered });
  }

  /** Asks, shows and confirms, as a healthy phone does. */
  async ring() {
    const alerts = await this.ask();
    await this.answer(alerts, true);
    return alerts;
  }

  /** Opens the event stream: `{status, lines, events, isClosed, close}`. */
  async listen(onEvent = () => {}) {
    const request = get(`${this.serverUrl()}/api/v1/events`, {
      headers: this.headers,
      agent: false,
    });
    const [response] = await once(request, 'response');
    const close = () => request.destroy();
    const stream = { status: response.statusCode, lines: [], events: [], isClosed: false, close };
    const end = () => (stream.isClosed = true);
    request.on('error', end);
    const lines = createInterface({ input: response }).on('error', end).on('close', end);
    lines.on('line', (line) => {
      stream.lines.push(line);
      if (!line.startsWith('event: ')) return;
      stream.events.push(line.slice('event: '.length));
      onEvent(stream.events.at(-1));
    });
    return stream;
  }
}
