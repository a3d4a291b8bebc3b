import { unavailable } from '../errors.js';
import { replies, string } from '../http/schemas.js';
import { StreamQuota } from '../limits/streamQuota.js';

const schema = {
  summary: 'Server-sent events, "alerts" and "machines", that mean "sync now"',
  response: replies({ 200: { content: { 'text/event-stream': { schema: string } } } }),
};

export default function eventRoutes(app, { hub }) {
  const quota = new StreamQuota();
  let isClosing = false;
  const options = { schema, sse: 'manual', compress: false, exposeHeadRoute: false };
  app.get('/events', options, async ({ session }, reply) => {
    const { sse, raw } = reply;
    // The client may have left while its session was being looked up.
    if (raw.destroyed) return;
    if (isClosing) throw unavailable('The server is stopping');
    sse.onClose(quota.take(session.userId));
    const stream = {
      sessionId: session.id,
      // One that has stopped reading has events enough waiting. Writing fails only once it closed.
      send: (event) => raw.writableNeedDrain || sse.send({ event, data: {} }).catch(() => {}),
      close: () => sse.close(),
    };
    sse.keepAlive();
    sse.onClose(hub.subscribe(session.userId, stream));
    sse.sendHeaders();
    raw.write(': connected\n\n');
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    hub.closeAll();
  });
}
