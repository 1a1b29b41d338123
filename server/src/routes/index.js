import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { healthRoutes } from './health.js';

export const routes = [...authRoutes, ...accountRoutes, ...healthRoutes];
