import figureRoutes from './figureRoutes.js';
import logRoutes from './logRoutes.js';
import offenderRoutes from './offenderRoutes.js';
import remarkRoutes from './remarkRoutes.js';

export default function complianceRoutes(app, services) {
  for (const routes of [figureRoutes, logRoutes, offenderRoutes, remarkRoutes]) {
    routes(app, services);
  }
}
