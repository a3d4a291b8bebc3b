import { unavailable } from '../errors.js';
import { oneOf, record, replies } from '../http/schemas.js';

export default function healthRoutes(app, { database, engine }) {
  const health = {
    summary: 'Whether the database answers and detection is running',
    security: [],
    response: replies({ 200: record({ status: oneOf(['ok']) }) }),
  };
  app.get('/health', { schema: health }, async () => {
    await database.service();
    if (!engine.isRunning) throw unavailable('Detection cannot write to the database');
    return { status: 'ok' };
  });

  const openApi = {
    summary: 'This document',
    security: [],
    response: replies({ 200: { type: 'object', description: 'OpenAPI 3.0' } }),
  };
  app.get('/openapi.json', { schema: openApi }, async () => app.swagger());
}
