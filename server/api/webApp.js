import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';

export const DEFAULT_WEB_DIR = fileURLToPath(new URL('../../web', import.meta.url));

export const hasWebApp = (webDir) => existsSync(join(webDir, 'index.html'));

// These have a hash of their content in their name.
const isImmutable = (url) => url.startsWith('/_expo/static/') || url.startsWith('/assets/');

/** Serves the app's web build. Every screen has a URL, so any other page gets the app too. */
export default async function webApp(app, { webDir }) {
  const isBuilt = hasWebApp(webDir);
  if (isBuilt) {
    await app.register(fastifyStatic, { root: webDir, cacheControl: false });
    app.addHook('onSend', async ({ url }, reply) => {
      const lasts = reply.statusCode < 400 && isImmutable(url);
      reply.header('cache-control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }
  app.setNotFoundHandler(async ({ method, url }, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(method) && !url.startsWith('/api/') && !isImmutable(url);
    if (!isPage) throw notFound('There is no such route. See /api/v1/openapi.json');
    if (!isBuilt) throw notFound('The web app is not built. Run "npm run build" in the checkout.');
    return reply.sendFile('index.html');
  });
}
