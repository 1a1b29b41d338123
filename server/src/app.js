import zlib from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { handleErrors, rejectUnknownRoute } from './middleware/handleErrors.js';
import { logRequests } from './middleware/logRequests.js';
import { createRouter } from './routes/createRouter.js';
import { routes } from './routes/index.js';

// The link is slower than the CPU. Z_FILTERED suits the random ids that are a third of a pull.
const GZIP_OPTIONS = {
  level: zlib.constants.Z_BEST_COMPRESSION,
  strategy: zlib.constants.Z_FILTERED,
};

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** @param {import('./context.js').Context} context */
export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.config.trustProxyHops);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(logRequests(context.logger));
  // Helmet's other headers govern HTML documents and would double the size of an empty sync.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(disableCaching);
  app.use(compression(GZIP_OPTIONS));
  app.use(createRouter(routes, context));
  app.use(rejectUnknownRoute);
  app.use(handleErrors);
  return app;
}
