const SWEEP_EVERY_MS = 50;

/**
 * On closing, requests in flight get `graceMs` to be answered. Node would keep each connection
 * open for its client's next request, and wait for a stalled one without end.
 */
export function drainOnClose(app, graceMs = 10_000) {
  app.addHook('preClose', async () => {
    const { server } = app;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
