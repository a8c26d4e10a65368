import type { Route } from './http/route';
import { accountRoutes } from './modules/account';
import { authRoutes } from './modules/auth';
import { blockRoutes } from './modules/blocks';
import { businessRoutes } from './modules/businesses';
import { categoryRoutes } from './modules/categories';
import { chatRoutes } from './modules/chat';
import { cityRoutes } from './modules/cities';
import { geocodingRoutes } from './modules/geocoding';
import { healthRoutes } from './modules/health';
import { mediaRoutes } from './modules/media';
import { uploadRoutes } from './modules/uploads';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...businessRoutes,
  ...categoryRoutes,
  ...chatRoutes,
  ...cityRoutes,
  ...geocodingRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...uploadRoutes,
];
