import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { healthRoutes } from './health.js';
import { syncRoutes } from './sync.js';
import { teamRoutes } from './teams.js';

export const routes = [
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...healthRoutes,
];
