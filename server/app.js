import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { notFound } from './errors.js';
import { answerErrors } from './middleware/answerErrors.js';
import { logRequests } from './middleware/logRequests.js';
import { requireSignIn } from './middleware/requireSignIn.js';
import { authRoutes } from './routes/auth.js';
import { babyRoutes } from './routes/babies.js';
import { healthRoutes } from './routes/health.js';
import { mailLinkRoutes } from './routes/mailLinks.js';
import { medicineRoutes } from './routes/medicines.js';
import { photoRoutes } from './routes/photos.js';
import { profileRoutes } from './routes/profile.js';
import { recordRoutes } from './routes/records.js';
import { sharingRoutes } from './routes/sharing.js';

const OPEN_ROUTES = [healthRoutes, authRoutes, mailLinkRoutes];
const SIGNED_IN_ROUTES = [
  recordRoutes,
  babyRoutes,
  sharingRoutes,
  photoRoutes,
  medicineRoutes,
  profileRoutes,
];

const neverCache = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export const createApp = ({ services, config, logger }) => {
  const app = express().set('trust proxy', config.trustProxy).disable('etag');
  app.use(
    logRequests(logger),
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
    // A request is signed by its bearer token alone, never by a cookie, so any origin may call.
    cors({ maxAge: 7200 }),
    neverCache,
  );

  app.use('/auth', express.json({ limit: '16kb' }), express.urlencoded({ limit: '16kb' }));
  for (const addRoutes of OPEN_ROUTES) addRoutes(app, services);

  app.use(requireSignIn(services));
  app.use('/entries/batch', express.json({ limit: '2mb' }));
  app.use(express.json({ limit: '300kb' }));
  for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(app, services);

  return app.use((request, response, next) => next(notFound('route')), answerErrors(logger));
};
