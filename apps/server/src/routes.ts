import type { Route } from './http/route';
import { accountRoutes } from './modules/account';
import { authRoutes } from './modules/auth';
import { healthRoutes } from './modules/health';
import { mediaRoutes } from './modules/media';
import { uploadRoutes } from './modules/uploads';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...uploadRoutes,
];
