export { campaignRoutes } from './routes';
export { createCampaign, getCampaign, listFeaturedCampaigns } from './service';
