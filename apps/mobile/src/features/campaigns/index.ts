export { BusinessCampaignsSection } from './components/BusinessCampaignsSection';
export { FeaturedCampaignsSection } from './components/FeaturedCampaignsSection';
export { useRunningCampaigns } from './hooks';
export { EditCampaignScreen, NewCampaignScreen } from './screens/CampaignFormScreens';
export { CampaignScreen } from './screens/CampaignScreen';
export { CampaignsScreen } from './screens/CampaignsScreen';
export { OwnerCampaignsScreen } from './screens/OwnerCampaignsScreen';
