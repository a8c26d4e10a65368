import type { Route } from './http/route';
import { accountRoutes } from './modules/account';
import { authRoutes } from './modules/auth';
import { blockRoutes } from './modules/blocks';
import { businessRoutes } from './modules/businesses';
import { businessSearchRoutes } from './modules/businessSearch';
import { campaignRoutes } from './modules/campaigns';
import { categoryRoutes } from './modules/categories';
import { chatRoutes } from './modules/chat';
import { cityRoutes } from './modules/cities';
import { claimRoutes } from './modules/claims';
import { dashboardRoutes } from './modules/dashboard';
import { eventRoutes } from './modules/events';
import { favouriteRoutes } from './modules/favourites';
import { geocodingRoutes } from './modules/geocoding';
import { healthRoutes } from './modules/health';
import { homeRoutes } from './modules/home';
import { legalRoutes } from './modules/legal';
import { listingRoutes } from './modules/listings';
import { mediaRoutes } from './modules/media';
import { moderationRoutes, reportRoutes } from './modules/moderation';
import { notificationPageRoutes, notificationRoutes } from './modules/notifications';
import { deletionPageRoutes, privacyRoutes } from './modules/privacy';
import { quoteRoutes } from './modules/quotes';
import { reviewRoutes } from './modules/reviews';
import { savedSearchRoutes } from './modules/savedSearches';
import { sharingRoutes } from './modules/sharing';
import { storyRoutes } from './modules/stories';
import { uploadRoutes } from './modules/uploads';
import { webRoutes } from './modules/web';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...blockRoutes,
  // Before businessRoutes, whose /businesses/:id would match /businesses/map.
  ...businessSearchRoutes,
  ...businessRoutes,
  ...campaignRoutes,
  ...categoryRoutes,
  ...chatRoutes,
  ...cityRoutes,
  ...claimRoutes,
  ...dashboardRoutes,
  ...deletionPageRoutes,
  ...eventRoutes,
  ...favouriteRoutes,
  ...geocodingRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...legalRoutes,
  ...listingRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...notificationPageRoutes,
  ...privacyRoutes,
  ...quoteRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...savedSearchRoutes,
  ...sharingRoutes,
  ...storyRoutes,
  ...uploadRoutes,
  ...webRoutes,
];
