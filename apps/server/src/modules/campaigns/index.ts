export { campaignRoutes } from './routes';
export { createCampaign, listFeaturedCampaigns } from './service';
